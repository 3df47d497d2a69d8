import type { Translated } from '@miradouro/domain/language';
import type { Queryable } from './pool';

export interface JobRun {
  job: 'embargo' | 'source' | 'housekeeping';
  /** The draft's title or the source's name. */
  subject: string;
  startedAt: Date;
  outcome: 'done' | 'unchanged' | 'failed';
  message: Translated;
}

export async function recordJobRun(db: Queryable, run: JobRun): Promise<void> {
  await db.query(
    `insert into job_runs (job, subject, started_at, outcome, message_pt, message_en)
     values ($1, $2, $3, $4, $5, $6)`,
    [run.job, run.subject, run.startedAt, run.outcome, run.message.pt, run.message.en],
  );
}
