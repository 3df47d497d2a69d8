import type { Observation } from '@miradouro/domain/api/observations';
import type { PoolClient } from 'pg';
import { transaction } from '../db/pool';
import { InputError, type Problem } from '../problems';
import { checkContent } from './check-content';
import {
  compareDraft,
  compareObservations,
  IS_CORRECTION,
  type ValueOutcome,
} from './compare-values';
import type { DraftContent, Items } from './content';
import { checkDraft, loadDraftItems } from './draft-items';
import { requireDraft, type Draft } from './draft-list';
import { existing } from './edit-items';
import { overlappingEmbargoes, type Overlap } from './embargo-guard';
import { prepareForBulk } from './gate';
import { observationJson } from './headlines';
import { mergeItems } from './merge-items';
import { releasesAhead, type ReleaseAhead } from './release-plan';
import { findReversals } from './reversals';
import { findSlips, type Slip } from './slips';
import { loadStructure, type IndicatorRecord, type Structure } from './structure';
import { summarise, type Summary, type ValueCounts } from './summary';

export interface ValueChange {
  outcome: Exclude<ValueOutcome, 'unchanged'>;
  /** Null when the period is not in the published series. */
  published: Observation | null;
  drafted: Observation;
  withdrawn: boolean;
  isCorrection: boolean;
}

export interface IndicatorPreview {
  indicator: IndicatorRecord;
  counts: ValueCounts;
  changes: ValueChange[];
  /** The whole series, as it is and as it will be. Both are empty when no value changes. */
  before: Observation[];
  after: Observation[];
  slips: Slip[];
}

export interface Preview {
  summary: Summary;
  indicators: IndicatorPreview[];
  /** For the names and fields of the items that the summary lists. */
  structure: Record<'before' | 'after', Structure>;
  releasesAhead: ReleaseAhead[];
}

export interface DraftPreview extends Preview {
  draft: Draft;
  /** What stops it from being published, now that the catalog has changed. */
  problems: Problem[];
  overlaps: Overlap[];
}

const CHANGED_SERIES = `
  select c.indicator_id as id,
    json_agg(json_build_object('outcome', outcome, 'withdrawn', withdrawn,
      'isCorrection', ${IS_CORRECTION},
      'drafted', ${observationJson('next_value', 'next_status', 'next_break')},
      'published', case when old_status is not null
        then ${observationJson('old_value', 'old_status', 'old_break')} end
    ) order by period) as changes,
    (select coalesce(json_agg(${observationJson('value', 'status', 'series_break')} order by period), '[]')
     from observations where indicator_id = c.indicator_id) as before
  from changes c where outcome <> 'unchanged' group by 1`;

type ChangedSeries = Pick<IndicatorPreview, 'changes' | 'before'>;

function outlook(
  { before, changes }: ChangedSeries,
  reversals: Slip[],
): Omit<IndicatorPreview, 'indicator' | 'counts'> {
  const applied = changes
    .filter(({ outcome }) => outcome !== 'conflict')
    .map(({ drafted }) => drafted);
  const byPeriod = new Map([...before, ...applied].map((row) => [row.period, row]));
  const after = [...byPeriod.values()].sort((a, b) => (a.period < b.period ? -1 : 1));
  return { changes, before, after, slips: [...findSlips(before, applied), ...reversals] };
}

async function previewChanges(db: PoolClient, items: Items, before: Structure): Promise<Preview> {
  const after = mergeItems(before, items);
  const summary = await summarise(db, items, before, after);
  const { rows } = await db.query<ChangedSeries & { id: string }>(CHANGED_SERIES);
  const series = new Map(rows.map((row) => [row.id, row]));
  const reversals = await findReversals(db);
  return {
    summary,
    indicators: summary.valuesByIndicator.map(({ indicatorId, ...counts }) => ({
      indicator: existing(after, 'indicators', indicatorId),
      counts,
      ...outlook(
        series.get(indicatorId) ?? { before: [], changes: [] },
        reversals.filter((row) => row.indicatorId === indicatorId),
      ),
    })),
    structure: { before, after },
    releasesAhead: await releasesAhead(db, after),
  };
}

/** Reads one consistent state without the gate's lock, so that a preview delays no embargo. */
function inSnapshot<T>(work: (db: PoolClient, published: Structure) => Promise<T>): Promise<T> {
  return transaction(async (db) => {
    await db.query('set transaction isolation level repeatable read');
    await prepareForBulk(db);
    return work(db, await loadStructure(db));
  });
}

/** What publishing a content would do. It stores nothing. */
export function previewContent(given: DraftContent): Promise<Preview> {
  return inSnapshot(async (db, published) => {
    const content = await checkContent(db, given, published);
    await compareObservations(db, content.observations);
    return previewChanges(db, content, published);
  });
}

/** What publishing a draft now would do. A published draft has only the values that it left out. */
export function previewDraft(id: number): Promise<DraftPreview> {
  return inSnapshot(async (db, published) => {
    const draft = await requireDraft(db, id);
    const { items, itemConflicts } = await loadDraftItems(db, id, published);
    const problems = await checkDraft(db, id, items, published).then(
      () => [],
      (error: unknown) => (error instanceof InputError ? error.problems : Promise.reject(error)),
    );
    await compareDraft(db, id);
    const preview = await previewChanges(db, items, published);
    const overlaps = await overlappingEmbargoes(db, id);
    return {
      ...preview,
      summary: { ...preview.summary, itemConflicts },
      draft,
      problems,
      overlaps,
    };
  });
}
