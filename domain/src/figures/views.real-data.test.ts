import { describe, expect, it } from 'vitest';
import { readRealSeries } from '../../../dev/testing/real-series';
import { sourceOf } from '../../testing/figures';
import { presentIndicator } from './present-indicator';
import { summarise } from './summary';

// The expected figures are worked out from the files' text in whole numbers, with none of our rules.
const PLACES = 24;
const SCALE = 10n ** BigInt(PLACES);
const abs = (number) => (number < 0n ? -number : number);

function scaled(text) {
  if (!text) return null;
  const [whole, fraction = ''] = text.split('.');
  return BigInt(whole + fraction.padEnd(PLACES, '0'));
}

function ratio(part, whole) {
  const tenths = (abs(part) * 2000n + abs(whole)) / (2n * abs(whole));
  return Number(part < 0n ? -tenths : tenths) / 10;
}

function unscaled(number) {
  if (number === null) return null;
  return Number(
    `${number < 0n ? '-' : ''}${abs(number) / SCALE}.${String(abs(number) % SCALE).padStart(PLACES, '0')}`,
  );
}

const lastYear = (period) => period.slice(0, 4) - 1 + period.slice(4);

function previous(period) {
  if (period.length === 4) return lastYear(period);
  if (period.endsWith('-01')) return lastYear(period).replace('-01', '-12');
  if (period.endsWith('Q1')) return lastYear(period).replace('Q1', 'Q4');
  return period.replace(/\d+$/, (part) => String(part - 1).padStart(part.length, '0'));
}

const MONTH = new Intl.DateTimeFormat('en-GB', { month: 'long', year: 'numeric', timeZone: 'UTC' });

function spelled(period) {
  if (period.length === 4) return period;
  if (period[5] !== 'Q') return MONTH.format(new Date(period));
  return `the ${['1st', '2nd', '3rd', '4th'][period[6] - 1]} quarter of ${period.slice(0, 4)}`;
}

const ALL = readRealSeries().map(({ code, unit_pt, unit_en, decimals, observations }) => {
  const facts = { unit: unit_pt, unitEn: unit_en, decimals: Number(decimals) };
  const values = new Map(observations.map(({ period, value }) => [period, scaled(value)]));
  const series = {
    observations: observations.map(({ period, value, status }) => ({
      period,
      value: value ? Number(value) : null,
      status,
    })),
    revisions: [],
  };
  const source = { indicator: sourceOf(observations[0].period, [], facts).indicator, series };
  return {
    code,
    source,
    periods: [...values.keys()],
    at: (period) => values.get(period) ?? null,
    show: (view, base = null) =>
      presentIndicator(source, { range: 'all', view, base, chart: 'line' }, 'en'),
  };
});

const figures = ({ rows }) => rows.map(({ cells }) => cells.map(({ value }) => value));

it('covers every real series', () => expect(ALL).toHaveLength(323));

describe.each(ALL)('$code', ({ periods, at, show }) => {
  it.each([
    ['values', previous],
    ['year-change', lastYear],
  ])('has the right %s', (view, reference) => {
    const table = show(view);
    expect(table.rows.map(({ key }) => key)).toEqual(expect.arrayContaining(periods));
    expect(figures(table)).toEqual(
      table.rows.map(({ key }) => {
        const [now, then] = [at(key), at(reference(key))];
        if (now === null || then === null) return [unscaled(now), null, null];
        return [unscaled(now), unscaled(now - then), then === 0n ? null : ratio(now - then, then)];
      }),
    );
  });

  it('has the right index from its first and last value above zero', () => {
    const bases = periods.filter((period) => at(period) > 0n);
    expect(show('index').selection.base).toBe(bases[0] ?? null);
    for (const base of [...bases.slice(0, 1), ...bases.slice(-1)]) {
      const table = show('index', base);
      expect(figures(table)).toEqual(
        table.rows.map(({ key }) => [
          unscaled(at(key)),
          at(key) === null ? null : ratio(at(key), at(base)),
        ]),
      );
    }
  });
});

it.each(ALL.filter(({ periods }) => periods[0].length > 4))(
  'overlays the years of $code',
  ({ periods, at, show }) => {
    const years = [...new Set(periods.map((period) => period.slice(0, 4)))].slice(-4).reverse();
    const parts = [...new Set(periods.map((period) => period.slice(5)))].sort();
    expect(figures(show('years'))).toEqual(
      parts.map((part) => years.map((year) => unscaled(at(`${year}-${part}`)))),
    );
  },
);

describe('every "highest" and "lowest"', () => {
  const claims = ALL.flatMap((series) => {
    const found = summarise(series.source, 'en').match(
      /the (highest|lowest) (since|in the series, which begins in) (.+)\.$/,
    );
    return found
      ? {
          ...series,
          sign: found[1] === 'highest' ? 1n : -1n,
          isRecord: found[2] !== 'since',
          named: found[3],
        }
      : [];
  });

  it('is claimed for a fair share of the series', () => expect(claims.length).toBeGreaterThan(100));

  it.each(claims)('is true of $code', ({ periods, at, sign, isRecord, named }) => {
    const latest = periods.findLast((period) => at(period) !== null);
    let oldestBeaten = latest;
    const isBeaten = (period) => at(period) !== null && sign * at(period) < sign * at(latest);
    while (isBeaten(previous(oldestBeaten))) oldestBeaten = previous(oldestBeaten);

    expect(oldestBeaten).not.toBe(latest);
    expect(oldestBeaten === periods[0]).toBe(isRecord);
    const expected = isRecord ? oldestBeaten : previous(oldestBeaten);
    expect(at(expected)).not.toBeNull();
    expect(named).toBe(spelled(expected));
  });
});
