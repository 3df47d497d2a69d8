import { sort } from 'd3-array';
import type { Indicator } from '../api/catalog';
import { defineWords, textOf, unitOf, type Language } from '../language';
import { foldText } from '../text';
import { cellsOf, legendOf } from './cells';
import { periodPhrase, periodicityWords } from './period';
import type { IndicatorSeries, Presentation } from './presentation';
import { RANGES, cutRange, fillGaps, type Range } from './series';
import { isUnspecific } from './unit';
import { MAX_LINES, indexNames, periodRows } from './views';
import { figureWords } from './words';

export const MAX_COMPARED = MAX_LINES;

export type Comparison =
  | { presentation: Presentation; refusal?: undefined }
  | { presentation?: undefined; refusal: string };

const compareWords = defineWords({
  en: {
    tooFew: 'Choose at least two indicators to compare.',
    periodicity: (one: string, its: string, other: string, others: string) =>
      `“${one}” is ${its} and “${other}” is ${others}, so their periods do not match.`,
    noCommonPeriod: 'There is no period in which all these indicators have a value.',
    base: (name: string, inPeriod: string) =>
      `Different units are compared as an index, but “${name}” is zero or negative ${inPeriod}, the first period in common.`,
    indexed: (inPeriod: string) =>
      `These have no scale in common, so each is set to 100 ${inPeriod}. The lines compare change, not size.`,
    widened: 'A longer range is shown, because the one chosen has no period in common.',
  },
  pt: {
    tooFew: 'Escolha pelo menos dois indicadores para comparar.',
    periodicity: (one, its, other, others) =>
      `«${one}» é ${its} e «${other}» é ${others}, pelo que os períodos não coincidem.`,
    noCommonPeriod: 'Não há nenhum período em que todos estes indicadores tenham valor.',
    base: (name, inPeriod) =>
      `Unidades diferentes comparam-se em índice, mas «${name}» é zero ou negativo ${inPeriod}, o primeiro período em comum.`,
    indexed: (inPeriod) =>
      `Como não têm uma escala comum, cada indicador vale 100 ${inPeriod}. As linhas comparam a evolução, não a dimensão.`,
    widened: 'É mostrado um intervalo maior, porque o escolhido não tem períodos em comum.',
  },
});

/** The `ids` parameter of an address: distinct, and no more than can be compared. */
export function readComparedIds(parameter: unknown): string[] {
  const ids = typeof parameter === 'string' ? parameter.split(',').filter(Boolean) : [];
  return [...new Set(ids)].slice(0, MAX_COMPARED);
}

/** Every period from the earliest of any series to the latest of any. */
function timelineOf(sources: readonly IndicatorSeries[]): { period: string }[] {
  const periods = new Set(
    sources.flatMap(({ series }) => series.observations.map(({ period }) => period)),
  );
  return fillGaps(sort(periods).map((period) => ({ period, value: null, status: 'final' })));
}

/**
 * Some units only look alike. "N.º" counts births in one theme and hotels in another, and two
 * indices that do not name their bases may have different ones.
 */
function haveSameUnit(one: Indicator, other: Indicator): boolean {
  const unit = foldText(one.unit);
  if (unit !== foldText(other.unit)) return false;
  return !isUnspecific(one.unit) || (one.themeId === other.themeId && !/^ind(ice|ex)/.test(unit));
}

/**
 * Indicators on one axis: as values when they share a unit, and otherwise as an index from the
 * first period of the range in which all have a value.
 */
export function presentComparison(
  sources: readonly IndicatorSeries[],
  asked: Range,
  language: Language,
): Comparison {
  const words = compareWords[language];
  const members = sources.map((source) => ({
    indicator: source.indicator,
    name: textOf(source.indicator, 'name', language),
    periodicity: periodicityWords[language][source.indicator.periodicity].toLowerCase(),
    cells: cellsOf(source, language),
  }));
  const [first, second] = members;
  if (!first || !second) return { refusal: words.tooFew };

  const odd = members.find(({ periodicity }) => periodicity !== first.periodicity);
  if (odd)
    return { refusal: words.periodicity(first.name, first.periodicity, odd.name, odd.periodicity) };

  const timeline = timelineOf(sources);
  const periodsIn = (range: Range): string[] =>
    cutRange(timeline, range).map(({ period }) => period);
  const isCommon = (period: string): boolean =>
    members.every(({ cells }) => cells.valueAt(period) !== null);
  const range =
    RANGES.slice(RANGES.indexOf(asked)).find((each) => periodsIn(each).some(isCommon)) ?? asked;
  const periods = periodsIn(range);
  const firstCommon = periods.find(isCommon);
  if (firstCommon === undefined) return { refusal: words.noCommonPeriod };

  const sharesUnit = members.every(({ indicator }) => haveSameUnit(indicator, first.indicator));
  const base = sharesUnit ? null : firstCommon;
  const unfit = base && members.find(({ cells }) => (cells.valueAt(base) ?? 0) <= 0);
  if (unfit) return { refusal: words.base(unfit.name, periodPhrase('in', firstCommon, language)) };

  const names = base
    ? indexNames(base, language)
    : { viewName: figureWords[language].views.values, unit: unitOf(first.indicator, language) };
  const table = periodRows(periods, language, (period) =>
    members.map(({ cells }) => (base ? cells.indexed(period, base) : cells.published(period))),
  );
  const notes = [
    range !== asked && words.widened,
    base && words.indexed(periodPhrase('in', base, language)),
  ];
  return {
    presentation: {
      ...names,
      ...table,
      columns: members.map(({ indicator, name }) => ({
        key: indicator.id,
        heading: name,
        unit: names.unit,
        decimals: base ? 1 : indicator.decimals,
        plotted: true,
      })),
      title: members.map(({ name }) => name).join(' · '),
      language,
      indicators: members.map(({ indicator }) => indicator),
      selection: { range, view: base ? 'index' : 'values', base, chart: 'line' },
      notice: notes.filter(Boolean).join(' ') || null,
      legend: legendOf(table.rows, language),
    },
  };
}
