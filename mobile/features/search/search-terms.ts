import { foldText } from '@miradouro/domain/text';

/** Words that link others or frame a question, and name no subject. */
const FILLER = new Set(
  wordsOf(`a o as os e de da do das dos em na no nas nos por para com
    qual quais quanto quantos quantas que tem ha existem
    the of and in by for per to on at with what how many much is are was there`),
);

/** The first ending that fits is used. */
const PLURAL_ENDINGS = Object.entries({
  coes: 'cao',
  soes: 'sao',
  ais: 'al',
  eis: 'el',
  ens: 'em',
  ores: 'or',
  ies: 'y',
  sses: 'ss',
  ss: 'ss',
  s: '',
});

function wordsOf(text: string): string[] {
  // Compatibility forms turn "CO₂" and "km²" into what people type.
  return foldText(text.normalize('NFKC')).match(/[a-z0-9]+/g) ?? [];
}

export function singular(word: string): string {
  const ending = word.length > 3 && PLURAL_ENDINGS.find(([plural]) => word.endsWith(plural));
  return ending ? word.slice(0, -ending[0].length) + ending[1] : word;
}

/** The plural stays beside the singular, so that it is found while half typed. */
export function formsOf(word: string): string[] {
  return [...new Set([word, singular(word)])];
}

export function termsOf(text: string): string[] {
  return wordsOf(text).filter((word) => !FILLER.has(word));
}

/** A linking word alone is taken as the start of a longer one: "de" leads to "desemprego". */
export function queryTermsOf(query: string): string[] {
  const terms = termsOf(query);
  return [...new Set(terms.length > 0 ? terms : wordsOf(query))];
}

/** The word with each pair of neighbouring letters changed round. */
export function swapsOf(word: string): string[] {
  return [...word.slice(1)].map(
    (letter, at) => word.slice(0, at) + letter + word.charAt(at) + word.slice(at + 2),
  );
}
