import type { Cell, Column, Presentation } from '../figures/presentation';
import { statusWords } from '../figures/status';
import { exportWords } from './words';

export type GridCell = string | number | null;

interface GridColumn {
  heading: string;
  /** Set for a column of numbers. */
  decimals?: number;
}

/** The table as a spreadsheet holds it: oldest first, unrounded, with markers in columns of their own. */
export interface FigureGrid {
  columns: GridColumn[];
  rows: GridCell[][];
}

function hasMarkers({ key, plotted }: Column): boolean {
  return plotted || key === 'value';
}

export function figureGrid({ columns, rows, rowHeading, language }: Presentation): FigureGrid {
  const words = exportWords[language];

  const columnsFor = (column: Column): GridColumn[] => {
    const heading = column.heading === '%' ? words.percentChange : column.heading;
    const whose = column.key === 'value' ? '' : ` (${heading})`;
    const markers = [{ heading: words.status + whose }, { heading: words.break + whose }];
    return [{ heading, decimals: column.decimals }, ...(hasMarkers(column) ? markers : [])];
  };
  const markersOf = ({ value, status, isBreak, crossesBreak }: Cell): GridCell[] => [
    value === null && status !== 'confidential' ? null : statusWords[language][status],
    isBreak || crossesBreak ? words.yes : null,
  ];

  const marked = columns.map(hasMarkers);
  return {
    columns: [{ heading: rowHeading }, ...columns.flatMap(columnsFor)],
    rows: rows.map(({ key, cells }) => [
      key,
      ...cells.flatMap((cell, index) => [cell.value, ...(marked[index] ? markersOf(cell) : [])]),
    ]),
  };
}
