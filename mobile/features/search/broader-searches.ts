import type { SearchIndex } from './search-index';
import { termsOf } from './search-terms';

const WORDS_TRIED = 5;
const OFFERED = 3;

/** For a search that found nothing: those with a word less that find something, or else its words. */
export function broaderSearches(query: string, search: SearchIndex): string[] {
  const words = [...new Set(query.split(/\s+/))]
    .filter((word) => termsOf(word).length > 0)
    .slice(0, WORDS_TRIED);
  if (words.length < 2) return [];
  const finds = (candidate: string): boolean => search(candidate).size > 0;
  const shorter = words
    .map((dropped) => words.filter((word) => word !== dropped).join(' '))
    .filter(finds)
    .reverse();
  return (shorter.length > 0 ? shorter : words.filter(finds)).slice(0, OFFERED);
}
