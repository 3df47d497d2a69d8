import { pairs } from 'd3-array';
import { partOf, yearOf } from '../figures/period';
import type { Presentation } from '../figures/presentation';
import { textWidth } from './text-width';

export interface PeriodTick {
  x: number;
  /** The centre of the label: `x`, unless the label would then cross the chart's edge. */
  labelX: number;
  label: string;
}

/** The start of each year, or every row where fewer than two years start. */
function candidatesOf({ rows, selection }: Presentation): { index: number; label: string }[] {
  const everyRow = rows.map(({ label }, index) => ({ index, label }));
  if (selection.view === 'years') return everyRow;
  const years = rows.flatMap(({ key }, index) =>
    partOf(key) === 1 ? { index, label: String(yearOf(key)) } : [],
  );
  return years.length < 2 ? everyRow : years;
}

/** As many evenly spaced labels as fit. They include the latest year, or January in an overlay. */
export function periodTicks(
  presentation: Presentation,
  xOf: (index: number) => number,
  { width, fontSize }: { width: number; fontSize: number },
): PeriodTick[] {
  const halfOf = (label: string): number => textWidth(label, fontSize) / 2;
  const candidates = candidatesOf(presentation).map(({ index, label }) => {
    const [x, half] = [xOf(index), halfOf(label)];
    return { x, label, labelX: Math.min(Math.max(x, half), width - half) };
  });
  const isClear = ([left, right]: [PeriodTick, PeriodTick]): boolean =>
    right.labelX - left.labelX >= halfOf(left.label) + halfOf(right.label) + fontSize * 0.75;

  const anchor = presentation.selection.view === 'years' ? 0 : candidates.length - 1;
  for (let stride = 1; ; stride++) {
    const ticks = candidates.filter((_, index) => (index - anchor) % stride === 0);
    if (pairs(ticks).every(isClear)) return ticks;
  }
}
