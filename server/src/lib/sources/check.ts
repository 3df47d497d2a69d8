import type { Translated } from '@miradouro/domain/language';
import { recordJobRun, type JobRun } from '../db/job-runs';
import { pool } from '../db/pool';
import { Throttled } from '../fetchers/download';
import { log } from '../log';
import { describeProblem, InputError } from '../problems';
import { awaitingConfidentiality } from './news';
import { DUE_AT, getSource, type Source } from './store';
import { takeReply, type Taken } from './take-reply';
import { sayOfSource } from './words';

const MOST_PROBLEMS_REPORTED = 5;

// The claim outlasts the longest fetch and reading, and lapses if its process dies.
const CLAIM = `
  update sources s set claimed_until = now() + interval '5 minutes'
  where id = $1::bigint and (claimed_until is null or claimed_until < now())
    and not paused and ($2 or ${DUE_AT} <= now())
  returning now() as "startedAt"`;

function failed(error: unknown): Taken {
  if (!(error instanceof InputError)) {
    // Not the whole error: PostgreSQL's details quote the row, which may be under embargo.
    log.error({ stack: (error as Error).stack }, 'a source check failed');
    return { state: 'failed', report: [sayOfSource((w) => w.fault)] };
  }
  const causes = error.problems
    .slice(0, MOST_PROBLEMS_REPORTED)
    .map((problem) => ({ en: describeProblem(problem, 'en'), pt: describeProblem(problem, 'pt') }));
  return {
    state: error instanceof Throttled ? 'throttled' : 'failed',
    report: [...causes, sayOfSource((w) => w.nothingChanged)],
  };
}

/** Hiding a figure erases it, so a source that waits cannot do so. It asks on every check instead. */
async function withReminder(source: Source, taken: Taken): Promise<Taken> {
  const ids = await awaitingConfidentiality(source);
  if (ids.length === 0) return taken;
  return {
    ...taken,
    state: taken.state === 'working' ? 'question' : taken.state,
    report: [sayOfSource((w) => w.stillPublic(ids.join(', '))), ...taken.report],
  };
}

function joined(report: Translated[]): Translated {
  if (report.length === 0) return sayOfSource((w) => w.nothingNew);
  return { en: report.map(({ en }) => en).join('\n'), pt: report.map(({ pt }) => pt).join('\n') };
}

async function record(
  source: Source,
  { state, report, lastReply }: Taken,
  startedAt: Date,
): Promise<JobRun> {
  const worked = report.length > 0 ? 'done' : 'unchanged';
  const outcome = state === 'working' ? worked : 'failed';
  const run: JobRun = {
    job: 'source',
    subject: source.name,
    startedAt,
    outcome,
    message: joined(report),
  };
  const { rowCount } = await pool().query(
    `update sources set state = $3, message = $4, last_reply = $5, checked_at = $6
     where (id, edition) = ($1, $2)`,
    [source.id, source.edition, state, run.message, lastReply, startedAt],
  );
  if (rowCount) await recordJobRun(pool(), run);
  return run;
}

/** Gives nothing when the source is not due, or another process is checking it. */
export async function checkSource(id: number, when: 'now' | 'if due'): Promise<JobRun | undefined> {
  const {
    rows: [claim],
  } = await pool().query<{ startedAt: Date }>(CLAIM, [id, when === 'now']);
  if (!claim) return undefined;
  try {
    const source = await getSource(id);
    const taken = source && (await takeReply(source).catch(failed));
    if (!source || !taken) return undefined;
    return await record(source, await withReminder(source, taken), claim.startedAt);
  } finally {
    await pool().query('update sources set claimed_until = null where id = $1', [id]);
  }
}
