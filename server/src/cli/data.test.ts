import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { runScript } from '../../../dev/scripts';
import {
  figures,
  letDaysPass,
  publicState,
  publish,
  release,
  select,
  values,
  withSmallCatalog,
} from '../../../dev/testing/publishing';
import { pool } from '../lib/db/pool';
import { publishDue } from '../lib/publishing/publish-due';

withSmallCatalog();

const data = (args, env = {}) => runScript('server/src/cli/data.ts', args, { reject: false, env });

async function folderWith(...rows) {
  const folder = await mkdtemp(join(tmpdir(), 'miradouro-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(
    join(folder, 'observations.csv'),
    ['code,period,value,status', ...rows].join('\n'),
  );
  await writeFile(join(folder, 'NOTES.md'), 'Not a table.');
  return folder;
}

it('sums up what it published, and says what waits and until when', async () => {
  await publish({ releases: [{ ...release('march', 0), scheduledAt: '2099-07-15T11:00' }] });
  const folder = await folderWith('nights,2020-03,120,final', 'guests,2020-02,21,final');
  const { stdout, exitCode } = await data(['import', folder, '--reason', 'Gralha']);

  expect(stdout).toContain('0 new, 1 revised, 0 unchanged');
  expect(stdout).toContain('until 2099-07-15 11:00 (Europe/Lisbon), with the release "march"');
  expect(exitCode).toBe(0);
  expect(await select('reason_pt from revisions')).toEqual([['Gralha']]);
});

it('lists the problems of reading and of checking together, by row', async () => {
  const before = await publicState();
  const folder = await folderWith(
    'beds,2020-03,1,final',
    'nights,2020-03,many,final',
    'nights,2020-04,1,final',
  );
  const { stderr, exitCode } = await data(['import', folder]);

  expect(stderr).toMatch(
    /row 2: Unknown indicator code "beds".\n.*row 3: .*many.*\n\nNothing was stored/,
  );
  expect(exitCode).toBe(1);
  expect(await publicState()).toEqual(before);
});

it('says what to set when there is no database', async () => {
  expect(await data(['authority'], { DATABASE_URL: '' })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('DATABASE_URL'),
  });
});

it("sets and shows the authority's details", async () => {
  const { stdout } = await data(['authority', '--name', 'SREA', '--time-zone', 'Atlantic/Azores']);
  expect(JSON.parse(stdout)).toMatchObject({ name: 'SREA', timeZone: 'Atlantic/Azores' });
});

/** A lock stops a publication between its values and its headlines, and the process dies there. */
async function killWhilePublishing(folder) {
  const blocker = await pool().connect();
  await blocker.query(`begin; select from indicators where id = 'nights' for no key update`);
  const child = data(['import', folder]);
  const blocked = `from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => select(blocked), { timeout: 100_000 }).toHaveLength(1);
  child.kill('SIGKILL');
  await child;
  blocker.release(true);
  await select('from catalog_state for update');
}

it('leaves nothing of an import that is killed midway', async () => {
  const before = await publicState();
  await killWhilePublishing(await folderWith('nights,2020-02,1,final', 'guests,2020-03,2,final'));
  expect(await publicState()).toEqual(before);
});

it('leaves an ended embargo whole for the next process when killed midway', async () => {
  await publish({ releases: [release('march', 1)], observations: values('nights 2020-03 120') });
  await letDaysPass(1);
  const before = await publicState();
  await killWhilePublishing(await folderWith('guests,2020-02,20,final'));
  expect(await publicState()).toEqual(before);

  await publishDue();
  expect((await figures('nights'))['2020-03']).toBe(120);
  expect(await select('outcome from job_runs')).toEqual([['done']]);
});
