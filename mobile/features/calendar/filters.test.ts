import { afterEach, expect, test, vi } from 'vitest';
import { FIXTURE_THEMES } from '../../../dev/stand-in-api/fixtures';
import { createReleaseFilter, NO_FILTERS } from './filters';
import { formatSchedule, upcomingReleases } from './schedule';

afterEach(() => vi.unstubAllEnvs());

const release = (id, themeId, scheduledAt, titlePt, titleEn = '') => ({
  id,
  themeId,
  scheduledAt,
  titlePt,
  titleEn,
  state: 'scheduled',
  previousScheduledAt: null,
  indicatorIds: [],
});
const RELEASES = [
  release('deaths', 'population', '2027-01-12T11:00:00Z', 'Óbitos', 'Deaths'),
  release('cruises', 'tourism', '2027-01-22T11:00:00Z', 'Cruzeiros', 'Cruises'),
  release('guests', 'tourism', '2027-02-01T02:00:00Z', 'Hóspedes'),
];

function filter(filters, zone = 'Europe/Lisbon') {
  vi.stubEnv('TZ', zone);
  const found = createReleaseFilter(RELEASES, FIXTURE_THEMES)({ ...NO_FILTERS, ...filters });
  return { ...found, ids: found.entries.map(({ release }) => release.id) };
}

test('only releases still to come are listed, soonest first', () => {
  const early = { ...RELEASES[1], id: 'early', state: 'published' };
  const upcoming = upcomingReleases(
    [early, ...RELEASES].reverse(),
    Date.parse('2027-01-12T11:00Z'),
  );
  expect(upcoming.map(({ id }) => id)).toEqual(['cruises', 'guests']);
});

test('filters combine, and each count says what its choice would show', () => {
  const { ids, monthCounts, themeCounts } = filter({ month: '2027-02', themeIds: ['population'] });
  expect(ids).toEqual([]);
  expect(Object.fromEntries(monthCounts)).toEqual({ '2027-01': 1, '2027-02': 0 });
  expect(Object.fromEntries(themeCounts)).toEqual({ population: 0, tourism: 1 });
});

test.each([
  [' OBIT ', ['deaths']],
  ['turismo', ['cruises', 'guests']],
  ['tourism cruise', ['cruises']],
  ['ruises', []],
])('the search "%s" finds %j', (query, ids) => {
  expect(filter({ query }).ids).toEqual(ids);
});

test("a release's month is the one on the device's clock", () => {
  expect(filter({ month: '2027-02' }).ids).toEqual(['guests']);
  expect(filter({ month: '2027-02' }, 'America/New_York').ids).toEqual([]);
});

test('a postponement names the earlier day, or the earlier time on the same day', () => {
  vi.stubEnv('TZ', 'Europe/Lisbon');
  const from = (previousScheduledAt) => ({
    ...RELEASES[1],
    state: 'postponed',
    previousScheduledAt,
  });
  expect(formatSchedule(from('2027-01-18T11:00:00Z'), 'en')).toBe(
    'Fri 22 Jan · 11:00 · was 18 Jan',
  );
  expect(formatSchedule(from('2027-01-22T09:00:00Z'), 'pt')).toBe(
    'sex 22 jan. · 11:00 · era às 09:00',
  );
});
