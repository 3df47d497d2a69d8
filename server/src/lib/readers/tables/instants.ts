import { foldText } from '@miradouro/domain/text';
import type { Origin } from '../../problems';
import { restoreDate } from '../grid/number-format';
import { daysInMonth, fullYear, MONTHS } from '../periods';
import type { ProblemList } from '../problem-list';
import { sayOfTable } from './words';

const DATE_AND_REST =
  /^(\d{1,4}|[a-z]{3,9})[-/. ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{1,4})(?:(?:t|,? (?:as |at )?)(.+))?$/;
const TIME =
  /^(\d{1,2})(?:[:h](\d\d)(?::(\d\d)(?:\.\d+)?)?|h) ?([ap]m)? ?(?:(z|utc|gmt)|([-+](?:0\d|1[0-4])):?([0-5]\d)?)?$/;

const two = (value: number): string => String(value).padStart(2, '0');

function isoDay(yearText: string, monthText: string, dayText: string): string | null {
  const [year, month, day] = [
    fullYear(yearText),
    MONTHS.get(monthText) ?? Number(monthText),
    Number(dayText),
  ];
  const exists =
    year >= 1900 && month >= 1 && month <= 12 && day >= 1 && day <= daysInMonth(year, month);
  return exists ? `${year}-${two(month)}-${two(day)}` : null;
}

function isoTime(text: string): string | null {
  const match = TIME.exec(text);
  if (!match) return null;
  const [, hours, minutes = '00', seconds = '00', half, utc, offsetHours, offsetMinutes = '00'] =
    match;
  if (Number(hours) > (half ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 59) return null;
  const hour = half ? (Number(hours) % 12) + (half === 'pm' ? 12 : 0) : Number(hours);
  const offset = offsetHours ? `${offsetHours}:${offsetMinutes}` : '';
  return `${two(hour)}:${minutes}:${seconds}${utc ? 'Z' : offset}`;
}

type Order = 'dayFirst' | 'monthFirst';
type Assign = (instant: string) => void;

/** Reads the dates of one file. Those such as 03/04/2027 wait for the evidence of the rest. */
export class FileInstants {
  private readonly evidence = new Set<Order>();
  private readonly waiting: ({ text: string; origin: Origin; assign: Assign } & Record<
    Order,
    string
  >)[] = [];

  constructor(private readonly problems: ProblemList) {}

  /** Assigns ISO 8601 text, now or on `settle`. Without `defaultTime`, a time is required. */
  read(text: string, origin: Origin, assign: Assign, defaultTime?: string): void {
    if (text === '') return;
    const [, first = '', second = '', third = '', clock = defaultTime] =
      DATE_AND_REST.exec(foldText(restoreDate(text)).replaceAll(' de ', ' ')) ?? [];
    const yearFirst = /^\d{4}$/.test(first);
    const dayFirst = yearFirst ? isoDay(first, second, third) : isoDay(third, second, first);
    const monthFirst = yearFirst ? dayFirst : isoDay(third, first, second);
    const [day, time] = [dayFirst ?? monthFirst, isoTime(clock ?? '')];
    if (!day || !time) {
      this.problems.add(
        sayOfTable((w) => (day && !clock ? w.noTime(text) : w.badInstant(text))),
        origin,
      );
    } else if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      this.waiting.push({
        text,
        origin,
        assign,
        dayFirst: `${dayFirst}T${time}`,
        monthFirst: `${monthFirst}T${time}`,
      });
    } else {
      const showsOrder = dayFirst !== monthFirst && /^\d+$/.test(first + second);
      if (showsOrder) this.evidence.add(dayFirst ? 'dayFirst' : 'monthFirst');
      assign(`${day}T${time}`);
    }
  }

  settle(): void {
    const [order] = this.evidence.size === 1 ? this.evidence : [];
    for (const date of this.waiting) {
      if (order) date.assign(date[order]);
      else
        this.problems.add(
          sayOfTable((w) => w.ambiguousDate(date.text)),
          date.origin,
        );
    }
  }
}
