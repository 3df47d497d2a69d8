import { range } from 'd3-array';
import type { Indicator } from '../api/catalog';
import { unitOf, type Language } from '../language';
import { cellsOf } from './cells';
import { changeBetween } from './change';
import { formatChange } from './format';
import {
  PERIODS_PER_YEAR,
  formatPart,
  formatPeriod,
  makePeriod,
  shiftPeriod,
  yearBefore,
  yearOf,
} from './period';
import type { Cell, Column, IndicatorSeries, Row, ViewTable } from './presentation';
import { untilLatest } from './series';
import { isPerCent, percentagePoints } from './unit';
import { figureWords } from './words';

/** As many as there are colours and dash patterns to tell apart. */
export const MAX_LINES = 4;

export function periodRows(
  periods: readonly string[],
  language: Language,
  cellsAt: (period: string) => Cell[],
): Pick<ViewTable, 'rowHeading' | 'rows'> {
  return {
    rowHeading: figureWords[language].period,
    rows: periods.map((key) => ({ key, label: formatPeriod(key, language), cells: cellsAt(key) })),
  };
}

function valueColumn(indicator: Indicator, language: Language): Column {
  return {
    key: 'value',
    heading: figureWords[language].value,
    unit: unitOf(indicator, language),
    decimals: indicator.decimals,
    plotted: true,
  };
}

export function indexNames(base: string, language: Language): Pick<ViewTable, 'viewName' | 'unit'> {
  const { index } = figureWords[language].views;
  const equation = `(${formatPeriod(base, language)} = 100)`;
  return { viewName: `${index} ${equation}`, unit: `${index.toLowerCase()} ${equation}` };
}

type ChangeView = 'values' | 'year-change';

/** The period that a view's change columns compare with. */
export function referencePeriod(view: ChangeView, period: string): string {
  return view === 'values' ? shiftPeriod(period, -1) : yearBefore(period);
}

// Markers sit on the value and on what the chart draws. Other columns stay plain.
const UNMARKED = {
  status: 'final',
  isBreak: false,
  crossesBreak: false,
  revisions: [],
  marker: '',
} as const;

/** Each value with its change on the period before, or on the same period a year before. */
export function changeTable(
  source: IndicatorSeries,
  periods: readonly string[],
  view: ChangeView,
  language: Language,
): ViewTable {
  const words = figureWords[language];
  const cells = cellsOf(source, language);
  const points = isPerCent(source.indicator) ? percentagePoints[language] : null;
  const value = { ...valueColumn(source.indicator, language), plotted: view === 'values' };
  // A balance passes near zero, where a % change is huge and says nothing.
  const isBalance = source.series.observations.some((each) => (each.value ?? 0) < 0);
  const drawsAbsolute = points !== null || isBalance;
  const absolute: Column = {
    key: 'change',
    heading: points ? `${words.change} (${points.short})` : words.change,
    unit: points?.spelled ?? value.unit,
    decimals: value.decimals,
    plotted: !value.plotted && drawsAbsolute,
  };
  const percent: Column = {
    key: 'percent',
    // Beside values in per cent, a bare "%" would be taken for them.
    heading: points ? `${words.change} (%)` : '%',
    unit: '%',
    decimals: 1,
    plotted: !value.plotted && !drawsAbsolute,
  };

  const cellsAt = (period: string): Cell[] => {
    const reference = referencePeriod(view, period);
    const change = changeBetween(cells.valueAt(reference), cells.valueAt(period));
    const changeCell = (amount: number | null, column: Column): Cell => {
      const figure = { value: amount, text: formatChange(amount, column.decimals, language) };
      return column.plotted
        ? cells.derived(period, reference, figure)
        : { ...UNMARKED, ...figure, period };
    };
    return [
      cells.published(period),
      changeCell(change.absolute, absolute),
      changeCell(change.percent, percent),
    ];
  };

  return {
    viewName: words.views[view],
    unit: value.plotted ? value.unit : (drawsAbsolute ? absolute : percent).unit,
    columns: [value, absolute, percent],
    ...periodRows(periods, language, cellsAt),
  };
}

/** Each value as a percentage of the one in `base`, which is above zero. */
export function indexTable(
  source: IndicatorSeries,
  periods: readonly string[],
  base: string,
  language: Language,
): ViewTable {
  const cells = cellsOf(source, language);
  const names = indexNames(base, language);
  const heading = figureWords[language].views.index;
  return {
    ...names,
    columns: [
      { ...valueColumn(source.indicator, language), plotted: false },
      { key: 'index', heading, unit: names.unit, decimals: 1, plotted: true },
    ],
    ...periodRows(periods, language, (period) => [
      cells.published(period),
      cells.indexed(period, base),
    ]),
  };
}

/** A column for each recent year, newest first, and a row for each month or quarter. */
export function yearsTable(source: IndicatorSeries, language: Language): ViewTable {
  const words = figureWords[language];
  const { periodicity } = source.indicator;
  const cells = cellsOf(source, language);
  const column = valueColumn(source.indicator, language);
  const allYears = untilLatest(source.series.observations).map(({ period }) => yearOf(period));
  const years = [...new Set(allYears)].slice(-MAX_LINES).reverse();
  const [latestYear] = years;
  const rowAt = (year: number, part: number): Row => ({
    key: makePeriod(periodicity, year, part).replace(`${year}-`, ''),
    label: formatPart(periodicity, part, language),
    cells: years.map((each) => cells.published(makePeriod(periodicity, each, part))),
  });
  const parts = range(1, PERIODS_PER_YEAR[periodicity] + 1);
  return {
    viewName: words.views.years,
    unit: column.unit,
    rowHeading: words.parts[periodicity],
    columns: years.map((year) => ({ ...column, key: String(year), heading: String(year) })),
    rows: latestYear === undefined ? [] : parts.map((part) => rowAt(latestYear, part)),
  };
}
