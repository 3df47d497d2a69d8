import { expect, it } from 'vitest';
import {
  draft,
  figures,
  inDays,
  letDaysPass,
  select,
  STAFF,
  values,
  withSmallCatalog,
} from '../../../../dev/testing/publishing';
import { changeGivingWay } from './give-way';
import { scheduleDraft } from './publish-draft';

withSmallCatalog();

it('undoes long work for an embargo that has ended, and then does it once', async () => {
  const id = await draft({ observations: values('nights 2020-03 120') });
  await scheduleDraft(id, { at: inDays(1) }, { actor: STAFF });
  await letDaysPass(1);

  const seen = [];
  await changeGivingWay(async ({ db }) => {
    const march = (await figures('nights'))['2020-03'];
    seen.push(march);
    await db.query(`update themes set name_en = name_en || 'done'`);
    if (!march) await db.query('select pg_sleep(600)');
  });
  expect(seen).toEqual([undefined, 120]);
  expect(await select('name_en from themes')).toEqual([['done']]);
});
