import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { formatPart, spellPeriod } from './figures/period';
import { defineWords, type Language } from './language';

// Each function takes an instant, shown in the device's time zone, or a day, which never shifts.
// Months are named as in periods, so that "7 jan. 2027" and "jan. 2027" agree.

const weekdays = defineWords({
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  pt: ['dom', 'seg', 'ter', 'qua', 'qui', 'sex', 'sáb'],
});

/** "7 Jan", "7 jan.". */
export function formatDay(when: string, language: Language): string {
  const date = parseISO(when);
  return `${date.getDate()} ${formatPart('monthly', date.getMonth() + 1, language)}`;
}

/** "7 Jan 2027", "7 jan. 2027". */
export function formatDate(when: string, language: Language): string {
  return `${formatDay(when, language)} ${parseISO(when).getFullYear()}`;
}

/** "January 2027", "janeiro de 2027". */
export function formatMonth(when: string, language: Language): string {
  return spellPeriod(lightFormat(parseISO(when), 'yyyy-MM'), language);
}

/** For screen readers: "7 January 2027", "7 de janeiro de 2027". */
export function spellDate(when: string, language: Language): string {
  return [parseISO(when).getDate(), formatMonth(when, language)].join(
    language === 'pt' ? ' de ' : ' ',
  );
}

/** "Thu", "qui". */
export function formatWeekday(when: string, language: Language): string {
  return weekdays[language][parseISO(when).getDay()] ?? '';
}

/** "09:30". Both languages use the 24-hour clock. */
export function formatTime(instant: string): string {
  return lightFormat(parseISO(instant), 'HH:mm');
}
