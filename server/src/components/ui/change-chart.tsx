'use client';

import type { Observation } from '@miradouro/domain/api/observations';
import { valueTicks } from '@miradouro/domain/chart/value-axis';
import { formatPeriod } from '@miradouro/domain/figures/period';
import { fillGaps } from '@miradouro/domain/figures/series';
import { defineWords } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import {
  CartesianGrid,
  Legend,
  Line,
  LineChart,
  Tooltip,
  XAxis,
  YAxis,
  type DotItemDotProps,
} from 'recharts';
import { formatUnrounded } from '../../lib/desk/unrounded';
import { useViewer } from '../viewer';
import { AXIS_LOOK, GRID_LOOK, LINE_LOOK, TOOLTIP_LOOK } from './chart-look';

const lineWords = defineWords({
  en: { before: 'Published', after: 'After publishing' },
  pt: { before: 'Publicado', after: 'Depois de publicar' },
});

// The published line lies on top, so that only what differs from it shows in colour.
const LINES = [
  { key: 'after', stroke: 'var(--series1)', strokeDasharray: '5 3' },
  { key: 'before', stroke: 'var(--series2)', strokeDasharray: undefined },
] as const;

interface ChangeChartProps {
  label: string;
  before: Observation[];
  /** It has every period of `before`. */
  after: Observation[];
  decimals: number;
}

/** A series as it is published and as it will be. */
export function ChangeChart({ label, before, after, decimals }: ChangeChartProps): ReactNode {
  const { language } = useViewer();
  const published = new Map(before.map(({ period, value }) => [period, value]));
  const points = fillGaps(after).map(({ period, value }) => ({
    period: formatPeriod(period, language).replaceAll(' ', '\u00a0'),
    before: published.get(period) ?? null,
    after: value,
  }));
  const ticks = valueTicks(
    [...before, ...after].flatMap(({ value }) => value ?? []),
    { fromZero: false, decimals, maxIntervals: 4, language },
  );
  const tickValues = ticks.map(({ value }) => value);

  function drawDot(key: 'before' | 'after', { index, cx, cy, stroke }: DotItemDotProps): ReactNode {
    const valueAt = (step: number): number | null => points[index + step]?.[key] ?? null;
    const isAlone = valueAt(-1) === null && valueAt(1) === null;
    const differs = before.length > 0 && points[index]?.before !== points[index]?.after;
    if (valueAt(0) === null || !(isAlone || differs)) return null;
    return <circle key={index} cx={cx} cy={cy} r={3.5} fill={stroke} />;
  }

  return (
    <LineChart
      responsive
      style={{ width: '100%', height: '15rem' }}
      data={points}
      // Room for the last label to stand under its own point.
      margin={{ top: 10, right: 36 }}
      aria-label={label}
      className="text-xs"
    >
      <CartesianGrid {...GRID_LOOK} />
      <XAxis {...AXIS_LOOK} dataKey="period" minTickGap={20} />
      <YAxis
        {...AXIS_LOOK}
        width="auto"
        ticks={tickValues}
        domain={[Math.min(...tickValues), Math.max(...tickValues)]}
        tickFormatter={(value) => ticks.find((tick) => tick.value === value)?.label ?? ''}
      />
      <Tooltip
        {...TOOLTIP_LOOK}
        formatter={(value) => formatUnrounded(Number(value), decimals, language)}
      />
      <Legend iconType="plainline" itemSorter={({ dataKey }) => (dataKey === 'before' ? 0 : 1)} />
      {LINES.filter(({ key }) => key === 'after' || before.length > 0).map(({ key, ...look }) => (
        <Line
          key={key}
          {...LINE_LOOK}
          {...look}
          dataKey={key}
          name={lineWords[language][key]}
          dot={(dot) => drawDot(key, dot)}
        />
      ))}
    </LineChart>
  );
}
