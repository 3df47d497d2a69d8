import type PgBoss from 'pg-boss';
import { recordAudit } from '../db/audit';
import { recordJobRun } from '../db/job-runs';
import { pool, transaction, type Queryable } from '../db/pool';
import { DAYS_RUNS_ARE_KEPT } from './job-history';
import { DAYS_ADDRESSES_ARE_KEPT } from './requests';

const QUEUE = 'housekeeping';

async function eraseOldAddresses(db: Queryable): Promise<number> {
  const { rows } = await db.query<{ reference: string }>(
    `update requests set email = null
     where email is not null and closed_at <= now() - make_interval(days => $1) returning reference`,
    [DAYS_ADDRESSES_ARE_KEPT],
  );
  for (const { reference } of rows) {
    await recordAudit(db, {
      actor: { kind: 'schedule', name: '' },
      action: 'request.erased',
      subject: reference,
    });
  }
  return rows.length;
}

export async function keepHouse(): Promise<void> {
  const run = { job: 'housekeeping', subject: '', startedAt: new Date() } as const;
  try {
    await transaction(async (db) => {
      const erased = await eraseOldAddresses(db);
      await db.query('delete from job_runs where finished_at < now() - make_interval(days => $1)', [
        DAYS_RUNS_ARE_KEPT,
      ]);
      await db.query('delete from staff_sessions where expires_at < now()');
      await recordJobRun(db, {
        ...run,
        outcome: erased > 0 ? 'done' : 'unchanged',
        message: {
          en: `Requesters’ addresses erased: ${erased}.`,
          pt: `Endereços de requerentes apagados: ${erased}.`,
        },
      });
    });
  } catch (error) {
    const { message } = error as Error;
    await recordJobRun(pool(), {
      ...run,
      outcome: 'failed',
      message: { en: `Nothing was erased: ${message}`, pt: `Nada foi apagado: ${message}` },
    });
    throw error;
  }
}

/** Daily, and on starting too, for a server that is off at that hour. */
export async function startHousekeeping(boss: PgBoss): Promise<void> {
  await boss.createQueue(QUEUE);
  await boss.schedule(QUEUE, '17 3 * * *');
  await boss.send(QUEUE, {}, { singletonHours: 24 });
  await boss.work(QUEUE, { pollingIntervalSeconds: 60 }, keepHouse);
}
