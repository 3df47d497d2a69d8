import { TZDate } from '@date-fns/tz';
import ICAL from 'ical.js';
import { InputError, refuse, type Problem } from '../problems';
import { cleanText } from './grid/sheet';
import type { CalendarReading, ReadRelease } from './reading';
import { remember } from './remember';
import { say } from './words';

type Component = InstanceType<typeof ICAL.Component>;
type Time = InstanceType<typeof ICAL.Time>;

const MOST_REPEATS = 240;

function textOf(component: Component, property: string): string {
  return cleanText(String(component.getFirstPropertyValue(property) ?? ''));
}

const isIanaZone = remember((timeZone) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
});

/** An IANA name outranks the file's own definition of the zone, which is often incomplete. */
function instantIn(file: string, time: Time, zone: string, calendar: Component): number {
  const { year, month, day, hour, minute, second } = time;
  if (isIanaZone(zone))
    return new TZDate(year, month - 1, day, hour, minute, second, zone).getTime();
  const zoned = time.clone();
  zoned.zone =
    calendar.getTimeZoneByID(zone) ??
    refuse(
      say((w) => w.unknownZone(zone)),
      { file },
    );
  return zoned.toUnixTime() * 1000;
}

/** Gives one start past the limit, to show that there are more. */
function startsOf(component: Component): Time[] {
  const event = new ICAL.Event(component, { exceptions: [], strictExceptions: false });
  if (!event.isRecurring()) return [event.startDate];
  const repeats = event.iterator();
  const starts: Time[] = [];
  for (let time = repeats.next(); time && starts.length <= MOST_REPEATS; time = repeats.next())
    starts.push(time);
  return starts;
}

function scheduledAt(file: string, time: Time, event: Component): string {
  if (time.isDate || time.zone === ICAL.Timezone.utcTimezone) return time.toString();
  const named = event.getFirstProperty('dtstart')?.getFirstParameter('tzid');
  const zone = named || textOf(event.parent, 'x-wr-timezone');
  if (!zone) return time.toString();
  return new Date(instantIn(file, time, zone, event.parent)).toISOString().replace('.000', '');
}

/** The library rolls 30 February over into March, so the start is compared with its text. */
function hasPossibleStart(event: Component): boolean {
  const start = event.getFirstProperty('dtstart');
  if (!start) return false;
  const written = String(start.toJSON()[3]);
  // A day that is not marked VALUE=DATE.
  if (written.endsWith('T::')) start.setValue(ICAL.Time.fromDateString(written.slice(0, 10)));
  return (
    /^\d{4}-\d\d-\d\d/.test(written) &&
    written.startsWith(String(start.getFirstValue()).slice(0, 10))
  );
}

function readEvents(file: string, events: Component[], notices: Problem[]): ReadRelease[] {
  const moved = events.filter((event) => event.hasProperty('recurrence-id'));
  return events.flatMap((event) => {
    const [title, flag] = [textOf(event, 'summary'), textOf(event, 'status').toUpperCase() || null];
    if (flag === 'CANCELLED') return [];
    if (!title || !hasPossibleStart(event)) {
      notices.push({
        origin: { file },
        message: say((w) => w.skippedEvent(title || textOf(event, 'uid'))),
      });
      return [];
    }
    const categories = ['x-theme', 'categories']
      .flatMap((name) => event.getAllProperties(name))
      .flatMap((property) => property.getValues().map((value) => cleanText(String(value))));
    // A repetition that was moved or cancelled has an event of its own.
    const replaced = (moved.includes(event) ? [] : moved)
      .filter((other) => textOf(other, 'uid') === textOf(event, 'uid'))
      .map((other) =>
        scheduledAt(file, other.getFirstPropertyValue('recurrence-id') as Time, event),
      );
    const starts = startsOf(event).map((time) => scheduledAt(file, time, event));
    if (starts.length > MOST_REPEATS)
      notices.push({ origin: { file }, message: say((w) => w.endlessEvent(title, MOST_REPEATS)) });
    return starts
      .slice(0, MOST_REPEATS)
      .filter((start) => !replaced.includes(start))
      .map((start) => ({ uid: textOf(event, 'uid'), title, scheduledAt: start, categories, flag }));
  });
}

export function readCalendar(file: string, text: string): CalendarReading {
  try {
    const parsed = ICAL.parse(
      text
        .trim()
        .replace(/\r\n?/g, '\n')
        .replace(/(?<! ) +\n(?![ \t])/g, '\n'),
    ) as unknown[];
    const calendars = (typeof parsed[0] === 'string' ? [parsed] : parsed) as unknown[][];
    const notices: Problem[] = [];
    const releases = calendars
      .flatMap((calendar) =>
        readEvents(file, new ICAL.Component(calendar).getAllSubcomponents('vevent'), notices),
      )
      .sort((a, b) => a.scheduledAt.localeCompare(b.scheduledAt));
    if (releases.length > 0) return { releases, notices };
    throw new InputError([...notices, { origin: { file }, message: say((w) => w.noReleases) }]);
  } catch (error) {
    if (error instanceof InputError) throw error;
    return refuse(
      say((w) => w.brokenCalendar),
      { file },
    );
  }
}
