import { pipeline } from 'node:stream/promises';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { figureOf } from './check-observations';
import type { ObservationInput } from './content';

const ROWS_PER_CHUNK = 2000;
const COPY_NULL = '\\N';

/** What a given value does to the published one. A conflict is left out when publishing. */
export type ValueOutcome = 'new' | 'revised' | 'unchanged' | 'conflict';

/** A row of `changes` that replaces, withdraws or hides a figure that was published as final. */
export const IS_CORRECTION = `(outcome = 'revised' and old_status = 'final'
  and old_value is distinct from next_value)`;

// Becoming confidential is never a conflict: it holds whatever the figure is by now.
const CHANGED_SINCE_DRAFTED = `
  g.status <> 'confidential' and (
    o.value is distinct from g.base_value
    or (was.figure and o.status is distinct from g.base_status)
    or (was.series_break <> g.base_break and was.series_break <> next.series_break))`;

/**
 * The merge rules. They fill the temporary table `changes`, which the later steps of a publication
 * or a preview read: each given row, what is published (`old_`), what would be (`next_`), and the
 * outcome.
 */
function comparison(given: string, isConflict: string): string {
  return `
    create temporary table changes on commit drop as
    select g.indicator_id, g.period, g.value, g.status, g.series_break, g.withdrawn, it.is_blank,
      o.value as old_value, o.status as old_status, was.series_break as old_break,
      next.value as next_value, next.status as next_status, next.series_break as next_break,
      case
        when g.withdrawn and not was.figure then 'unchanged'
        when (o.value, o.status, o.series_break)
          is not distinct from (next.value, next.status, next.series_break) then 'unchanged'
        when ${isConflict} then 'conflict'
        when was.figure then 'revised'
        else 'new'
      end as outcome,
      null::integer as waits_in
    from ${given} g left join observations o using (indicator_id, period),
      lateral (select g.value is null and g.status <> 'confidential' and not g.withdrawn as is_blank) it,
      lateral (select
        o.value is not null or o.status is not distinct from 'confidential' as figure,
        coalesce(o.series_break, false) as series_break) was,
      lateral (select
        case when it.is_blank then o.value else g.value end as value,
        case when it.is_blank then coalesce(o.status, g.status) else g.status end as status,
        case when it.is_blank and was.series_break then true
          else coalesce(g.series_break, was.series_break) end as series_break) next`;
}

async function compare(db: PoolClient, given: string, isConflict: string): Promise<void> {
  await db.query('drop table if exists pg_temp.changes');
  await db.query(comparison(given, isConflict));
  await db.query('analyze changes (indicator_id, period, outcome, old_status, next_status)');
}

// Codes, periods and numbers were checked, so nothing here needs escaping.
function* copyChunks(observations: ObservationInput[]): Generator<string> {
  for (let start = 0; start < observations.length; start += ROWS_PER_CHUNK) {
    let chunk = '';
    for (const row of observations.slice(start, start + ROWS_PER_CHUNK)) {
      const status = row.status === 'withdrawn' ? 'final\tt' : `${row.status}\tf`;
      chunk += `${row.indicatorId}\t${row.period}\t${figureOf(row) ?? COPY_NULL}\t${status}\t${row.break ?? COPY_NULL}\n`;
    }
    yield chunk;
  }
}

export async function compareObservations(
  db: PoolClient,
  checked: ObservationInput[],
): Promise<void> {
  await db.query(`
    create temporary table incoming (
      indicator_id text collate "C", period text collate "C", value numeric,
      status observation_status, withdrawn boolean, series_break boolean
    ) on commit drop`);
  await pipeline(copyChunks(checked), db.query(copyFrom('copy incoming from stdin')));
  await db.query('analyze incoming (indicator_id, period)');
  await compare(db, 'incoming', 'false');
}

export async function compareDraft(db: PoolClient, draftId: number): Promise<void> {
  const rows = `(select * from draft_observations where draft_id = ${Number(draftId)})`;
  await compare(db, rows, CHANGED_SINCE_DRAFTED);
}
