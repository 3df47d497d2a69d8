import { foldText } from '@miradouro/domain/text';

const LINKING_WORDS = new Set(
  'a o as os e de da do das dos em na no nas nos por para com the of and in by for per to on at with'.split(
    ' ',
  ),
);

function wordsOf(text: string): string[] {
  // Compatibility forms turn "CO₂" and "km²" into what people type.
  return foldText(text.normalize('NFKC')).match(/[a-z0-9]+/g) ?? [];
}

/** Most plurals in both languages only add an "s". */
function singular(word: string): string {
  return word.length > 4 && word.endsWith('s') ? word.slice(0, -1) : word;
}

export function termsOf(text: string): string[] {
  return wordsOf(text)
    .filter((word) => !LINKING_WORDS.has(word))
    .map(singular);
}

/** A linking word alone is taken as the start of a longer one: "de" leads to "desemprego". */
export function queryTermsOf(query: string): string[] {
  const terms = termsOf(query);
  return terms.length > 0 ? terms : wordsOf(query);
}

/** Two, so that swapped letters count as one slip. A number or a short word must be exact. */
export function typosForgiven(term: string): number {
  if (term.length < 4 || /\d/.test(term)) return 0;
  return term.length < 6 ? 1 : 2;
}
