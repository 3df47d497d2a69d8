import { defineWords } from '../language';

/** "%", "% do PIB", "Percentagem (%)": a series whose absolute changes are percentage points. */
export function isPerCent({ unit }: { unit: string }): boolean {
  return /%|^percentagem/i.test(unit);
}

export const percentagePoints = defineWords({
  en: { short: 'pp', spelled: 'percentage points' },
  pt: { short: 'p.p.', spelled: 'pontos percentuais' },
});

// These say that a figure is a count, and are not read after it: nobody says "12 number".
const BARE_COUNT = /^(n\.?º|n[uú]mero|number|no\.|)$/i;

/** A formatted number with its unit, as in a sentence: "5.4%", "254,300 persons". */
export function withUnit(number: string, unit: string): string {
  if (BARE_COUNT.test(unit)) return number;
  if (/^([ií]ndice|index|r[aá]cio|ratio)\b/i.test(unit)) return `${number}, ${unit}`;
  return unit.startsWith('%') ? number + unit : `${number} ${unit}`;
}
