import { defineWords, type Language } from '../language';

export const PERIODICITIES = ['annual', 'quarterly', 'monthly'] as const;
export type Periodicity = (typeof PERIODICITIES)[number];

export const PERIODS_PER_YEAR: Record<Periodicity, number> = {
  annual: 1,
  quarterly: 4,
  monthly: 12,
};

export const periodicityWords = defineWords<Record<Periodicity, string>>({
  en: { annual: 'Annual', quarterly: 'Quarterly', monthly: 'Monthly' },
  pt: { annual: 'Anual', quarterly: 'Trimestral', monthly: 'Mensal' },
});

/** `2023`, `2023-Q2` or `2023-05`. Periods of one periodicity sort as text. */
export const PERIOD_PATTERN = /^(1[89]|2[01])\d\d(-Q[1-4]|-0[1-9]|-1[0-2])?$/;

export function periodicityOf(period: string): Periodicity {
  if (period.length === 4) return 'annual';
  return period[5] === 'Q' ? 'quarterly' : 'monthly';
}

export function yearOf(period: string): number {
  return Number(period.slice(0, 4));
}

/** The quarter or month within its year, from 1. A year is its own first part. */
export function partOf(period: string): number {
  return period.length === 4 ? 1 : Number(period.slice(period[5] === 'Q' ? 6 : 5));
}

export function makePeriod(periodicity: Periodicity, year: number, part: number): string {
  if (periodicity === 'annual') return String(year);
  return periodicity === 'quarterly'
    ? `${year}-Q${part}`
    : `${year}-${String(part).padStart(2, '0')}`;
}

/** Counts periods from year zero, so that neighbours in the calendar differ by one. */
export function periodOrdinal(period: string): number {
  return yearOf(period) * PERIODS_PER_YEAR[periodicityOf(period)] + partOf(period) - 1;
}

export function shiftPeriod(period: string, steps: number): string {
  const periodicity = periodicityOf(period);
  const perYear = PERIODS_PER_YEAR[periodicity];
  const ordinal = periodOrdinal(period) + steps;
  return makePeriod(periodicity, Math.floor(ordinal / perYear), (ordinal % perYear) + 1);
}

export function yearBefore(period: string): string {
  return shiftPeriod(period, -PERIODS_PER_YEAR[periodicityOf(period)]);
}

export const monthNames = defineWords({
  en: 'January February March April May June July August September October November December'.split(
    ' ',
  ),
  pt: 'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro'.split(
    ' ',
  ),
});

/** A quarter or month without its year: "Q3", "Nov"; "3.º T", "nov.". */
export function formatPart(periodicity: Periodicity, part: number, language: Language): string {
  if (periodicity === 'quarterly') return language === 'pt' ? `${part}.º T` : `Q${part}`;
  const month = (monthNames[language][part - 1] ?? '').slice(0, 3);
  return language === 'pt' ? `${month}.` : month;
}

/** For lists and tables: "2023", "Q3 2026", "Nov 2026". */
export function formatPeriod(period: string, language: Language): string {
  const periodicity = periodicityOf(period);
  if (periodicity === 'annual') return period;
  return `${formatPart(periodicity, partOf(period), language)} ${yearOf(period)}`;
}

const ENGLISH_ORDINALS = ['1st', '2nd', '3rd', '4th'];

/** For sentences and screen readers: "3rd quarter of 2026", "novembro de 2026". */
export function spellPeriod(period: string, language: Language): string {
  const periodicity = periodicityOf(period);
  if (periodicity === 'annual') return period;
  const [year, part] = [yearOf(period), partOf(period)];
  if (periodicity === 'quarterly') {
    return language === 'pt'
      ? `${part}.º trimestre de ${year}`
      : `${ENGLISH_ORDINALS[part - 1]} quarter of ${year}`;
  }
  return `${monthNames[language][part - 1]}${language === 'pt' ? ' de ' : ' '}${year}`;
}

// Portuguese joins an article to the preposition before a quarter: "em maio", "no 2.º trimestre".
const PREPOSITIONS = {
  in: { plain: 'em', beforeQuarter: 'no' },
  on: { plain: 'face a', beforeQuarter: 'face ao' },
  since: { plain: 'desde', beforeQuarter: 'desde o' },
};

/** "in May 2026", "since the 2nd quarter of 2020", "face ao 3.º trimestre de 2025". */
export function periodPhrase(
  preposition: keyof typeof PREPOSITIONS,
  period: string,
  language: Language,
  write = spellPeriod,
): string {
  const isQuarter = periodicityOf(period) === 'quarterly';
  const lead =
    language === 'pt'
      ? PREPOSITIONS[preposition][isQuarter ? 'beforeQuarter' : 'plain']
      : preposition + (isQuarter && write === spellPeriod ? ' the' : '');
  return `${lead} ${write(period, language)}`;
}
