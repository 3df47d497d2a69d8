import { periodOrdinal, shiftPeriod } from '@miradouro/domain/figures/period';
import type { ObservationInput } from '@miradouro/server/lib/publishing/content';
import { SAMPLE_CASES } from './cases';
import type { Definition } from './definitions';
import type { Place } from './region';
import type { Values } from './values';

type Edit = (series: ObservationInput[]) => ObservationInput[];

const CONFIDENTIAL = { value: null, status: 'confidential' } as const;

function change(periods: string[], fields: Partial<ObservationInput>): Edit {
  return (series) =>
    series.map((row) => (periods.includes(row.period) ? { ...row, ...fields } : row));
}

const EDGE_CASES: Record<string, Edit> = {
  [SAMPLE_CASES.zeroIn2021]: change(['2021'], { value: '0' }),
  [SAMPLE_CASES.nullGaps]: change(['2020', '2021'], { value: null }),
  [SAMPLE_CASES.isolatedPoint]: change(['2020', '2022'], { value: null }),
  [SAMPLE_CASES.confidentialInside]: change(['2022'], CONFIDENTIAL),
  [SAMPLE_CASES.seriesBreak]: change(['2021'], { break: true }),
  [SAMPLE_CASES.absentPeriod]: (series) => series.filter(({ period }) => period !== '2020'),
  [SAMPLE_CASES.singlePoint]: (series) => series.filter(({ period }) => period === '2023'),
  [SAMPLE_CASES.allNull]: (series) => series.map((row) => ({ ...row, value: null })),
  [SAMPLE_CASES.confidentialLatest]: (series) =>
    series.map((row) => (row.period >= '2024' ? { ...row, ...CONFIDENTIAL } : row)),
  [SAMPLE_CASES.estimates]: (series) =>
    series.map((row, index) => (index < series.length - 2 ? row : { ...row, status: 'estimate' })),
};

export function observationsOf(
  { id, survey, unit }: Definition,
  { place, values, latest }: { place: Place; values: Values; latest: string },
): ObservationInput[] {
  const length =
    id === SAMPLE_CASES.longestMonthly
      ? 600
      : periodOrdinal(latest) - periodOrdinal(survey.first) + 1;
  const series = Array.from({ length }, (_, index): ObservationInput => {
    const period = shiftPeriod(latest, index + 1 - length);
    return {
      indicatorId: id + place.codeSuffix,
      period,
      value: values(id, period).toFixed(unit.decimals),
      status: period === latest ? survey.latestStatus : 'final',
    };
  });
  return EDGE_CASES[id]?.(series) ?? series;
}
