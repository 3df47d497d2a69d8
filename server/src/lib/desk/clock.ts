import { tz } from '@date-fns/tz';
import type { Language } from '@miradouro/domain/language';
import { format } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { pt } from 'date-fns/locale/pt';

const LOCALES = { en: enGB, pt };

const PATTERNS = {
  dayAndTime: 'd MMM yyyy, HH:mm',
  toTheSecond: 'd MMM yyyy, HH:mm:ss',
  day: 'd MMM yyyy',
  fullDay: 'PPPP',
  shortDay: 'd MMM',
  dayOfMonth: 'd',
  month: 'MMM yyyy',
  time: 'HH:mm',
  /** The value of a `datetime-local` input. */
  input: "yyyy-MM-dd'T'HH:mm",
};

export type ShowTime = (instant: Date | string, style?: keyof typeof PATTERNS) => string;

/** The desk shows every time in the authority's zone, wherever the browser or the server is. */
export function timeShower(timeZone: string, language: Language): ShowTime {
  return (instant, style = 'dayAndTime') =>
    format(instant, PATTERNS[style], { in: tz(timeZone), locale: LOCALES[language] });
}
