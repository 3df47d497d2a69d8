import type { Presentation } from '../figures/presentation';
import { periodTicks, type PeriodTick } from './period-axis';
import { barShapes, lineShapes, type Shape, type Spot } from './shapes';
import { textWidth } from './text-width';
import { valueTicks, type ValueTick } from './value-axis';

export interface ChartFrame {
  width: number;
  /** At least seven times the font size. */
  height: number;
  /** That of the axis labels, after the reader's text scale. Draw with the geometry's own. */
  fontSize: number;
}

/** Where everything goes, in pixels from the top left. Whoever draws it adds only colours. */
export interface ChartGeometry extends ChartFrame {
  plot: { left: number; right: number; top: number; bottom: number };
  /** Each has a grid line at `y`. Its label ends at `labelX`, on the baseline `labelY`. */
  valueTicks: (ValueTick & { y: number; labelX: number; labelY: number })[];
  /** Each label is centred on `labelX`, on the baseline `labelY`. */
  periodTicks: (PeriodTick & { labelY: number })[];
  /** In drawing order. Empty when there is no value to draw. */
  shapes: Shape[];
  /** The x of a rule for each break in series. */
  breaks: number[];
  /** For each line, the spot of each row. */
  spots: Spot[][];
  /** The width that each row takes. */
  step: number;
}

const MAX_INTERVALS = 5;
/** Room for a marker on the last point. */
const RIGHT_MARGIN = 6;
// Long labels in large text would leave no room to draw, so they shrink until they keep to this share.
const MAX_LABEL_SHARE = 0.45;
const MIN_FONT_SIZE = 8;

export function layoutChart(presentation: Presentation, frame: ChartFrame): ChartGeometry {
  const { rows, columns, selection, language } = presentation;
  const { width, height, fontSize } = frame;
  const lines = columns.flatMap(({ plotted, decimals }, index) =>
    plotted ? { decimals, cells: rows.flatMap(({ cells }) => cells[index] ?? []) } : [],
  );
  const values = lines.flatMap(({ cells }) => cells.flatMap(({ value }) => value ?? []));
  const hasBars = selection.chart === 'bar';

  const [top, bottom] = [fontSize * 0.75, height - fontSize * 2];
  const ticks = valueTicks(values, {
    fromZero: hasBars || selection.view === 'year-change',
    decimals: Math.max(0, ...lines.map(({ decimals }) => decimals)),
    maxIntervals: Math.max(2, Math.min(MAX_INTERVALS, Math.floor((bottom - top) / (fontSize * 2)))),
    language,
  });
  const [low, high] = [ticks[0]?.value ?? 0, ticks.at(-1)?.value ?? 1];
  const yOf = (value: number): number => bottom - ((value - low) / (high - low)) * (bottom - top);

  // With nothing to measure, a scale would be invented.
  const shownTicks = values.length === 0 ? [] : ticks;
  const labelX = Math.max(0, ...shownTicks.map(({ label }) => textWidth(label, fontSize)));
  if (labelX > width * MAX_LABEL_SHARE && fontSize > MIN_FONT_SIZE) {
    return layoutChart(presentation, { ...frame, fontSize: fontSize - 1 });
  }
  const [left, right] = [labelX + fontSize / 2, width - RIGHT_MARGIN];
  const step = (right - left) / Math.max(rows.length, 1);
  const xOf = (index: number): number => left + (index + 0.5) * step;

  const spots = lines.map(({ cells }) =>
    cells.map(({ value, status, isBreak }, index) => ({
      x: xOf(index),
      y: value === null ? null : yOf(value),
      isTentative: status !== 'final',
      isBreak,
    })),
  );
  const shapes = spots.flatMap((line, series) =>
    hasBars ? barShapes(line, yOf(0), step) : lineShapes(line, series, spots.length === 1),
  );
  const breaks = spots.flatMap((line) => line.filter(({ isBreak }) => isBreak));

  return {
    ...frame,
    plot: { left, right, top, bottom },
    valueTicks: shownTicks.map((tick) => {
      const y = yOf(tick.value);
      return { ...tick, y, labelX, labelY: y + fontSize * 0.35 };
    }),
    periodTicks: periodTicks(presentation, xOf, frame).map((tick) => ({
      ...tick,
      labelY: height - fontSize * 0.35,
    })),
    // The first series is drawn last, over the others.
    shapes: shapes.filter(({ path }) => path !== '').reverse(),
    breaks: [...new Set(breaks.map(({ x }) => x - step / 2))],
    spots,
    step,
  };
}

/** The index of the row under a finger at `x`, or of the nearest one. */
export function rowAt({ plot, step, spots }: ChartGeometry, x: number): number {
  const lastRow = (spots[0]?.length ?? 0) - 1;
  return Math.max(0, Math.min(lastRow, Math.floor((x - plot.left) / step)));
}
