import type { Theme } from '@miradouro/domain/api/catalog';
import type { Release } from '@miradouro/domain/api/releases';
import { formsOf, queryTermsOf, termsOf } from '../search/search-terms';

export interface Filters {
  /** `2027-01`, or null for all months. */
  month: string | null;
  /** Empty for all themes. */
  themeIds: string[];
  query: string;
}

export const NO_FILTERS: Filters = { month: null, themeIds: [], query: '' };

interface Entry {
  release: Release;
  month: string;
}

export interface Filtered {
  entries: Entry[];
  /** How many releases each choice would show, given the other filters. */
  monthCounts: Map<string, number>;
  themeCounts: Map<string, number>;
}

/** The month in the device's time zone. */
export function monthOf(date: Date): string {
  return `${date.getFullYear()}-${String(date.getMonth() + 1).padStart(2, '0')}`;
}

/** A query matches the starts of words in a release's title and theme, in either language. */
export function createReleaseFilter(
  releases: readonly Release[],
  themes: readonly Theme[],
): (filters: Filters) => Filtered {
  const all = releases.map((release) => ({
    release,
    month: monthOf(new Date(release.scheduledAt)),
  }));
  const themeNames = new Map(themes.map(({ id, namePt, nameEn }) => [id, `${namePt} ${nameEn}`]));
  const knownTerms = new Map<string, string[]>();

  function mentions(text: string, forms: string[]): boolean {
    const terms = knownTerms.get(text) ?? termsOf(text);
    knownTerms.set(text, terms);
    return terms.some((term) => forms.some((start) => term.startsWith(start)));
  }

  return ({ month, themeIds, query }) => {
    const typed = queryTermsOf(query).map(formsOf);
    const entries: Entry[] = [];
    const monthCounts = new Map<string, number>();
    const themeCounts = new Map<string, number>();
    for (const entry of all) {
      const { titlePt, titleEn, themeId } = entry.release;
      const texts = [titlePt, titleEn, themeNames.get(themeId) ?? ''];
      const found = typed.every((forms) => texts.some((text) => mentions(text, forms)));
      const inMonth = found && (month === null || month === entry.month);
      const inThemes = found && (themeIds.length === 0 || themeIds.includes(themeId));
      monthCounts.set(entry.month, (monthCounts.get(entry.month) ?? 0) + Number(inThemes));
      themeCounts.set(themeId, (themeCounts.get(themeId) ?? 0) + Number(inMonth));
      if (inMonth && inThemes) entries.push(entry);
    }
    return { entries, monthCounts, themeCounts };
  };
}
