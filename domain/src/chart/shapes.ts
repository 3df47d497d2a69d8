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
  role: 'line' | 'tentative-line' | 'dots' | 'bars' | 'tentative-bars';
  series: number;
  path: string;
  filled: boolean;
  /** A `stroke-dasharray`. */
  dash?: string;
  opacity: number;
}

export const LINE_WIDTH = 2;
/** By series, so that lines differ by more than colour. */
export const LINE_DASHES = [undefined, '7 5', '0.5 4.5', '9 4.5 0.5 4.5'] as const;
export const BREAK_DASH = '5 3';
const TENTATIVE_DASH = '2 4';
const TENTATIVE_OPACITY = 0.6;
const DOT_RADIUS = 3;
const MAX_BAR_WIDTH = 44;
/** A lone line with no more periods than this shows each as a dot. */
const FEW_POINTS = 12;

const short = (length: number): number => Math.round(length * 100) / 100;

function dotPath(x: number, y: number): string {
  const arc = `a${DOT_RADIUS} ${DOT_RADIUS} 0 1 0`;
  return `M${short(x - DOT_RADIUS)} ${short(y)}${arc} ${2 * DOT_RADIUS} 0${arc} ${-2 * DOT_RADIUS} 0Z`;
}

/** A line stops at a gap and at a break. A point that is joined to neither neighbour is a dot. */
export function lineShapes(spots: readonly Spot[], series: number, isAlone: boolean): Shape[] {
  const paths = { firm: '', tentative: '', dots: '' };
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
      paths.dots += dotPath(x, y);
  }

  const line = { series, filled: false, dash: LINE_DASHES[series], opacity: 1 };
  // Among several lines a dash says which is which, so a tentative stretch fades instead.
  const tentative = isAlone ? { dash: TENTATIVE_DASH } : { opacity: TENTATIVE_OPACITY };
  return [
    { ...line, role: 'line', path: paths.firm },
    { ...line, ...tentative, role: 'tentative-line', path: paths.tentative },
    { series, filled: true, opacity: 1, role: 'dots', path: paths.dots },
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
