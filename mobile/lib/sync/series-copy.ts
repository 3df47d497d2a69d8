import { indicatorSchema, type Indicator } from '@miradouro/domain/api/catalog';
import { instantSchema } from '@miradouro/domain/api/fields';
import type { Series } from '@miradouro/domain/api/observations';
import { headlineOf } from '@miradouro/domain/figures/headline';
import { z } from 'zod';
import { packedSeriesSchema, unpackSeries, type PackedSeries } from '../storage/packed-series';
import type { CatalogView } from './catalog-view';

/** What gives the numbers their meaning. A later catalog may state another unit. */
const measureSchema = indicatorSchema.pick({
  unit: true,
  unitEn: true,
  decimals: true,
  periodicity: true,
});

export const seriesCopySchema = z.object({
  etag: z.string(),
  lastSyncedAt: instantSchema,
  measure: measureSchema,
  series: packedSeriesSchema,
});
export type SeriesCopy = z.infer<typeof seriesCopySchema>;

/** Null unless the series is of the very edition that the catalog describes. */
export function pairedCopy(
  { etag, series }: Pick<SeriesCopy, 'etag' | 'series'>,
  catalog: CatalogView | null,
  now: Date,
): SeriesCopy | null {
  const indicator = catalog?.indicatorById.get(series.indicatorId);
  if (indicator?.lastUpdated !== series.lastUpdated) return null;
  return { etag, series, measure: measureSchema.parse(indicator), lastSyncedAt: now.toISOString() };
}

type Dated = Pick<Series, 'lastUpdated'>;

/** Both times are the server's, so the device's clock plays no part. */
export function isBehind(one: Dated, other: Dated): boolean {
  return (
    one.lastUpdated !== other.lastUpdated &&
    Date.parse(one.lastUpdated) < Date.parse(other.lastUpdated)
  );
}

const unpacked = new WeakMap<PackedSeries, Series>();

export function seriesOf(copy: SeriesCopy): Series {
  const series = unpacked.get(copy.series) ?? unpackSeries(copy.series);
  unpacked.set(copy.series, series);
  return series;
}

/** The indicator as it was when the copy was made, so that its headline agrees with its table. */
export function indicatorAsOf(copy: SeriesCopy, indicator: Indicator): Indicator {
  const { lastUpdated } = copy.series;
  if (lastUpdated === indicator.lastUpdated) return indicator;
  return { ...indicator, ...copy.measure, ...headlineOf(seriesOf(copy).observations), lastUpdated };
}

/** Whether `older` holds a value that was since withdrawn or made confidential. */
export function holdsRemovedValue(older: SeriesCopy, newer: SeriesCopy): boolean {
  const periodsWithValue = (copy: SeriesCopy): string[] =>
    seriesOf(copy).observations.flatMap(({ period, value }) => (value === null ? [] : period));
  const stillPublic = new Set(periodsWithValue(newer));
  return periodsWithValue(older).some((period) => !stillPublic.has(period));
}
