// Props that give the parts of a recharts chart the desk's look.

export const GRID_LOOK = { vertical: false, stroke: 'var(--hairline)' };

export const AXIS_LOOK = {
  axisLine: false,
  tickLine: false,
  tickMargin: 8,
  tick: { fill: 'var(--muted)' },
};

export const LINE_LOOK = { dot: false, strokeWidth: 2, isAnimationActive: false };

export const TOOLTIP_LOOK = {
  isAnimationActive: false,
  separator: ': ',
  cursor: { stroke: 'var(--muted)', strokeDasharray: '2 3' },
  contentStyle: { background: 'var(--raised)', border: 'none', borderRadius: 'var(--cardRadius)' },
};
