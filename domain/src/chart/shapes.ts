export interface Spot {
  x: number;
  /** Null in a gap. */
  y: number | null;
  /** Provisional or estimated. */
  isTentative: boolean;
  isBreak: boolean;
}

/** An SVG path in the colour of series number `series`: filled, or stroked with round ends. */
export interface Shape {
  role: 'line' | 'tentative-line' | 'dots' | 'tentative-dots' | 'bars' | 'tentative-bars';
  series: number;
  path: string;
  filled: boolean;
  /** A `stroke-dasharray`. */
  dash?: string;
  opacity: number;
}

export const LINE_WIDTH = 2;
/** By series, so that lines differ by more than colour. */
const LINE_DASHES = [undefined, '7 5', '0.5 4.5', '9 4.5 0.5 4.5'] as const;
export const BREAK_DASH = '5 3';
const TENTATIVE_DASH = '2 4';
const TENTATIVE_OPACITY = 0.6;
/** By series, since a dot has no dash: a circle, a square, a triangle and a diamond. */
const DOT_OUTLINES = [
  'm-3 0a3 3 0 1 0 6 0a3 3 0 1 0 -6 0',
  'm-3 -3h6v6h-6',
  'm0 -4.5l4 7.5h-8',
  'm0 -4.5l4 4.5l-4 4.5l-4 -4.5',
];
const MAX_BAR_WIDTH = 44;
/** A lone line with no more periods than this shows each as a dot. */
const FEW_POINTS = 12;

const short = (length: number): number => Math.round(length * 100) / 100;

function dotPath(x: number, y: number, series: number): string {
  return `M${short(x)} ${short(y)}${DOT_OUTLINES[series]}Z`;
}

const lineOf = (series: number, path: string): Shape => ({
  role: 'line',
  series,
  path,
  filled: false,
  dash: LINE_DASHES[series],
  opacity: 1,
});
const dotsOf = (series: number, path: string): Shape => ({
  role: 'dots',
  series,
  path,
  filled: true,
  opacity: 1,
});

/** A sample of one of the `drawn` series for a key: its line, with its dot if it has any. */
export function keyShapes(
  drawn: readonly Shape[],
  series: number,
  width: number,
  y: number,
): Shape[] {
  const line = lineOf(series, `M1 ${y}H${width - 1}`);
  const hasDots = drawn.some((shape) => shape.series === series && shape.filled);
  return hasDots ? [line, dotsOf(series, dotPath(width / 2, y, series))] : [line];
}

/** A line stops at a gap and at a break. A point that is joined to neither neighbour is a dot. */
export function lineShapes(spots: readonly Spot[], series: number, isAlone: boolean): Shape[] {
  const paths = { firm: '', tentative: '', dots: '', tentativeDots: '' };
  let pen: 'firm' | 'tentative' | null = null;
  for (const [index, { x, y, isTentative, isBreak }] of spots.entries()) {
    const [before, after] = [spots[index - 1], spots[index + 1]];
    if (y === null || isBreak || !before || before.y === null) {
      pen = null;
    } else {
      const stroke = isTentative || before.isTentative ? 'tentative' : 'firm';
      if (pen !== stroke) paths[stroke] += `M${short(before.x)} ${short(before.y)}`;
      paths[stroke] += `L${short(x)} ${short(y)}`;
      pen = stroke;
    }
    const isLone = pen === null && (!after || after.y === null || after.isBreak);
    if (y !== null && (isLone || (isAlone && spots.length <= FEW_POINTS)))
      paths[isTentative ? 'tentativeDots' : 'dots'] += dotPath(x, y, series);
  }

  // Among several lines a dash says which is which, so a tentative stretch fades instead.
  const tentative = isAlone ? { dash: TENTATIVE_DASH } : { opacity: TENTATIVE_OPACITY };
  return [
    lineOf(series, paths.firm),
    { ...lineOf(series, paths.tentative), ...tentative, role: 'tentative-line' },
    dotsOf(series, paths.dots),
    { ...dotsOf(series, paths.tentativeDots), role: 'tentative-dots', opacity: TENTATIVE_OPACITY },
  ];
}

/** Bars from zero. They share a path, since a component for each is slow in a long series. */
export function barShapes(spots: readonly Spot[], zeroY: number, step: number): Shape[] {
  const width = Math.min(step * 0.72, MAX_BAR_WIDTH);
  const pathOf = (tentative: boolean): string =>
    spots
      .map(({ x, y, isTentative }) => {
        if (y === null || isTentative !== tentative) return '';
        // A sliver tells a zero from a gap.
        const end = y > zeroY ? Math.max(y, zeroY + 1) : Math.min(y, zeroY - 1);
        return `M${short(x - width / 2)} ${short(zeroY)}V${short(end)}h${short(width)}V${short(zeroY)}Z`;
      })
      .join('');
  const bars = { series: 0, filled: true };
  return [
    { ...bars, role: 'bars', opacity: 1, path: pathOf(false) },
    { ...bars, role: 'tentative-bars', opacity: TENTATIVE_OPACITY, path: pathOf(true) },
  ];
}
