import { textWidth } from '@miradouro/domain/chart/text-width';
import type { Presentation } from '@miradouro/domain/figures/presentation';

export const TABLE_INSET = 12;
const COLUMN_GAP = 12;
/** Those of the text variants that the table uses. */
const [CELL_SIZE, HEADING_SIZE, MARKER_SIZE] = [13, 12, 11];
/** A longer heading wraps, to about this many lines at most. */
const [LONGEST_HEADING, HEADING_LINES] = [76, 4];

interface ColumnRoom {
  width: number;
  /** The part of `width` kept for markers, so that digits line up with or without one. */
  gutter: number;
}

export interface TableLayout {
  width: number;
  labelWidth: number;
  columns: ColumnRoom[];
  scrolls: boolean;
}

function widthOf(labelWidth: number, columns: ColumnRoom[]): number {
  return columns.reduce((sum, { width }) => sum + width, labelWidth + 2 * TABLE_INSET);
}

/**
 * Gives each column the room of its longest number. The columns that fit then share what is spare,
 * so that a table which scrolls rests with no number half in view.
 */
export function layoutTable(
  { rows, columns, rowHeading }: Presentation,
  available: number,
  textScale: number,
): TableLayout {
  const widest = (texts: string[], size: number): number =>
    Math.max(0, ...texts.map((text) => textWidth(text, size * textScale)));
  const roomFor = (heading: string, texts: string[]): number => {
    const whole = widest([heading], HEADING_SIZE);
    const wrapped = Math.max(
      LONGEST_HEADING * textScale,
      whole / HEADING_LINES,
      widest(heading.split(' '), HEADING_SIZE),
    );
    return Math.max(widest(texts, CELL_SIZE), Math.min(whole, wrapped));
  };

  const needs = columns.map(({ heading }, index) => {
    const cells = rows.flatMap((row) => row.cells[index] ?? []);
    const gutter = widest(
      cells.map(({ marker }) => marker && ` ${marker}`),
      MARKER_SIZE,
    );
    return {
      gutter,
      width:
        COLUMN_GAP +
        roomFor(
          heading,
          cells.map(({ text }) => text),
        ) +
        gutter,
    };
  });
  const labels = rows.map(({ label }) => label);
  // A period takes two lines when that is the only way to see the first figure beside it.
  const wraps = widthOf(roomFor(rowHeading, labels), needs.slice(0, 1)) > available;
  const labelWidth = roomFor(
    rowHeading,
    wraps ? labels.flatMap((label) => label.split(' ')) : labels,
  );

  const fitting = needs.filter(
    (_, index) => widthOf(labelWidth, needs.slice(0, index + 1)) <= available,
  );
  const share = (available - widthOf(labelWidth, fitting)) / fitting.length;
  const rooms = needs.map((need) =>
    fitting.includes(need) ? { ...need, width: need.width + share } : need,
  );
  return {
    width: widthOf(labelWidth, rooms),
    labelWidth,
    columns: rooms,
    scrolls: fitting.length < needs.length,
  };
}
