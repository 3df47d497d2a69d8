'use client';

import { formatNumber } from '@miradouro/domain/figures/format';
import type { ReactNode } from 'react';
import { CartesianGrid, Legend, Line, LineChart, Tooltip, XAxis, YAxis } from 'recharts';
import {
  AXIS_LOOK,
  GRID_LOOK,
  LINE_LOOK,
  TOOLTIP_LOOK,
} from '../../../../components/ui/chart-look';
import { useViewer } from '../../../../components/viewer';
import type { DailyUsage } from '../../../../lib/desk/usage';
import { usageWords } from './words';

export function UsageChart({ days }: { days: DailyUsage[] }): ReactNode {
  const { language } = useViewer();
  const words = usageWords[language];
  const count = (value: unknown): string => formatNumber(Number(value), 0, language);
  return (
    <LineChart
      responsive
      width="100%"
      height={280}
      data={days}
      aria-label={words.byDay}
      className="text-xs"
    >
      <CartesianGrid {...GRID_LOOK} />
      <XAxis {...AXIS_LOOK} dataKey="day" height={44} minTickGap={32} />
      <YAxis {...AXIS_LOOK} width="auto" allowDecimals={false} tickFormatter={count} />
      <Tooltip {...TOOLTIP_LOOK} formatter={count} />
      <Legend iconType="plainline" itemSorter={null} />
      <Line {...LINE_LOOK} dataKey="open" name={words.totals.open} stroke="var(--series1)" />
      <Line
        {...LINE_LOOK}
        dataKey="export"
        name={words.totals.export}
        stroke="var(--series2)"
        strokeDasharray="6 3"
      />
    </LineChart>
  );
}
