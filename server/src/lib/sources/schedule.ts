import type PgBoss from 'pg-boss';
import { pool } from '../db/pool';
import { checkSource } from './check';
import { DUE_AT, IS_NEAR_RELEASE } from './store';

export const PLANNING_QUEUE = 'source-planning';
const CHECK_QUEUE = 'source-check';
const CHECKS_AT_ONCE = 3;

// Looks past the next planning, so that a check starts at its own time, such as a release's.
const SOON_DUE = `
  select id, due_at + interval '1 millisecond' as "startAfter", (${IS_NEAR_RELEASE})::int as priority
  from sources s, lateral (select ${DUE_AT} as due_at) next
  where not paused and due_at < now() + interval '90 seconds'`;

async function planChecks(boss: PgBoss): Promise<void> {
  const { rows } = await pool().query<{ id: number; startAfter: Date; priority: number }>(SOON_DUE);
  for (const { id, ...timing } of rows) {
    await boss.send(CHECK_QUEUE, { id }, { ...timing, singletonKey: String(id), retryLimit: 0 });
  }
}

export async function startSourceChecks(boss: PgBoss): Promise<void> {
  // A "short" queue holds one waiting job for each key.
  for (const name of [PLANNING_QUEUE, CHECK_QUEUE])
    await boss.createQueue(name, { name, policy: 'short' });
  await boss.schedule(PLANNING_QUEUE, '* * * * *');
  await boss.work(PLANNING_QUEUE, { pollingIntervalSeconds: 5 }, () => planChecks(boss));
  for (let worker = 0; worker < CHECKS_AT_ONCE; worker++) {
    await boss.work<{ id: number }>(CHECK_QUEUE, async (jobs) => {
      for (const { data } of jobs) await checkSource(data.id, 'if due');
    });
  }
}
