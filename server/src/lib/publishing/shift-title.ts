import {
  makePeriod,
  monthNames,
  partOf,
  shiftPeriod,
  spellPeriod,
  yearOf,
} from '@miradouro/domain/figures/period';
import type { Language } from '@miradouro/domain/language';

const ANY_YEAR = 2000;
const YEAR = String.raw`(?:\s+(?:de\s+|of\s+)?(?<year>20\d\d))?`;
const QUARTER = String.raw`(?:[1-4](?:\.?[º°]|st|nd|rd|th)\s+(?:trimestre|quarter|T)|[QT][1-4])`;

function shiftedEnding(
  ending: string,
  year: string | undefined,
  months: number,
  language: Language,
): string {
  const [word = ''] = ending.split(/\s/);
  const month = monthNames[language].findIndex((name) => name.toLowerCase() === word.toLowerCase());
  const from = Number(year ?? ANY_YEAR);
  if (month < 0 && months % 3 !== 0) return ending;
  const period =
    month < 0
      ? shiftPeriod(makePeriod('quarterly', from, Number(word.replace(/\D/g, ''))), months / 3)
      : shiftPeriod(makePeriod('monthly', from, month + 1), months);
  const [spelt = ''] = spellPeriod(period, language).split(' ');
  const shifted = /^[QT]\d/i.test(word) ? `${word[0]}${partOf(period)}` : spelt;
  return ending.replace(word, shifted).replace(/\d{4}$/, String(yearOf(period)));
}

/** Moves the month, quarter or year that ends a title: "Prices, May 2026" to "Prices, June 2026". */
export function shiftTitle(title: string, months: number, language: Language): string {
  const parts = [QUARTER, ...monthNames[language]].join('|');
  const ending = new RegExp(`(?<=\\s)(?:${parts})${YEAR}$`, 'i').exec(title);
  if (ending) {
    return (
      title.slice(0, ending.index) + shiftedEnding(ending[0], ending.groups?.year, months, language)
    );
  }
  if (months % 12 !== 0) return title;
  return title.replace(/(?<!base) (20\d\d)$/i, (_, year) => ` ${Number(year) + months / 12}`);
}
