import type { Indicator } from '../api/catalog';
import type { Revision, Series } from '../api/observations';
import type { Language } from '../language';
import type { Selection } from './selection';
import type { Status } from './status';

/** An indicator with its data. */
export interface IndicatorSeries {
  indicator: Indicator;
  series: Pick<Series, 'observations' | 'revisions'>;
}

export interface Cell {
  period: string;
  /** A value or an absolute change is unrounded. A percentage or an index has one decimal. */
  value: number | null;
  status: Status;
  /** Not comparable with the periods before it. */
  isBreak: boolean;
  /** Worked out from two periods that have a break between them. */
  crossesBreak: boolean;
  /** What a published value was before, oldest first. */
  revisions: readonly Revision[];
  /** The formatted number, "–" or "c". */
  text: string;
  /** The letters to set beside the text, such as "p" or "p r". */
  marker: string;
}

export interface Column {
  /** `value`, `change`, `percent` or `index`; a year when overlaid; an indicator's id when compared. */
  key: string;
  heading: string;
  unit: string;
  decimals: number;
  /** The chart draws this column, and the table stresses it. */
  plotted: boolean;
}

export interface Row {
  /** The period, or only its month or quarter (`05`, `Q2`) when years are overlaid. */
  key: string;
  label: string;
  /** One for each column. */
  cells: Cell[];
}

export interface LegendEntry {
  marker: string;
  meaning: string;
}

/** What a view works out. */
export interface ViewTable {
  /** "Values", "Index (2019 = 100)". */
  viewName: string;
  /** The unit of the chart's one Y axis. */
  unit: string;
  /** The heading over the rows' labels. */
  rowHeading: string;
  columns: Column[];
  /** Oldest first, with no period left out. */
  rows: Row[];
}

/** All that the chart, the table and each export show, so that they cannot disagree. */
export interface Presentation extends ViewTable {
  title: string;
  language: Language;
  /** One, or those compared. */
  indicators: Indicator[];
  /** What is shown. When that is not what was asked for, `notice` says why. */
  selection: Selection;
  notice: string | null;
  /** The markers that occur in the rows. */
  legend: LegendEntry[];
}

/** The cells of a row that the chart draws, each with its column. */
export function plottedCells(
  { columns }: Pick<ViewTable, 'columns'>,
  row: Row,
): { column: Column; cell: Cell }[] {
  return row.cells.flatMap((cell, index) => {
    const column = columns[index];
    return column?.plotted ? { column, cell } : [];
  });
}

/** Rows as a table lists them: newest first, or January to December when years are overlaid. */
export function rowsForReading({ rows, selection }: Presentation): Row[] {
  return selection.view === 'years' ? rows : [...rows].reverse();
}
