import { datedCode } from '../desk/dated-code';
import { refuseField } from '../desk/form-action';
import { refuse, type Problem } from '../problems';
import { toInstant, wallTime } from '../publishing/instant';
import type { ReadRelease } from '../readers/reading';
import type { KnownCalendar, KnownRelease, PickedEvent } from './calendar-memory';
import { familyOf, pairEvents, type Dated } from './calendar-pairs';
import { sayOfSeries } from './words';

const MOST_EVENTS = 5000;

interface LocalEvent extends Dated {
  /** In the authority's zone. Empty for an all-day event. */
  time: string;
}

export interface PlannedEvent extends LocalEvent {
  /** The code that its release has, or will have. */
  id: string;
  family: string;
  outcome: 'new' | 'moved' | 'unchanged';
  /** The day and time that its release has now. */
  before?: string;
  isPast: boolean;
  /** From its own release, or else from the last one of its family. */
  usual?: { themeId: string; time: string };
}

export interface CalendarPreview {
  events: PlannedEvent[];
  notices: Problem[];
}

export interface CalendarPicks {
  /** The theme of each chosen event, by its ID. */
  themes: Record<string, string>;
  /** For all-day events whose family has no time yet. */
  time: string;
}

function localEvents(releases: ReadRelease[], timeZone: string): LocalEvent[] {
  const events = releases.map(({ uid, title, scheduledAt }) => {
    const local = scheduledAt.endsWith('Z') ? wallTime(scheduledAt, timeZone) : scheduledAt;
    return { uid, title, day: local.slice(0, 10), time: local.slice(11, 16) };
  });
  return [
    ...new Map(
      events.map((event) => [`${event.day} ${event.time} ${event.title}`, event]),
    ).values(),
  ];
}

function lastOfEachFamily({ releases }: KnownCalendar): Map<string, KnownRelease> {
  return new Map(releases.map((release) => [familyOf(release.title), release]));
}

/** Says what each event of a calendar file would do to the calendar. */
export function planCalendar(read: ReadRelease[], known: KnownCalendar): PlannedEvent[] {
  if (read.length > MOST_EVENTS) refuse(sayOfSeries((w) => w.tooManyEvents(MOST_EVENTS)));
  const onClock = (instant: string): string => wallTime(instant, known.timeZone);
  const events = localEvents(read, known.timeZone);
  const pairs = pairEvents(
    events,
    known.releases.map((release) => ({
      ...release,
      day: onClock(release.scheduledAt).slice(0, 10),
      canMove: release.record?.state !== 'published',
    })),
  );
  const [families, now] = [lastOfEachFamily(known), onClock(known.now)];
  const codes = new Set(known.releases.map(({ id }) => id));

  function freeCode({ title, day }: Dated): string {
    const stem = datedCode(title, day);
    let code = stem;
    for (let count = 2; codes.has(code); count++) code = `${stem}-${count}`;
    codes.add(code);
    return code;
  }

  return events.map((event) => {
    const [own, family] = [pairs.get(event), familyOf(event.title)];
    const model = own ?? families.get(family);
    const start = `${event.day} ${event.time}`;
    const { scheduledAt, previousScheduledAt } = own?.record ?? {};
    // A file that still has the time from before a postponement does not undo it.
    const isKnown = [scheduledAt, previousScheduledAt].some(
      (time) => time && onClock(time).startsWith(start),
    );
    const change = scheduledAt ? 'moved' : 'new';
    return {
      ...event,
      id: own?.id ?? freeCode(event),
      family,
      outcome: isKnown || own?.canMove === false ? 'unchanged' : change,
      before: scheduledAt && onClock(scheduledAt),
      isPast: `${event.day} ${event.time || '23:59'}` < now,
      usual: model && { themeId: model.themeId, time: onClock(model.scheduledAt).slice(11) },
    };
  });
}

export function releasesFor(
  events: PlannedEvent[],
  picks: CalendarPicks,
  known: KnownCalendar,
): PickedEvent[] {
  const families = lastOfEachFamily(known);
  const records = new Map(known.releases.map(({ id, record }) => [id, record]));
  return events.flatMap(({ id, uid, title, ...event }): PickedEvent[] => {
    const themeId = picks.themes[id];
    if (themeId === undefined || event.outcome === 'unchanged') return [];
    if (themeId === '') refuse(sayOfSeries((w) => w.needsTheme(event.family)));
    const time =
      event.time ||
      event.usual?.time ||
      picks.time ||
      refuseField(
        'time',
        sayOfSeries((w) => w.needsTime),
      );
    const scheduledAt = toInstant(`${event.day}T${time}`, known.timeZone, 'time');
    const record = records.get(id);
    if (record)
      return [{ uid, title, release: { id, titlePt: record.titlePt, themeId, scheduledAt } }];
    // A new edition updates the same indicators as the last, so that their figures wait for it.
    const novelty = event.isPast
      ? { state: 'published' as const }
      : { indicatorIds: families.get(event.family)?.record?.indicatorIds };
    return [{ uid, title, release: { id, titlePt: title, themeId, scheduledAt, ...novelty } }];
  });
}
