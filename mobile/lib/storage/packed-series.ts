import { periodSchema } from '@miradouro/domain/api/fields';
import { seriesSchema, type Observation, type Series } from '@miradouro/domain/api/observations';
import { periodOrdinal, shiftPeriod } from '@miradouro/domain/figures/period';
import { STATUSES } from '@miradouro/domain/figures/status';
import { z } from 'zod';

/** Consecutive periods. */
const runSchema = z.object({
  from: periodSchema,
  values: z.array(z.number().nullable()),
  /** The initial of each status, as a capital at a break. Trailing `f`s are left out. */
  marks: z.string().regex(/^[fpec]*$/i),
});
type Run = z.infer<typeof runSchema>;

export const packedSeriesSchema = seriesSchema
  .omit({ observations: true })
  .extend({ runs: z.array(runSchema) });
export type PackedSeries = z.infer<typeof packedSeriesSchema>;

export function packSeries({ observations, ...rest }: Series): PackedSeries {
  const runs: Run[] = [];
  for (const { period, value, status, break: isBreak } of observations) {
    let run = runs.at(-1);
    if (!run || periodOrdinal(run.from) + run.values.length !== periodOrdinal(period)) {
      run = { from: period, values: [], marks: '' };
      runs.push(run);
    }
    const mark = isBreak ? status.charAt(0).toUpperCase() : status.charAt(0);
    if (mark !== 'f') run.marks = run.marks.padEnd(run.values.length, 'f') + mark;
    run.values.push(value);
  }
  return { ...rest, runs };
}

function unpackRun({ from, values, marks }: Run): Observation[] {
  return values.map((value, index) => {
    const mark = marks.charAt(index);
    const initial = mark.toLowerCase();
    return {
      period: shiftPeriod(from, index),
      value,
      status: STATUSES.find((status) => status[0] === initial) ?? 'final',
      ...(mark !== initial && { break: true }),
    };
  });
}

export function unpackSeries({ runs, ...rest }: PackedSeries): Series {
  return { ...rest, observations: runs.flatMap(unpackRun) };
}
