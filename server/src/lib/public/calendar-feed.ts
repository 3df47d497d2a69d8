import type { Theme } from '@miradouro/domain/api/catalog';
import type { Release } from '@miradouro/domain/api/releases';
import { authorityText, defineWords, textOf, type Language } from '@miradouro/domain/language';
import { addMinutes, subDays } from 'date-fns';
import ical, { foldLines, ICalEventTransparency } from 'ical-generator';
import { FEED_HISTORY_DAYS } from '../db/releases';
import { prepareText, type PreparedReply } from '../http/prepared-reply';
import { HttpProblem } from '../http/problem';
import type { Snapshot } from './snapshot';

const MEDIA_TYPE = 'text/calendar; charset=utf-8';
const REFRESH_SECONDS = 3600;
const EVENT_MINUTES = 15;
const LISTED_INDICATORS = 10;

const words = defineWords({
  en: {
    locale: 'en-GB',
    calendarName: (authority: string) => `${authority}: releases`,
    postponed: (title: string) => `${title} (postponed)`,
    wasDue: (day: string) => `Postponed from ${day}.`,
    theme: (name: string) => `Theme: ${name}`,
    more: (count: number) => `and ${count} more`,
  },
  pt: {
    locale: 'pt-PT',
    calendarName: (authority) => `${authority}: divulgações`,
    postponed: (title) => `${title} (divulgação adiada)`,
    wasDue: (day) => `Estava prevista para ${day}.`,
    theme: (name) => `Tema: ${name}`,
    more: (count) => `e mais ${count}`,
  },
});

// iCalendar text may hold no control characters.
function oneLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function describe(snapshot: Snapshot, theme: Theme, release: Release, language: Language): string {
  const say = words[language];
  const lines = [say.theme(textOf(theme, 'name', language))];
  if (release.state === 'postponed' && release.previousScheduledAt) {
    const day = new Date(release.previousScheduledAt).toLocaleDateString(say.locale, {
      dateStyle: 'long',
      timeZone: snapshot.catalog.authority.timeZone,
    });
    lines.unshift(say.wasDue(day));
  }
  const names = release.indicatorIds
    .flatMap((id) => snapshot.indicators.get(id) ?? [])
    .map((indicator) => `• ${textOf(indicator, 'name', language)}`);
  lines.push(...names.slice(0, LISTED_INDICATORS));
  if (names.length > LISTED_INDICATORS) lines.push(say.more(names.length - LISTED_INDICATORS));
  return lines.map(oneLine).join('\n');
}

/** Times are written in UTC, which every calendar app shows in its user's own zone. */
function writeEvents(snapshot: Snapshot, theme: Theme, language: Language, from: string): string {
  const calendar = ical();
  for (const { release, uid, sequence, updatedAt } of snapshot.calendar) {
    if (release.themeId !== theme.id || release.scheduledAt < from) continue;
    const title = oneLine(textOf(release, 'title', language));
    calendar.createEvent({
      id: uid,
      sequence,
      stamp: updatedAt,
      lastModified: updatedAt,
      start: release.scheduledAt,
      end: addMinutes(release.scheduledAt, EVENT_MINUTES),
      summary: release.state === 'postponed' ? words[language].postponed(title) : title,
      description: describe(snapshot, theme, release, language),
      transparency: ICalEventTransparency.TRANSPARENT,
    });
  }
  return foldLines(calendar.events().join(''));
}

function writeCalendar({ catalog }: Snapshot, language: Language, events: string): string {
  const name = words[language].calendarName(authorityText(catalog.authority, 'name', language));
  return ical({
    // The library leaves the name unescaped, and calendar apps disagree on escapes there.
    name: oneLine(name).replace(/[\\;,]/g, ''),
    prodId: { company: 'Miradouro', product: 'Releases', language },
    ttl: REFRESH_SECONDS,
  })
    .toString()
    .replace(/END:VCALENDAR$/, (end) => `${events}${end}\r\n`);
}

export function feedReply(
  snapshot: Snapshot,
  themeIds: string[],
  language: Language,
): Promise<PreparedReply> {
  const themes = snapshot.catalog.themes.filter(({ id }) => themeIds.includes(id));
  if (themes.length === 0 && !snapshot.formerThemeIds.some((id) => themeIds.includes(id))) {
    throw new HttpProblem(400, 'None of these themes exists. The catalog lists their codes.');
  }
  const from = subDays(Date.now(), FEED_HISTORY_DAYS).toISOString().slice(0, 10);
  const edition = `${language} ${from}`;
  // Each subscriber has a mix of themes of their own, so events are written once for each theme.
  const eventsOf = (theme: Theme): Promise<PreparedReply> =>
    snapshot.reply(`events ${edition} ${theme.id}`, () =>
      prepareText(writeEvents(snapshot, theme, language, from), MEDIA_TYPE),
    );
  return snapshot.reply(`feed ${edition} ${themes.map(({ id }) => id).join()}`, async () => {
    const parts = await Promise.all(themes.map(eventsOf));
    const events = Buffer.concat(parts.map(({ bytes }) => bytes)).toString();
    return prepareText(writeCalendar(snapshot, language, events), MEDIA_TYPE);
  });
}
