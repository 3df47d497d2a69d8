import type { ChartGeometry } from '@miradouro/domain/chart/geometry';
import { BREAK_DASH, LINE_WIDTH, type Shape } from '@miradouro/domain/chart/shapes';
import { memo, type ReactNode } from 'react';
import { FONTS } from '../../lib/theme/fonts';
import { usePalette } from '../../lib/theme/palette';
import { Circle, Line, Path, Text } from './victory';

export function Shapes({ shapes }: { shapes: Shape[] }): ReactNode {
  const { series } = usePalette();
  return shapes.map((shape) => (
    <Path
      key={shape.role + shape.series}
      d={shape.path}
      opacity={shape.opacity}
      fill={shape.filled ? series[shape.series] : 'none'}
      stroke={shape.filled ? 'none' : series[shape.series]}
      strokeWidth={LINE_WIDTH}
      strokeDasharray={shape.dash}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}

/** Axes, breaks, and lines or bars. It is not drawn again while a finger moves over it. */
export const Drawing = memo(function Drawing({ geometry }: { geometry: ChartGeometry }): ReactNode {
  const { muted, hairline } = usePalette();
  const { plot, fontSize, valueTicks, periodTicks, breaks, shapes } = geometry;
  const lettering = { fill: muted, fontFamily: FONTS.regular, fontSize };
  return (
    <>
      {valueTicks.map(({ value, y }, index) => (
        <Line
          key={index}
          x1={plot.left}
          x2={plot.right}
          y1={y}
          y2={y}
          stroke={value === 0 && index > 0 ? muted : hairline}
        />
      ))}
      {valueTicks.map(({ label, labelX, labelY }, index) => (
        <Text key={index} {...lettering} x={labelX} y={labelY} textAnchor="end">
          {label}
        </Text>
      ))}
      {periodTicks.map(({ label, labelX, labelY }, index) => (
        <Text key={index} {...lettering} x={labelX} y={labelY} textAnchor="middle">
          {label}
        </Text>
      ))}
      {breaks.map((x) => (
        <Line
          key={x}
          x1={x}
          x2={x}
          y1={plot.top}
          y2={plot.bottom}
          stroke={muted}
          strokeDasharray={BREAK_DASH}
        />
      ))}
      <Shapes shapes={shapes} />
    </>
  );
});

/** A rule down from the tooltip, with a ring on each line's point. */
export function Cursor({ geometry, row }: { geometry: ChartGeometry; row: number }): ReactNode {
  const { muted, card, series } = usePalette();
  const spots = geometry.spots.flatMap((line) => line[row] ?? []);
  const x = spots[0]?.x;
  return (
    <>
      <Line x1={x} x2={x} y1={0} y2={geometry.plot.bottom} stroke={muted} strokeDasharray="1 3" />
      {spots.map(
        ({ y }, line) =>
          y !== null && (
            <Circle
              key={line}
              cx={x}
              cy={y}
              r={4.5}
              fill={card}
              stroke={series[line]}
              strokeWidth={LINE_WIDTH}
            />
          ),
      )}
    </>
  );
}
