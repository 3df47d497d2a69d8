import { defineWords } from '../language';

/** "%", "% do PIB", "Percentagem (%)": a series whose absolute changes are percentage points. */
export function isPerCent({ unit }: { unit: string }): boolean {
  return /%|^percentagem/i.test(unit);
}

export const percentagePoints = defineWords({
  en: { short: 'pp', spelled: 'percentage points' },
  pt: { short: 'p.p.', spelled: 'pontos percentuais' },
});

// These name a kind of figure, and are not read after one: nobody says "12 number" or "98 index".
const KIND_OF_FIGURE = /^(n\.?[º°]|número|number|no\.|índice|index|rácio|ratio)\s*(?=\(|$)/i;

/** "N.º" or "índice" alone: a unit that names neither what it counts nor its base. */
export function isUnspecific(unit: string): boolean {
  return unit.replace(KIND_OF_FIGURE, '') === '';
}

const ONE = /^[+−]?1$/;
const PLURAL = /^\S{2,}s(\s|$)/;

/** A formatted number with its unit, as in a sentence: "5.4%", "254,300 persons", "98 (2020 = 100)". */
export function withUnit(number: string, unit: string): string {
  const suffix = unit.replace(KIND_OF_FIGURE, '');
  // Units come in the plural only, and "1 persons" is wrong.
  if (ONE.test(number) && PLURAL.test(suffix)) return `${number} (${suffix})`;
  return suffix === '' || suffix.startsWith('%') ? number + suffix : `${number} ${suffix}`;
}
