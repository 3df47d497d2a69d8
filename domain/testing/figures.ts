import fc from 'fast-check';
import type { Indicator } from '../src/api/catalog';
import type { Observation } from '../src/api/observations';
import { headlineOf } from '../src/figures/headline';
import { periodicityOf, shiftPeriod } from '../src/figures/period';
import type { IndicatorSeries } from '../src/figures/presentation';
import { CHART_KINDS, VIEWS } from '../src/figures/selection';
import { RANGES } from '../src/figures/series';
import { LANGUAGES } from '../src/language';

/** A value, a null, a period left out, a confidential one, or a value with more to it. */
type Entry = number | null | 'absent' | 'c' | Partial<Observation>;

function observationOf(entry: Exclude<Entry, 'absent'>, period: string): Observation {
  if (entry === 'c') return { period, value: null, status: 'confidential' };
  const given = entry === null || typeof entry === 'number' ? { value: entry } : entry;
  return { period, value: null, status: 'final', ...given };
}

/** An indicator whose series has one entry for each period from `start`. */
export function sourceOf(
  start: string,
  entries: Entry[],
  facts: Partial<Indicator> = {},
): IndicatorSeries {
  const observations = entries.flatMap((entry, index) =>
    entry === 'absent' ? [] : observationOf(entry, shiftPeriod(start, index)),
  );
  const id = facts.id ?? 'population';
  return {
    series: { observations, revisions: [] },
    indicator: {
      id,
      code: id,
      themeId: 'people',
      subthemeId: 'people:residents',
      namePt: 'População residente',
      nameEn: 'Resident population',
      definitionPt: 'Pessoas que vivem na região.',
      definitionEn: 'People who live in the region.',
      unit: 'pessoas',
      unitEn: 'persons',
      source: 'Census',
      periodicity: periodicityOf(start),
      decimals: 0,
      firstPublished: '2020-01-15T11:00:00.000Z',
      lastUpdated: '2026-06-15T11:00:00.000Z',
      nextRelease: null,
      ...headlineOf(observations),
      ...facts,
    },
  };
}

export const anyLanguage = fc.constantFrom(...LANGUAGES);

export const anySelection = fc.record({
  range: fc.constantFrom(...RANGES),
  view: fc.constantFrom(...VIEWS),
  chart: fc.constantFrom(...CHART_KINDS),
  base: fc.constant(null),
});

/** Series of any periodicity, size and level: flat, tiny, huge and negative, with and without holes. */
export const anySource = fc
  .record({
    level: fc.constantFrom(0, 0, -40, 254_300, 8e12),
    spread: fc.constantFrom(0, 3, 5000, 1e9),
    holes: fc.constantFrom(0, 1, 20),
  })
  .chain(({ level, spread, holes }) => {
    const value = fc
      .integer({ min: -spread, max: spread })
      .map((cents) => (level * 100 + cents) / 100);
    const marked = fc.record({ value, status: fc.constantFrom('provisional', 'estimate') });
    const entry = fc.oneof(
      { arbitrary: value, weight: 20 },
      { arbitrary: marked, weight: 2 },
      { arbitrary: fc.record({ value, break: fc.constant(true) }), weight: holes },
      { arbitrary: fc.constantFrom(null, 'absent', 'c'), weight: holes },
    );
    return fc.tuple(
      fc.constantFrom('1950', '1998-Q3', '2011-08'),
      fc.array(entry, { maxLength: 140, size: 'max' }),
      fc.integer({ min: 0, max: 2 }),
    );
  })
  .map(([start, entries, decimals]) => sourceOf(start, entries, { decimals }));
