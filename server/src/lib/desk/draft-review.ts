import { shiftPeriod } from '@miradouro/domain/figures/period';
import { ITEM_KINDS, type ItemKind } from '../publishing/content';
import type { DraftPreview, IndicatorPreview } from '../publishing/preview';
import type { IndicatorRecord } from '../publishing/structure';
import type { Named } from './catalogue';

// A draft's preview, arranged for the person who has to check it.

/** Why a series deserves a second look, the gravest first. */
const CONCERNS = ['conflict', 'slip', 'blank', 'retired', 'correction'] as const;
export type Concern = (typeof CONCERNS)[number];

export interface SeriesReview
  extends
    Named,
    Pick<IndicatorRecord, 'unit' | 'unitEn' | 'decimals'>,
    Omit<IndicatorPreview, 'indicator'> {
  concerns: Concern[];
}

type FieldValue = string | number | string[];

export interface ItemReview extends Named {
  kind: ItemKind;
  isNew: boolean;
  fields: { name: string; before?: FieldValue; after?: FieldValue }[];
}

const PERIODS_OF_CONTEXT = 48;
const KEPT_BY_PUBLISHING =
  /^(id|code|position|lastUpdated|hasObservations|previousScheduledAt|awaitedIds)$/;

function concernsOf({ indicator, counts, slips, changes }: IndicatorPreview): Concern[] {
  const last = changes.at(-1);
  const applies: Record<Concern, boolean> = {
    conflict: counts.conflict > 0,
    slip: slips.length > 0,
    blank:
      last?.outcome === 'new' &&
      last.drafted.value === null &&
      last.drafted.status !== 'confidential',
    retired: changes.length > 0 && indicator.retiredAt !== null,
    correction: changes.some(({ isCorrection }) => isCorrection),
  };
  return CONCERNS.filter((concern) => applies[concern]);
}

/** A published draft has its counts, and only the values that it left out. */
function publishedSeries({
  draft,
  indicators,
  structure,
}: DraftPreview): IndicatorPreview[] | undefined {
  const leftOut = new Map(indicators.map((series) => [series.indicator.id, series]));
  return draft.summary?.valuesByIndicator.flatMap(({ indicatorId, ...counts }) => {
    const indicator = structure.after.indicators.get(indicatorId);
    if (!indicator) return [];
    return {
      changes: [],
      before: [],
      after: [],
      slips: [],
      ...leftOut.get(indicatorId),
      indicator,
      counts,
    };
  });
}

/** Those with concerns first, and then in the catalog's order. */
export function reviewSeries(preview: DraftPreview): SeriesReview[] {
  const rank = ({ concerns: [gravest] }: SeriesReview): number =>
    gravest ? CONCERNS.indexOf(gravest) : CONCERNS.length;
  return (publishedSeries(preview) ?? preview.indicators)
    .toSorted((a, b) => a.indicator.position - b.indicator.position)
    .map((series) => {
      const { indicator, ...rest } = series;
      const { id, namePt, nameEn, unit, unitEn, decimals } = indicator;
      return { id, namePt, nameEn, unit, unitEn, decimals, ...rest, concerns: concernsOf(series) };
    })
    .sort((a, b) => rank(a) - rank(b));
}

export function isChanged({ counts }: SeriesReview): boolean {
  return counts.new + counts.revised + counts.conflict > 0;
}

/** Leaves out the distant past, beside which a change would be too small to see. */
export function aroundChanges(series: SeriesReview): SeriesReview {
  const [first] = series.changes;
  if (!first) return series;
  const start = shiftPeriod(first.drafted.period, -PERIODS_OF_CONTEXT);
  const isNear = ({ period }: { period: string }): boolean => period >= start;
  return { ...series, before: series.before.filter(isNear), after: series.after.filter(isNear) };
}

export function reviewItems({ draft, summary, structure }: DraftPreview): ItemReview[] {
  const { items } = draft.summary ?? summary;
  function review(kind: ItemKind, id: string, isNew: boolean): ItemReview {
    const [before = {}, after = {}] = [structure.before, structure.after].map(
      (side) => side[kind].get(id) as Record<string, FieldValue> | undefined,
    );
    const fields = Object.keys(after)
      .filter(
        (name) =>
          !KEPT_BY_PUBLISHING.test(name) &&
          String(before[name] ?? '') !== String(after[name] ?? ''),
      )
      .map((name) => ({ name, before: before[name], after: after[name] }));
    const [namePt, nameEn] = [
      String(after.namePt ?? after.titlePt ?? id),
      String(after.nameEn ?? after.titleEn ?? ''),
    ];
    return { kind, id, namePt, nameEn, isNew, fields };
  }
  return ITEM_KINDS.flatMap((kind) => [
    ...items[kind].new.map((id) => review(kind, id, true)),
    ...items[kind].revised.map((id) => review(kind, id, false)),
  ]);
}
