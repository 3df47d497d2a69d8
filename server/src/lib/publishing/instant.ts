import { tz } from '@date-fns/tz';
import type { Translated } from '@miradouro/domain/language';
import { addHours, format, isValid, parseISO } from 'date-fns';
import { InputError } from '../problems';

const ISO_TIME =
  /^(?:19|2[01])\d\d-\d\d-\d\d(?<clock>[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?(?<offset>Z|[+-][01]\d(?::?\d\d)?)?)?$/;

/** "2026-03-17 11:00" on the clocks of a time zone. */
export function wallTime(instant: Date | string, timeZone: string): string {
  return format(instant, 'yyyy-MM-dd HH:mm', { in: tz(timeZone) });
}

/** For messages: "2026-03-17 11:00 (Europe/Lisbon)". */
export function timeWithZone(instant: string, timeZone: string): string {
  return `${wallTime(instant, timeZone)} (${timeZone})`;
}

/** Why a text does not name one instant, if it does not. */
export function instantFault(text: string, timeZone: string): Translated | undefined {
  const parts = ISO_TIME.exec(text)?.groups;
  const instant = parseISO(text, { in: tz(timeZone) });
  if (!parts || !isValid(instant)) {
    return {
      en: `"${text}" is not a date and time. Write it as 2026-03-17 11:00.`,
      pt: `«${text}» não é uma data e hora. Escreva-a como 2026-03-17 11:00.`,
    };
  }
  if (!parts.clock || parts.offset) return undefined;
  const written = text.slice(0, 16).replace('T', ' ');
  const readings = [-1, 0, 1].filter(
    (hours) => wallTime(addHours(instant.getTime(), hours), timeZone) === written,
  );
  if (readings.length === 1) return undefined;
  return {
    en: `The clocks change in ${timeZone}, so ${written} is skipped or happens twice. Choose another time, or add its offset.`,
    pt: `A hora muda em ${timeZone}, pelo que ${written} não existe ou ocorre duas vezes. Escolha outra hora ou indique o desvio de UTC.`,
  };
}

/** The instant in UTC. A text without an offset is in `timeZone`. */
export function toInstant(text: string, timeZone: string, field: string): string {
  const message = instantFault(text, timeZone);
  if (message) throw new InputError([{ field, message }]);
  return new Date(parseISO(text, { in: tz(timeZone) }).getTime()).toISOString();
}
