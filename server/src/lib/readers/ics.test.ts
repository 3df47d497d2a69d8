import { expect, test } from 'vitest';
import { linesFile } from '../../../../dev/testing/files';
import { readStatisticalFile } from './statistical-file';

const event = (...lines) => [
  'BEGIN:VEVENT',
  'UID:1',
  'SUMMARY:Preços\\, ',
  ' março',
  ...lines,
  'END:VEVENT',
];
const read = (...lines) =>
  readStatisticalFile(linesFile('BEGIN:VCALENDAR', ...lines.flat(), 'END:VCALENDAR'));
const starts = (...lines) => read(...lines).releases.map(({ scheduledAt }) => scheduledAt);

test.each([
  ['DTSTART:20270701T100000Z', '2027-07-01T10:00:00Z'],
  ['DTSTART;TZID=Europe/Lisbon:20270701T110000', '2027-07-01T10:00:00Z'],
  ['DTSTART;TZID=Europe/Lisbon:20270107T110000', '2027-01-07T11:00:00Z'],
  ['DTSTART:20270701T110000', '2027-07-01T11:00:00'],
  ['DTSTART;VALUE=DATE:20270701', '2027-07-01'],
  ['DTSTART:20270701 ', '2027-07-01'],
])('%s is %s', (start, scheduledAt) => {
  expect(read(event(start)).releases).toMatchObject([{ title: 'Preços, março', scheduledAt }]);
});

test('a zone that only the file defines', () => {
  const zone =
    'BEGIN:VTIMEZONE|TZID:Ilha-01|BEGIN:STANDARD|DTSTART:19700101T000000|TZOFFSETFROM:-0200|TZOFFSETTO:-0200|END:STANDARD|END:VTIMEZONE'.split(
      '|',
    );
  const start = event('DTSTART;TZID=Ilha-01:20270701T110000');
  expect(starts(zone, start)).toEqual(['2027-07-01T13:00:00Z']);
  expect(() => read(start)).toThrow(/time zone "Ilha-01"/);
});

test('repetitions keep their local time, and may be excluded, moved or cancelled', () => {
  const at = (day) => `TZID=Europe/Lisbon:2027${day}T110000`;
  expect(
    starts(
      event(`DTSTART;${at('0310')}`, 'RRULE:FREQ=MONTHLY;COUNT=5', `EXDATE;${at('0510')}`),
      event(`RECURRENCE-ID;${at('0610')}`, `DTSTART;${at('0611')}`),
      event(`RECURRENCE-ID;${at('0710')}`, `DTSTART;${at('0710')}`, 'STATUS:CANCELLED'),
    ),
  ).toEqual(['2027-03-10T11:00:00Z', '2027-04-10T10:00:00Z', '2027-06-11T10:00:00Z']);
});

test('an impossible start and an endless repetition get notices', () => {
  const { releases, notices } = read(
    event('DTSTART:20270230T100000Z'),
    event('DTSTART:20270101T100000Z', 'RRULE:FREQ=DAILY'),
  );
  expect(releases).toHaveLength(240);
  expect(notices).toHaveLength(2);
});

test('a cut-off or empty calendar is refused', () => {
  expect(() =>
    readStatisticalFile(linesFile('BEGIN:VCALENDAR', ...event('DTSTART:20270701'))),
  ).toThrow(/cut off/);
  expect(() => read()).toThrow(/no events/);
});
