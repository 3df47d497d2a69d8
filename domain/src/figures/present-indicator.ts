import type { Observation } from '../api/observations';
import { textOf, type Language } from '../language';
import { legendOf } from './cells';
import { periodPhrase } from './period';
import type { IndicatorSeries, Presentation, ViewTable } from './presentation';
import { viewsFor, type Selection } from './selection';
import { cutRange, fillGaps } from './series';
import { changeTable, indexTable, yearsTable } from './views';
import { figureWords } from './words';

/** The periods that an index can start from: those with a value above zero. */
export function indexBases(observations: readonly Observation[]): string[] {
  return observations
    .filter(({ value }) => value !== null && value > 0)
    .map(({ period }) => period);
}

/** One indicator as the reader chose to see it. A view that cannot be had gives way, and says why. */
export function presentIndicator(
  source: IndicatorSeries,
  asked: Selection,
  language: Language,
): Presentation {
  const { indicator, series } = source;
  const words = figureWords[language];
  const inRange = cutRange(fillGaps(series.observations), asked.range);
  const periods = inRange.map(({ period }) => period);

  const present = (
    table: ViewTable,
    shown: Partial<Selection>,
    notice: string | null,
  ): Presentation => ({
    ...table,
    title: textOf(indicator, 'name', language),
    language,
    indicators: [indicator],
    selection: { ...asked, base: null, ...shown },
    notice,
    legend: legendOf(table.rows, language),
  });
  const valuesBecause = (notice: string): Presentation =>
    present(changeTable(source, periods, 'values', language), { view: 'values' }, notice);

  if (asked.view === 'years') {
    return viewsFor(indicator.periodicity).includes('years')
      ? present(yearsTable(source, language), { chart: 'line' }, null)
      : valuesBecause(words.noOverlay);
  }
  if (asked.view === 'index') {
    const bases = indexBases(series.observations);
    const base =
      bases.find((each) => each === asked.base) ?? indexBases(inRange)[0] ?? bases.at(-1);
    if (base === undefined) return valuesBecause(words.noBase);
    const notice =
      asked.base === null || asked.base === base
        ? null
        : words.unusableBase(periodPhrase('in', asked.base, language));
    return present(indexTable(source, periods, base, language), { base }, notice);
  }
  return present(changeTable(source, periods, asked.view, language), {}, null);
}
