import { addDays } from 'date-fns';
import ICAL from 'ical.js';
import { beforeAll, expect, test } from 'vitest';
import { withTestDatabase } from '../../../../dev/testing/database';
import { publishHere, withPublicReads } from '../../../../dev/testing/routes';
import { SMALL_REGION, TESTER } from '../../../../dev/testing/small-region';
import { setAuthority } from '../publishing/authority';
import { postponeRelease } from '../publishing/edit-releases';
import { removeTheme } from '../publishing/edit-themes';

const YEAR = new Date().getFullYear() + 1;
const LONG_TITLE = `Estatísticas da população: ${'óbitos, emigração e nupcialidade; '.repeat(4)}🙂`;
const MARKUP = '<b>Hóspedes</b> =SOMA(A1) \\n END:VEVENT';

function release(id, themeId, scheduledAt, more) {
  return { id, themeId, scheduledAt, titlePt: id, ...more };
}

withTestDatabase();
const get = withPublicReads();
beforeAll(async () => {
  const daysAgo = (days) => addDays(Date.now(), -days).toISOString();
  await publishHere(SMALL_REGION);
  await publishHere({
    themes: ['fishing', 'mining'].map((id) => ({ id, namePt: id })),
    releases: [
      release('winter', 'tourism', `${YEAR}-03-20T11:00`, { indicatorIds: ['nights'] }),
      release('summer', 'tourism', `${YEAR}-04-05T11:00`, { titleEn: 'Summer time' }),
      release('long', 'population', `${YEAR}-05-01T11:00`, { titlePt: LONG_TITLE }),
      release('markup', 'population', `${YEAR}-05-02T11:00`, { titlePt: MARKUP }),
      release('recent', 'fishing', daysAgo(89), { state: 'published' }),
      release('old', 'fishing', daysAgo(92), { state: 'published' }),
    ],
  });
});

async function feed(query) {
  const reply = await get(`/calendar.ics?${query}`);
  expect(reply.headers.get('Content-Type')).toBe('text/calendar; charset=utf-8');
  const text = await reply.text();
  const calendar = new ICAL.Component(ICAL.parse(text));
  const events = calendar.getAllSubcomponents('vevent').map((part) => new ICAL.Event(part));
  return { text, calendar, events, titles: events.map(({ summary }) => summary) };
}

test('holds only the chosen themes, with the last 90 days', async () => {
  expect((await feed('themes=tourism,fishing')).titles).toEqual(['winter', 'summer', 'recent']);
});

test('speaks English when asked, and Portuguese where there is no English', async () => {
  const { titles, events } = await feed('themes=tourism&lang=en');
  expect(titles).toEqual(['winter', 'Summer time']);
  expect(events[0].description).toBe('Theme: Tourism\n• Series nights');
});

test("11:00 stays 11:00 in the authority's zone across a daylight-saving change", async () => {
  const { events } = await feed('themes=tourism');
  expect(events.map(({ startDate }) => startDate.toJSDate().toISOString())).toEqual([
    `${YEAR}-03-20T11:00:00.000Z`,
    `${YEAR}-04-05T10:00:00.000Z`,
  ]);
});

test('long accented titles and markup come back whole, in lines of at most 75 bytes', async () => {
  const { text, titles } = await feed('themes=population');
  expect(titles).toEqual([LONG_TITLE, MARKUP]);
  const lines = text.split('\r\n');
  expect(lines.slice(-2)).toEqual(['END:VCALENDAR', '']);
  expect(lines.filter((line) => Buffer.byteLength(line) > 75 || /\p{Cc}/u.test(line))).toEqual([]);
});

test("has a refresh interval and the authority's name", async () => {
  await setAuthority({ name: 'Estatística, Região $& Ilhas' }, TESTER);
  const { calendar } = await feed('themes=tourism');
  expect(calendar.getFirstPropertyValue('x-wr-calname')).toBe(
    'Estatística Região $& Ilhas: divulgações',
  );
  expect(calendar.getFirstPropertyValue('refresh-interval').toSeconds()).toBe(3600);
});

test('a postponement moves the same event, raises its sequence and gives the earlier day', async () => {
  const [before, untouched] = (await feed('themes=tourism&lang=en')).events;
  await postponeRelease('winter', `${YEAR}-04-02T11:00`, TESTER);
  const [after, other] = (await feed('themes=tourism&lang=en')).events;
  expect(after.uid).toBe(before.uid);
  expect(after.sequence).toBeGreaterThan(before.sequence);
  expect(after.startDate.toJSDate().toISOString()).toBe(`${YEAR}-04-02T10:00:00.000Z`);
  expect(after.summary).toBe('winter (postponed)');
  expect(after.description).toContain(`Postponed from 20 March ${YEAR}.`);
  expect(other.toString()).toBe(untouched.toString());
});

test('a theme that was removed breaks no subscription, even as its only theme', async () => {
  await removeTheme('mining', TESTER);
  expect((await feed('themes=mining,fishing')).titles).toEqual(['recent']);
  expect((await feed('themes=mining')).titles).toEqual([]);
});

test.each(['', 'themes=', 'themes=,', 'themes=astrology', 'themes=tourism&lang=fr'])(
  '"%s" is a 400',
  async (query) => expect((await get(`/calendar.ics?${query}`)).status).toBe(400),
);
