import { afterEach, expect, test, vi } from 'vitest';
import { formatDate, formatTime, formatWeekday, spellDate } from './dates';

afterEach(() => vi.unstubAllEnvs());

test('writes a day in each language', () => {
  expect(formatDate('2027-01-07', 'pt')).toBe('7 jan. 2027');
  expect(spellDate('2027-03-07', 'pt')).toBe('7 de março de 2027');
  expect(formatWeekday('2027-01-07', 'en')).toBe('Thu');
});

test('an instant moves with the time zone, and a day does not', () => {
  vi.stubEnv('TZ', 'Atlantic/Azores');
  expect(formatDate('2027-01-07', 'en')).toBe('7 Jan 2027');
  expect(formatDate('2027-01-07T00:30:00Z', 'en')).toBe('6 Jan 2027');
  expect(formatTime('2027-01-07T00:30:00Z')).toBe('23:30');
});
