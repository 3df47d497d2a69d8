import type { Translated } from '@miradouro/domain/language';
import type { Actor } from '../db/audit';
import { recordJobRun, type JobRun } from '../db/job-runs';
import { pool } from '../db/pool';
import { onlyRow } from '../db/sql';
import { describeProblem, InputError } from '../problems';
import { applyDraft } from './apply-draft';
import { requireDraft, type Draft } from './draft-list';
import { followClock } from './follow-clock';
import { changeCatalog, type Change } from './gate';
import { conflictCount, type Summary } from './summary';

const SCHEDULE: Actor = { kind: 'schedule', name: '' };

const UNTIL_NEXT = `
  select extract(epoch from least(
    (select min(due_at) from embargoes where state = 'scheduled'),
    (select min(published_at) from publications where not visible),
    (select min(scheduled_at) from releases where scheduled_at > (select settled_at from catalog_state))
  ) - clock_timestamp())::float8 * 1000 as wait`;

// Asked anew after each draft, which may itself have postponed a release. Of two drafts for one
// instant the newer goes first, so that its values are the ones that stand.
const NEXT_DUE = `
  select draft_id as id from embargoes where state = 'scheduled' and due_at <= $1
  order by due_at, draft_id desc limit 1`;

type Result = Pick<JobRun, 'outcome' | 'message'>;

function resultOf(summary: Summary): Result {
  const { new: added, revised } = summary.values;
  const conflicts = conflictCount(summary);
  const message = {
    en: `Published. New values: ${added}. Revised: ${revised}.`,
    pt: `Publicado. Valores novos: ${added}. Revistos: ${revised}.`,
  };
  if (conflicts === 0) return { outcome: 'done', message };
  return {
    outcome: 'failed',
    message: {
      en: `${message.en} Left out, because another publication changed them meanwhile: ${conflicts}. The draft lists them.`,
      pt: `${message.pt} Deixados de fora, porque outra publicação os alterou entretanto: ${conflicts}. O rascunho indica quais.`,
    },
  };
}

function failureOf({ problems }: InputError): Translated {
  const first = problems.slice(0, 5);
  return {
    en: ['Not published.', ...first.map((problem) => describeProblem(problem, 'en'))].join(' '),
    pt: ['Não publicado.', ...first.map((problem) => describeProblem(problem, 'pt'))].join(' '),
  };
}

/** A draft that no longer fits the catalog is refused before any write, and holds up no other. */
async function attempt(change: Change, draft: Draft): Promise<Result> {
  try {
    return resultOf(await applyDraft(change, draft, SCHEDULE));
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    await change.db.query(`update drafts set state = 'failed' where id = $1`, [draft.id]);
    return { outcome: 'failed', message: failureOf(error) };
  }
}

/** Milliseconds until something is due, by the database's clock. Not above zero when it is. */
export async function timeUntilDue(): Promise<number> {
  return onlyRow(await pool().query<{ wait: number | null }>(UNTIL_NEXT)).wait ?? Infinity;
}

/** Publishes all whose time has come, as one version. Any number of processes may call it at once. */
export function publishDue(): Promise<void> {
  return changeCatalog(async (change) => {
    const { db, now } = change;
    const nextDue = async (): Promise<number | undefined> =>
      (await db.query<{ id: number }>(NEXT_DUE, [now])).rows[0]?.id;
    for (let id = await nextDue(); id !== undefined; id = await nextDue()) {
      const draft = await requireDraft(db, id);
      const result = await attempt(change, draft);
      await recordJobRun(db, { job: 'embargo', subject: draft.title, startedAt: now, ...result });
    }
    if (!change.isPublic) await followClock(change);
  });
}
