import { foldText } from '@miradouro/domain/text';
import { millisecondsInDay } from 'date-fns/constants';
import { timelessTitle } from '../readers/series/titles';

// Under half a month, so that a monthly release is never taken for the next one.
const FURTHEST_MOVE_DAYS = 13;

export interface Dated {
  uid: string;
  title: string;
  /** In the authority's zone. */
  day: string;
}

/** The same for every edition of a release, such as each month's consumer prices. */
export function familyOf(title: string): string {
  return timelessTitle(title).replace(/[\s|,:–-]+(?:year|quarter)?$/i, '') || title;
}

const daysApart = (a: Dated, b: Dated): number =>
  Math.abs(Date.parse(a.day) - Date.parse(b.day)) / millisecondsInDay;

/** Lower is surer. Undefined when the event is not that release. */
function doubt(
  event: Dated,
  release: Dated & { canMove: boolean },
  sameTitle: boolean,
): number | undefined {
  const days = daysApart(event, release);
  const sameUid = event.uid !== '' && event.uid === release.uid;
  if (days === 0 && (sameTitle || sameUid)) return sameTitle ? 0 : 1;
  if (!release.canMove || !sameTitle) return undefined;
  if (sameUid) return 2;
  const namesItsPeriod = familyOf(event.title) !== event.title;
  return namesItsPeriod || days <= FURTHEST_MOVE_DAYS ? 3 : undefined;
}

/** Finds the release that each event already is. A UID alone is not enough: some calendars renumber theirs. */
export function pairEvents<Event extends Dated, Release extends Dated & { canMove: boolean }>(
  events: Event[],
  releases: Release[],
): Map<Event, Release> {
  const titles = releases.map(({ title }) => foldText(title));
  const candidates = events.flatMap((event) => {
    const title = foldText(event.title);
    return releases.flatMap((release, index) => {
      const sameTitle = titles[index] === title;
      const rank =
        sameTitle || release.uid === event.uid ? doubt(event, release, sameTitle) : undefined;
      return rank === undefined ? [] : [{ event, release, rank, days: daysApart(event, release) }];
    });
  });
  const pairs = new Map<Event, Release>();
  const taken = new Set<Release>();
  for (const { event, release } of candidates.sort((a, b) => a.rank - b.rank || a.days - b.days)) {
    if (pairs.has(event) || taken.has(release)) continue;
    pairs.set(event, release);
    taken.add(release);
  }
  return pairs;
}
