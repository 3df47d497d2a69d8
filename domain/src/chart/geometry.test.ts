import { pairs } from 'd3-array';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyLanguage, anySelection, anySource, sourceOf } from '../../testing/figures';
import { presentIndicator } from '../figures/present-indicator';
import { DEFAULT_SELECTION } from '../figures/selection';
import { layoutChart, rowAt } from './geometry';
import { lineShapes } from './shapes';
import { textWidth } from './text-width';

const PHONE = { width: 326, height: 190, fontSize: 11 };

function chartOf(entries, chosen = {}, start = '2000', language = 'en') {
  const selection = { ...DEFAULT_SELECTION, range: 'all', ...chosen };
  return layoutChart(presentIndicator(sourceOf(start, entries), selection, language), PHONE);
}
const labels = (ticks) => ticks.map(({ label }) => label.replaceAll('\u00a0', ' '));
const shape = ({ shapes }, role) => shapes.find((each) => each.role === role);
const pieces = (chart, role) => shape(chart, role)?.path.match(/M/g).length ?? 0;

const anyChart = fc
  .tuple(
    anySource,
    anySelection,
    anyLanguage,
    fc.integer({ min: 256, max: 900 }),
    fc.integer({ min: 9, max: 36 }),
  )
  .map(([source, selection, language, width, fontSize]) =>
    layoutChart(presentIndicator(source, selection, language), {
      width,
      height: 150 + 4 * fontSize,
      fontSize,
    }),
  );
const forAnyChart = (check) => fc.assert(fc.property(anyChart, check), { numRuns: 400 });

describe('any chart', () => {
  it('keeps every point inside a plot that has room to be read', () => {
    forAnyChart(({ spots, plot, width }) => {
      expect(plot.right - plot.left).toBeGreaterThan(width * 0.4);
      const outside = spots
        .flat()
        .filter(
          ({ x, y }) =>
            y !== null &&
            !(x >= plot.left && x <= plot.right && y >= plot.top - 0.01 && y <= plot.bottom + 0.01),
        );
      expect(outside).toEqual([]);
    });
  });

  it('has value labels that never overlap, clip or repeat', () => {
    forAnyChart(({ valueTicks, fontSize }) => {
      expect(new Set(labels(valueTicks)).size).toBe(valueTicks.length);
      for (const { label, labelX, labelY } of valueTicks) {
        expect(labelX).toBeGreaterThanOrEqual(textWidth(label, fontSize));
        expect(labelY).toBeGreaterThanOrEqual(fontSize);
      }
      for (const [lower, upper] of pairs(valueTicks))
        expect(lower.y - upper.y).toBeGreaterThan(fontSize * 1.3);
    });
  });

  it('has period labels that never overlap, clip or repeat', () => {
    forAnyChart(({ periodTicks, fontSize, width, spots }) => {
      expect(periodTicks.length > 0).toBe(spots.flat().length > 0);
      expect(new Set(labels(periodTicks)).size).toBe(periodTicks.length);
      const edges = periodTicks.flatMap(({ label, labelX }) =>
        [-0.5, 0.5].map((side) => labelX + side * textWidth(label, fontSize)),
      );
      for (const [left, right] of pairs([0, ...edges, width]))
        expect(right).toBeGreaterThanOrEqual(left);
    });
  });

  it('finds the row under a finger', () => {
    forAnyChart((chart) => {
      const line = chart.spots[0] ?? [];
      expect(line.map(({ x }) => rowAt(chart, x))).toEqual([...line.keys()]);
      expect(rowAt(chart, -50)).toBe(0);
    });
  });
});

describe('the value axis', () => {
  it.each([
    [[430_000, 1_345_200], 'en', ['0', '500K', '1M', '1.5M']],
    [[430_000, 1_345_200], 'pt', ['0', '500 mil', '1 M', '1,5 M']],
    [[254_301, 254_304], 'en', ['254,301', '254,302', '254,303', '254,304']],
    [[799, 799], 'en', ['0', '200', '400', '600', '800']],
    [[0, 0], 'en', ['0', '1']],
    [[-15, 16], 'en', ['−20', '−10', '0', '10', '20']],
    [[null, 'c'], 'en', []],
  ])('of %j in %s is %j', (entries, language, expected) => {
    expect(labels(chartOf(entries, {}, '2000', language).valueTicks)).toEqual(expected);
  });
});

describe('lines', () => {
  const steady = Array(12).fill(5);

  it('stop at gaps, and leave a dot for a point between two', () => {
    const chart = chartOf([...steady, null, 4, 'c', 3, 4, 'absent', 2]);
    expect([pieces(chart, 'line'), pieces(chart, 'dots')]).toEqual([2, 2]);
  });

  it('stop at a break, which is marked between its two periods', () => {
    const chart = chartOf([...steady, { value: 9, break: true }, 9]);
    expect(pieces(chart, 'line')).toBe(2);
    expect(chart.breaks).toEqual([
      expect.closeTo((chart.spots[0][11].x + chart.spots[0][12].x) / 2),
    ]);
  });

  it('are dashed where they are provisional', () => {
    const chart = chartOf([...steady, { value: 9, status: 'provisional' }]);
    expect(shape(chart, 'line').dash).toBeUndefined();
    expect(shape(chart, 'tentative-line')).toMatchObject({
      dash: expect.any(String),
      path: expect.stringMatching(/^M[^L]+L[^L]+$/),
    });
  });

  it('each have a dash of their own', () => {
    const { shapes } = chartOf(Array(48).fill(1), { view: 'years' }, '2020-01');
    expect(new Set(shapes.map(({ dash }) => dash)).size).toBe(4);
  });

  it('differ by more than colour, even as lone dots', () => {
    const lone = [{ x: 10, y: 10, isTentative: false, isBreak: false }];
    const dots = [0, 1, 2, 3].map(
      (series) => lineShapes(lone, series, false).find(({ role }) => role === 'dots').path,
    );
    expect(new Set(dots).size).toBe(4);
  });

  it('are a dot for a single value, and nothing for none', () => {
    expect(chartOf([3]).shapes.map(({ role }) => role)).toEqual(['dots']);
    expect(chartOf([null, 'c']).shapes).toEqual([]);
  });
});

describe('bars', () => {
  it('start at zero, one for each value, in at most two paths', () => {
    fc.assert(
      fc.property(anySource, (source) => {
        const selection = { ...DEFAULT_SELECTION, range: 'all', chart: 'bar' };
        const { shapes, valueTicks } = layoutChart(
          presentIndicator(source, selection, 'en'),
          PHONE,
        );
        const starts = shapes.flatMap(({ path }) =>
          [...path.matchAll(/M\S+ ([\d.]+)V/g)].map(([, y]) => Number(y)),
        );
        const zero = valueTicks.find(({ value }) => value === 0);
        expect(shapes.length).toBeLessThanOrEqual(2);
        expect(starts).toEqual(
          source.series.observations
            .filter(({ value }) => value !== null)
            .map(() => expect.closeTo(zero.y, 1)),
        );
      }),
    );
  });
});
