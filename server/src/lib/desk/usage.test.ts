import { expect, it } from 'vitest';
import { withTestDatabase } from '../../../../dev/testing/database';
import { pool } from '../db/pool';
import { addUsage } from '../db/usage-intake';
import { draftContent } from '../publishing/content';
import { publishContent } from '../publishing/publish-content';
import { dailyUsage, mostUsed } from './usage';

withTestDatabase();

it('ranks and totals the chosen days only, with zeros for quiet ones', async () => {
  const place = {
    themeId: 'sea',
    subthemeCode: 'all',
    unit: 't',
    periodicity: 'annual',
    decimals: 0,
  };
  const content = draftContent({
    themes: [{ id: 'sea', namePt: 'Mar' }],
    subthemes: [{ themeId: 'sea', code: 'all', namePt: 'Geral' }],
    indicators: ['tuna', 'squid'].map((id) => ({ ...place, id, namePt: id })),
  });
  await publishContent(content, { actor: { kind: 'staff', name: 'Marta' }, title: 'Sea' });
  await addUsage({ counts: [{ indicatorId: 'squid', action: 'open', count: 50 }] });
  await pool().query('update usage_counts set day = day - 30');
  await addUsage({
    counts: [
      { indicatorId: 'tuna', action: 'open', count: 7 },
      { indicatorId: 'squid', action: 'open', count: 2 },
      { indicatorId: 'squid', action: 'export', count: 1 },
    ],
  });

  expect(await mostUsed('open', 30)).toMatchObject([
    { id: 'tuna', count: 7 },
    { id: 'squid', count: 2 },
  ]);
  expect((await mostUsed('open', 90))[0]).toMatchObject({ id: 'squid', count: 52 });
  const days = await dailyUsage(30);
  expect(days).toHaveLength(30);
  expect(days.filter(({ open }) => open !== 0)).toMatchObject([{ open: 9, export: 1 }]);
});
