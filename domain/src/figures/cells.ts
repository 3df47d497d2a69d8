import { group } from 'd3-array';
import type { Observation } from '../api/observations';
import type { Language } from '../language';
import { percentOf } from './change';
import { formatNumber, formatValue } from './format';
import type { Cell, IndicatorSeries, LegendEntry, Row } from './presentation';
import { STATUS_MARKERS, statusWords } from './status';
import { figureWords } from './words';

const REVISED_MARKER = 'r';
const BREAK_MARKER = 'b';

function withMarker(cell: Omit<Cell, 'marker'>): Cell {
  const letters = [
    cell.value !== null && STATUS_MARKERS[cell.status],
    cell.revisions.length > 0 && REVISED_MARKER,
    (cell.isBreak || cell.crossesBreak) && BREAK_MARKER,
  ];
  return { ...cell, marker: letters.filter(Boolean).join(' ') };
}

/** Makes the cells of one series, for any period. One that the series lacks is a null. */
export interface SeriesCells {
  valueAt: (period: string) => number | null;
  published: (period: string) => Cell;
  /** A figure worked out from `period` and `reference`, which is no firmer than either. */
  derived: (
    period: string,
    reference: string,
    figure: { value: number | null; text: string },
  ) => Cell;
  indexed: (period: string, base: string) => Cell;
}

export function cellsOf({ indicator, series }: IndicatorSeries, language: Language): SeriesCells {
  const observations = new Map(series.observations.map((each) => [each.period, each]));
  const revisions = group(series.revisions, ({ period }) => period);
  const breaks = series.observations.filter((each) => each.break).map(({ period }) => period);
  const at = (period: string): Observation =>
    observations.get(period) ?? { period, value: null, status: 'final' };

  const derived: SeriesCells['derived'] = (period, reference, { value, text }) => {
    const own = at(period);
    return withMarker({
      period,
      value,
      status: own.status === 'final' && value !== null ? at(reference).status : own.status,
      isBreak: own.break === true,
      crossesBreak: value !== null && breaks.some((each) => each <= period !== each <= reference),
      revisions: [],
      text: own.status === 'confidential' ? STATUS_MARKERS.confidential : text,
    });
  };

  return {
    valueAt: (period) => at(period).value,
    derived,
    published: (period) => {
      const own = at(period);
      return withMarker({
        period,
        value: own.value,
        status: own.status,
        isBreak: own.break === true,
        crossesBreak: false,
        revisions: revisions.get(period) ?? [],
        text: formatValue(own, indicator.decimals, language).text,
      });
    },
    indexed: (period, base) => {
      const [own, whole] = [at(period).value, at(base).value];
      const value = own === null || whole === null ? null : percentOf(own, whole);
      return derived(period, base, { value, text: formatNumber(value, 1, language) });
    },
  };
}

export function legendOf(rows: readonly Row[], language: Language): LegendEntry[] {
  const shown = new Set<string>();
  for (const { cells } of rows) {
    for (const cell of cells) {
      shown.add(cell.status === 'confidential' ? cell.text + cell.marker : cell.marker);
    }
  }
  const letters = [...shown].join('');
  const statuses = statusWords[language];
  return [
    { marker: STATUS_MARKERS.provisional, meaning: statuses.provisional },
    { marker: STATUS_MARKERS.estimate, meaning: statuses.estimate },
    { marker: STATUS_MARKERS.confidential, meaning: statuses.confidential },
    { marker: REVISED_MARKER, meaning: figureWords[language].revised },
    { marker: BREAK_MARKER, meaning: figureWords[language].break },
  ].filter(({ marker }) => letters.includes(marker));
}

/** "p provisional · c confidential". */
export function formatLegend(legend: readonly LegendEntry[]): string {
  return legend.map(({ marker, meaning }) => `${marker}\u00a0${meaning}`).join(' · ');
}
