import { expect, test } from 'vitest';
import { sparklinePath } from './sparkline-path';

test.each([
  ['lifts the pen at a gap', [0, 10, null, 5], 'M2.0,12.0h0L12.0,2.0M32.0,7.0h0'],
  ['centres a flat series', [3, 3], 'M2.0,7.0h0L32.0,7.0'],
  ['centres a single point', [3], 'M17.0,7.0h0'],
  ['draws nothing without values', [null, null], ''],
])('%s', (_, values, path) => {
  expect(sparklinePath(values, { width: 34, height: 14 })).toBe(path);
});
