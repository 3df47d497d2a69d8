import { beforeEach, describe, expect, it } from 'vitest';
import { withTestDatabase } from '../../../../dev/testing/database';
import { recordJobRun } from '../db/job-runs';
import { pool } from '../db/pool';
import { listAudit } from './audit-history';
import { keepHouse } from './housekeeping';
import { listJobRuns, standingFailures } from './job-history';
import { answerRequest, eraseAddress, findRequest, listRequests } from './requests';

const actor = { kind: 'staff', name: 'Rui' };

withTestDatabase();
beforeEach(async () => {
  await pool().query('truncate requests, audit_log, job_runs');
});

function receive(reference, title = 'Rents') {
  return pool().query(
    `insert into requests (local_id, device_id, reference, title, description, email)
     values (gen_random_uuid(), gen_random_uuid(), $1, $2, '', 'ana@example.org')`,
    [reference, title],
  );
}

const answer = (reference, status) => answerRequest({ reference, status, reply: 'Thanks' }, actor);
const references = async (query) => (await listRequests(query)).rows.map((row) => row.reference);
const passDays = (days) =>
  pool().query('update requests set closed_at = closed_at - make_interval(days => $1)', [days]);

describe('the inbox', () => {
  it('finds every word in any order, with or without accents, and takes signs literally', async () => {
    await receive('R-1', 'Preço médio da HABITAÇÃO');
    await receive('R-2', "100% of o'clock_\\");
    expect(await references({ q: 'habitacao PREÇO' })).toEqual(['R-1']);
    for (const q of ['%', '_', '\\', "'"]) expect(await references({ q })).toEqual(['R-2']);
    expect(await references({ q: 'preço 100' })).toEqual([]);
  });

  it('pages newest first, and gives the nearest page for one that does not exist', async () => {
    for (let number = 1; number <= 31; number++) await receive(`R-${number}`);
    expect(await references({ page: '2' })).toEqual(['R-1']);
    expect((await listRequests({ page: '9'.repeat(30) })).paging).toEqual({
      page: 2,
      first: 31,
      last: 31,
      total: 31,
    });
    for (const page of ['-1', 'x']) expect((await listRequests({ page })).paging.page).toBe(1);
  });

  it('erases an address on demand, and logs neither it nor the reply', async () => {
    await receive('R-1');
    await answer('R-1', 'planned');
    await eraseAddress('R-1', actor);
    expect(await findRequest('R-1')).toMatchObject({
      email: null,
      status: 'planned',
      reply: 'Thanks',
    });
    const { rows } = await listAudit({ entity: 'request', q: 'rui' });
    expect(rows.map(({ action }) => action)).toEqual(['request.erased', 'request.answered']);
    expect(JSON.stringify(rows)).not.toMatch(/example\.org|Thanks/);
  });
});

describe('housekeeping', () => {
  it('erases addresses 90 days after closing, but not of a request that was reopened', async () => {
    for (const reference of ['open', 'declined', 'published', 'reopened']) await receive(reference);
    await answer('declined', 'declined');
    await answer('published', 'published');
    await answer('reopened', 'declined');
    await passDays(89);
    await keepHouse();
    expect(await references({ q: 'ana@' })).toHaveLength(4);

    await answer('reopened', 'planned');
    await answer('published', 'published');
    await passDays(2);
    await keepHouse();
    expect(await references({ q: 'ana@' })).toEqual(['reopened', 'open']);
  });

  const run = (subject, outcome) =>
    recordJobRun(pool(), {
      job: 'source',
      subject,
      outcome,
      startedAt: new Date(),
      message: { pt: '', en: '' },
    });

  it('prunes old job runs', async () => {
    await run('old', 'done');
    await pool().query(`update job_runs set finished_at = now() - interval '31 days'`);
    await run('recent', 'done');
    await keepHouse();
    expect((await listJobRuns({ job: 'source' })).rows).toMatchObject([{ subject: 'recent' }]);
  });

  it('counts a failed job once, until it next succeeds', async () => {
    for (const subject of ['mended', 'broken', 'broken']) await run(subject, 'failed');
    await run('mended', 'unchanged');
    expect(await standingFailures()).toMatchObject([{ subject: 'broken' }]);
  });
});
