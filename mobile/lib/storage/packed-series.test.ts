import { shiftPeriod } from '@miradouro/domain/figures/period';
import { STATUSES } from '@miradouro/domain/figures/status';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { packedSeriesSchema, packSeries, unpackSeries } from './packed-series';

const throughJson = (value) => JSON.parse(JSON.stringify(value));

const observation = fc.record(
  {
    value: fc.option(fc.double({ noNaN: true, noDefaultInfinity: true })),
    status: fc.constantFrom(...STATUSES),
    break: fc.constant(true),
  },
  { requiredKeys: ['value', 'status'] },
);

it('gives back every value, status, break and absent period', () => {
  const firstPeriod = fc.constantFrom('1990', '1990-Q3', '1990-11');
  fc.assert(
    fc.property(firstPeriod, fc.array(fc.option(observation), { size: 'medium' }), (from, rows) => {
      const series = throughJson({
        indicatorId: 'births',
        lastUpdated: '2026-01-05T11:00:00.000Z',
        revisions: [],
        observations: rows.flatMap((row, index) =>
          row ? { ...row, period: shiftPeriod(from, index) } : [],
        ),
      });
      const stored = packedSeriesSchema.parse(throughJson(packSeries(series)));
      expect(unpackSeries(stored)).toStrictEqual(series);
    }),
  );
});
