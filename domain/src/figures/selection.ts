import { PERIOD_PATTERN, type Periodicity } from './period';
import { RANGES, type Range } from './series';

export const VIEWS = ['values', 'year-change', 'index', 'years'] as const;
export type View = (typeof VIEWS)[number];

export const CHART_KINDS = ['line', 'bar'] as const;
type ChartKind = (typeof CHART_KINDS)[number];

/** How the reader chose to see a series. It is kept in the address, in the app and on the server. */
export interface Selection {
  range: Range;
  view: View;
  /** The period that an index counts from. Null leaves the choice to the index. */
  base: string | null;
  chart: ChartKind;
}

export const DEFAULT_SELECTION: Selection = {
  range: '5y',
  view: 'values',
  base: null,
  chart: 'line',
};

export function viewsFor(periodicity: Periodicity): View[] {
  return VIEWS.filter((view) => view !== 'years' || periodicity !== 'annual');
}

/** Reads an address's parameters. What is absent or unknown takes its default, so links always open. */
export function readSelection(parameters: Partial<Record<keyof Selection, unknown>>): Selection {
  const { base } = parameters;
  const view = VIEWS.find((known) => known === parameters.view) ?? DEFAULT_SELECTION.view;
  return {
    range: RANGES.find((known) => known === parameters.range) ?? DEFAULT_SELECTION.range,
    view,
    base: view === 'index' && typeof base === 'string' && PERIOD_PATTERN.test(base) ? base : null,
    chart: CHART_KINDS.find((known) => known === parameters.chart) ?? DEFAULT_SELECTION.chart,
  };
}

/** The parameters of an address. Defaults are undefined, which keeps the usual address short. */
export function selectionParameters(
  selection: Selection,
): Record<keyof Selection, string | undefined> {
  const tidy = readSelection(selection);
  const unlessDefault = (key: keyof Selection): string | undefined =>
    tidy[key] === DEFAULT_SELECTION[key] ? undefined : (tidy[key] ?? undefined);
  return {
    range: unlessDefault('range'),
    view: unlessDefault('view'),
    base: unlessDefault('base'),
    chart: unlessDefault('chart'),
  };
}

/** "?range=all&view=index", or nothing for the default selection. */
export function selectionQuery(selection: Selection): string {
  const pairs = Object.entries(selectionParameters(selection)).flatMap(([key, value]) =>
    value === undefined ? [] : `${key}=${value}`,
  );
  return pairs.length === 0 ? '' : `?${pairs.join('&')}`;
}
