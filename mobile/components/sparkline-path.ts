interface Box {
  width: number;
  height: number;
}

/** Keeps the stroke inside the box. */
const MARGIN = 2;

/** An SVG path that lifts the pen at each null. With round caps, a lone point shows as a dot. */
export function sparklinePath(values: readonly (number | null)[], { width, height }: Box): string {
  const known = values.filter((value) => value !== null);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  const place = (offset: number, span: number, length: number): string =>
    (MARGIN + (span === 0 ? 0.5 : offset / span) * (length - 2 * MARGIN)).toFixed(1);
  return values
    .map((value, index) => {
      if (value === null) return '';
      const point = `${place(index, values.length - 1, width)},${place(high - value, high - low, height)}`;
      return (values[index - 1] ?? null) === null ? `M${point}h0` : `L${point}`;
    })
    .join('');
}
