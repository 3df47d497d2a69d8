import type { Release } from '@miradouro/domain/api/releases';
import { formatDay, formatMonth, formatTime, formatWeekday } from '@miradouro/domain/dates';
import type { Language } from '@miradouro/domain/language';
import { isSameDay } from 'date-fns/isSameDay';
import { dotted } from '../../components/dotted';
import { words } from './words';

/** Soonest first. A stored calendar may be days old, so it is cut by the device's clock. */
export function upcomingReleases(releases: readonly Release[], now: number): Release[] {
  return releases
    .filter(({ state, scheduledAt }) => state !== 'published' && Date.parse(scheduledAt) > now)
    .sort((one, other) => Date.parse(one.scheduledAt) - Date.parse(other.scheduledAt));
}

/** With a capital, which Portuguese months lack inside a sentence. */
export function monthLabel(month: string, language: Language): string {
  return formatMonth(month, language).replace(/^./, (letter) => letter.toUpperCase());
}

/** "was 18 Jan" for a postponed release, or "was 09:00" when it kept its day. */
export function formatEarlierDate(release: Release, language: Language): string | null {
  const earlier = release.previousScheduledAt;
  if (release.state !== 'postponed' || !earlier) return null;
  return isSameDay(earlier, release.scheduledAt)
    ? words[language].wasAt(formatTime(earlier))
    : words[language].wasOn(formatDay(earlier, language));
}

/** "Fri 22 Jan · 11:00 · was 18 Jan". */
export function formatSchedule(release: Release, language: Language): string {
  const { scheduledAt } = release;
  return dotted(
    `${formatWeekday(scheduledAt, language)} ${formatDay(scheduledAt, language)}`,
    formatTime(scheduledAt),
    formatEarlierDate(release, language),
  );
}
