import PgBoss from 'pg-boss';
import { pool, transaction } from '../lib/db/pool';
import { forgetExpiredCounts } from '../lib/db/rate-limit';
import { startHousekeeping } from '../lib/desk/housekeeping';
import { log } from '../lib/log';
import { startEmbargoClock } from '../lib/publishing/embargo-clock';
import { startSourceChecks } from '../lib/sources/schedule';

async function startRateLimitSweep(boss: PgBoss): Promise<void> {
  const queue = 'rate-limit-sweep';
  await boss.createQueue(queue);
  await boss.schedule(queue, '*/10 * * * *');
  await boss.work(queue, { pollingIntervalSeconds: 60 }, () => forgetExpiredCounts(pool()));
}

/** Starts all timed work, and gives a function that waits for what is running and stops it. */
export async function startJobs(): Promise<() => Promise<void>> {
  // pg-boss shares the pool, which keeps a process's connections few.
  const boss = new PgBoss({ db: { executeSql: (text, values) => pool().query(text, values) } });
  boss.on('error', ({ message }) => log.warn({ reason: message }, 'job queue failed'));
  await transaction(async (db) => {
    // Two processes that create pg-boss's queues at the same moment deadlock.
    await db.query(`select pg_advisory_xact_lock(hashtext('miradouro.jobs'))`);
    await boss.start();
    await startRateLimitSweep(boss);
    await startHousekeeping(boss);
    await startSourceChecks(boss);
  });
  const stopEmbargoClock = startEmbargoClock();
  return async () => {
    await Promise.all([stopEmbargoClock(), boss.stop({ timeout: 5000 })]);
  };
}
