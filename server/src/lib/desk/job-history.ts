import type { JobRun } from '../db/job-runs';
import { pool } from '../db/pool';
import { readListing, type Listing, type Query } from './listing';

export const DAYS_RUNS_ARE_KEPT = 30;

export interface RecordedRun extends JobRun {
  id: string;
  seconds: number;
}

const COLUMNS = `id, job, subject, outcome, started_at as "startedAt",
  extract(epoch from finished_at - started_at)::float8 as seconds,
  json_build_object('pt', message_pt, 'en', message_en) as message`;

export function listJobRuns({ job, outcome, page }: Query): Promise<Listing<RecordedRun>> {
  return readListing(
    {
      columns: COLUMNS,
      from: 'job_runs where ($1::text is null or job = $1) and ($2::text is null or outcome = $2)',
      order: 'id desc',
      values: [job, outcome],
    },
    page,
  );
}

/** The past week's failures that no later run of the same job has followed. */
export async function standingFailures(): Promise<RecordedRun[]> {
  const { rows } = await pool().query<RecordedRun>(
    `select ${COLUMNS} from job_runs run
     where outcome = 'failed' and finished_at > now() - interval '7 days' and not exists (
       select from job_runs later
       where (later.job, later.subject) = (run.job, run.subject) and later.id > run.id)
     order by id desc`,
  );
  return rows;
}

/** A subject's last run, and the last ones before it that changed something or failed. */
export async function recentRuns(job: JobRun['job'], subject: string): Promise<RecordedRun[]> {
  const { rows } = await pool().query<RecordedRun>(
    `with runs as (select * from job_runs where (job, subject) = ($1, $2))
     select ${COLUMNS} from runs where outcome <> 'unchanged' or id = (select max(id) from runs)
     order by id desc limit 10`,
    [job, subject],
  );
  return rows;
}
