import { isThemeIcon } from '@miradouro/domain/design/theme-icons';
import { shiftPeriod } from '@miradouro/domain/figures/period';
import { describe, expect, it } from 'vitest';
import { SAMPLE_CASES as CASES } from './cases';
import { sampleContent } from './content';

const DAYS = [
  '2026-12-31T23:59:59Z',
  '2027-01-01T00:00:00Z',
  '2027-01-28T10:59:59Z',
  '2027-03-31T23:30:00Z',
  '2028-02-29T12:00:00Z',
  '2032-08-31T12:00:00Z',
];
const inLisbon = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Lisbon',
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
});
const distinct = (items, field) => new Set(items.map((item) => item[field])).size;

describe.each(DAYS)('the sample at %s', (day) => {
  const today = new Date(day);
  const { themes, subthemes, indicators, observations, publications, releases } =
    sampleContent(today);
  const byCode = new Map(indicators.map((item) => [item.id, { ...item, rows: [] }]));
  for (const row of observations) byCode.get(row.indicatorId).rows.push(row);
  const rows = (code) => byCode.get(code).rows;
  const values = (code) => rows(code).map(({ value }) => (value === null ? null : Number(value)));
  const at = (code, year) => rows(code).find(({ period }) => period === String(year));
  const ahead = releases.filter(({ scheduledAt }) => new Date(scheduledAt) > today);

  it('has a whole catalog', () => {
    expect(themes.filter(({ icon }) => isThemeIcon(icon))).toHaveLength(23);
    expect(distinct(indicators, 'themeId')).toBe(23);
    expect(new Set(indicators.map((item) => `${item.themeId}:${item.subthemeCode}`))).toEqual(
      new Set(subthemes.map(({ themeId, code }) => `${themeId}:${code}`)),
    );
    for (const field of ['id', 'namePt', 'nameEn', 'definitionPt', 'definitionEn']) {
      expect(distinct(indicators, field), field).toBe(326);
    }
    expect(distinct(indicators, 'periodicity')).toBe(3);
    expect(indicators.filter(({ source }) => !source.includes('Sample data'))).toEqual([]);
    expect(observations.length).toBeLessThan(25_000);
  });

  it('keeps figures within their bounds', () => {
    const signed = /balance|growth|inflation|^net-|natural-change/;
    const outside = indicators.filter(({ id, unit }) =>
      values(id).some(
        (value) => !(value >= (signed.test(id) ? -1e6 : 0) && value <= (unit === '%' ? 100 : 1e10)),
      ),
    );
    expect(outside.map(({ id }) => id)).toEqual([]);
  });

  it.each([
    ['population', ['population-men', 'population-women']],
    ['population', ['population-under-15', 'population-15-64', 'population-65-plus']],
    ['overnight-stays', ['stays-hotels', 'stays-rural', 'stays-local-lodging']],
    ['labour-force', ['employed', 'unemployed']],
    ['electricity', ['hydro-power', 'wind-power', 'solar-power', 'thermal-power']],
  ])('makes %s the sum of %j', (total, parts) => {
    const columns = parts.map(values);
    const sums = values(total).map((_, index) =>
      Number(columns.reduce((sum, column) => sum + column[index], 0).toFixed(3)),
    );
    expect(sums).toEqual(values(total));
  });

  it('has long monthly series', () => {
    const fiveYears = rows(CASES.longMonthly)
      .filter(({ value }) => value !== null)
      .slice(-60);
    expect(fiveYears[59]).toMatchObject({
      period: shiftPeriod(fiveYears[0].period, 59),
      status: 'provisional',
    });
    expect(byCode.get(CASES.longMonthly).periodicity).toBe('monthly');
    expect(rows(CASES.longestMonthly)).toHaveLength(600);
  });

  it('has each kind of missing value', () => {
    const hasValue = (code, years) => years.map((year) => at(code, year).value !== null);
    expect(hasValue(CASES.nullGaps, [2019, 2020, 2021, 2022])).toEqual([true, false, false, true]);
    expect(hasValue(CASES.isolatedPoint, [2020, 2021, 2022])).toEqual([false, true, false]);
    expect(hasValue(CASES.absentPeriod, [2019, 2021])).toEqual([true, true]);
    expect(at(CASES.absentPeriod, 2020)).toBeUndefined();
    expect(new Set(values(CASES.allNull))).toEqual(new Set([null]));
    const confidential = { value: null, status: 'confidential' };
    expect(at(CASES.confidentialInside, 2022)).toMatchObject(confidential);
    expect(values(CASES.confidentialInside).at(-1)).toBeGreaterThan(0);
    expect(rows(CASES.confidentialLatest).at(-1)).toMatchObject(confidential);
  });

  it('has each awkward figure', () => {
    expect(Number(at(CASES.headline, 2025).value)).toBeCloseTo(254_000, -3);
    expect(at(CASES.zeroIn2021, 2021).value).toBe('0');
    expect(Number(at(CASES.zeroIn2021, 2022).value)).toBeGreaterThan(0);
    expect(
      rows(CASES.estimates)
        .slice(-3)
        .map(({ status }) => status),
    ).toEqual(['final', 'estimate', 'estimate']);
    expect(Math.max(...values(CASES.negative))).toBeLessThan(0);
    expect(values(CASES.crossesZero).map(Math.sign)).toEqual(expect.arrayContaining([-1, 1]));
    expect(new Set(values(CASES.flat))).toEqual(new Set([828.4]));
    expect(values(CASES.singlePoint)).toEqual([612.4]);
    expect(rows(CASES.veryLarge).at(-1).value).toMatch(/^\d{10}\.\d\d$/);
    expect(byCode.get(CASES.percent)).toMatchObject({ unit: '%', periodicity: 'quarterly' });
    expect(at(CASES.seriesBreak, 2021).break).toBe(true);
  });

  it('has awkward texts', () => {
    const untranslated = indicators.filter(
      (item) => !(item.nameEn && item.definitionEn && item.unitEn),
    );
    expect(untranslated.map(({ id }) => id)).toEqual([CASES.missingEnglish]);
    expect(byCode.get(CASES.longName).nameEn.length).toBeGreaterThan(150);
  });

  it('has a year of releases at 11:00 on working days, with Tourism in every month', () => {
    const times = releases.map(({ scheduledAt }) => inLisbon.format(new Date(scheduledAt)));
    expect(times.filter((time) => !/^(Mon|Tue|Wed|Thu|Fri),? 11:00$/.test(time))).toEqual([]);
    const tourism = ahead
      .filter(({ themeId }) => themeId === 'tourism')
      .map(({ scheduledAt }) => scheduledAt.slice(0, 7));
    for (let months = 1; months < 12; months++) {
      const month = new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + months));
      expect(tourism).toContain(month.toISOString().slice(0, 7));
    }
    expect(new Set(tourism).size).toBeGreaterThanOrEqual(12);
    expect(ahead.filter(({ state }) => state === 'postponed')).toHaveLength(1);
    expect(releases.filter(({ state }) => state !== 'published')).toEqual(ahead);
    expect(releases.length).toBeGreaterThan(ahead.length);
    expect(releases.filter(({ indicatorIds }) => indicatorIds.length === 0)).toEqual([]);
  });

  it("brings each series' next period with its next release", () => {
    const unscheduled = [];
    for (const { id } of indicators) {
      const next = ahead.find(({ indicatorIds }) => indicatorIds.includes(id));
      if (next)
        expect(next.id).toMatch(new RegExp(`[a-z]-${shiftPeriod(rows(id).at(-1).period, 1)}$`));
      else unscheduled.push(id);
    }
    expect(unscheduled).toEqual([CASES.singlePoint, CASES.allNull, CASES.noReleaseAhead]);
  });

  it('has recent publications and one in the future', () => {
    expect(publications.length).toBeGreaterThan(10);
    expect(publications.filter(({ publishedAt }) => new Date(publishedAt) > today)).toHaveLength(1);
  });
});

it("never changes a period's value as days pass", () => {
  const figuresAt = (day) =>
    new Map(
      sampleContent(new Date(day)).observations.map((row) => [
        `${row.indicatorId} ${row.period}`,
        row.value,
      ]),
    );
  const later = figuresAt('2028-02-29');
  const shared = [...figuresAt('2027-01-01')].filter(([key]) => later.has(key));
  expect(shared.length).toBeGreaterThan(17_000);
  expect(shared.filter(([key, value]) => later.get(key) !== value)).toEqual([]);
});

it('makes ten copies with their own codes, names and figures', () => {
  const { indicators, observations } = sampleContent(new Date(DAYS[0]), 10);
  expect(distinct(indicators, 'id')).toBe(3260);
  expect(distinct(indicators, 'namePt')).toBe(3260);
  expect(observations.filter(({ value }) => !Number.isFinite(Number(value)))).toEqual([]);
  const stays = observations.filter(
    ({ indicatorId, period }) => indicatorId.startsWith(CASES.longMonthly) && period === '2025-08',
  );
  expect(distinct(stays, 'value')).toBe(10);
});
