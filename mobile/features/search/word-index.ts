import MiniSearch, { type SearchOptions } from 'minisearch';
import { officialWordsFor } from './official-words';
import { formsOf, singular, swapsOf, termsOf } from './search-terms';

export interface Texts {
  name: string;
  /** The name in the other language. */
  translation: string;
  /** The definition, theme, subtheme and region. */
  context: string;
}

/** How well each text that has a word matches it, by the text's place in the list. */
export type Weights = Map<number, number>;

const FIELD_WEIGHTS: Record<string, number> = { name: 10, translation: 3, context: 1 };
const PART_OF_WORD_WEIGHT = 0.7;
/** One or two letters start a word in nearly every definition. */
const LETTERS_FOR_ALL_FIELDS = 3;
const LETTERS_FOR_A_TYPO = 5;
/** In a shorter word, another first letter makes another word: "rendas" and "vendas". */
const LETTERS_FOR_ANY_TYPO = 8;

/** Builds the index in slices, so that typing is never held up by it. */
export async function indexWords(texts: readonly Texts[]): Promise<(word: string) => Weights> {
  const index = new MiniSearch({
    fields: Object.keys(FIELD_WEIGHTS),
    tokenize: termsOf,
    processTerm: formsOf,
    searchOptions: { tokenize: (words) => words.split(' '), processTerm: (term) => term },
  });
  await index.addAllAsync(
    texts.map((text, id) => ({ ...text, id })),
    { chunkSize: 100 },
  );

  return (word) => {
    const weights: Weights = new Map();
    function find(spellings: string[], options: SearchOptions): void {
      for (const { id, match } of index.search(spellings.join(' '), options)) {
        const found = Object.entries(match).flatMap(([term, fields]) => {
          const share = spellings.includes(term) ? 1 : PART_OF_WORD_WEIGHT;
          return fields.map((field) => share * (FIELD_WEIGHTS[field] ?? 0));
        });
        weights.set(id as number, Math.max(weights.get(id as number) ?? 0, ...found));
      }
    }

    find(formsOf(word), {
      prefix: (form) => form === word,
      ...(word.length < LETTERS_FOR_ALL_FIELDS && { fields: ['name'] }),
    });
    find(officialWordsFor(singular(word)), { fields: ['name', 'translation'] });
    // Only an unknown word can be a typo, and only one: two would turn "inflação" into "inovação".
    if (weights.size === 0 && word.length >= LETTERS_FOR_A_TYPO && !/\d/.test(word)) {
      find(swapsOf(word), { prefix: true });
      find([word], {
        fuzzy: 1,
        boostDocument: (_, term) =>
          Number(word.length >= LETTERS_FOR_ANY_TYPO || term[0] === word[0]),
      });
    }
    return weights;
  };
}
