import type { Catalog } from '@miradouro/domain/api/catalog';
import type { Release } from '@miradouro/domain/api/releases';
import { textOf, type Language } from '@miradouro/domain/language';
import MiniSearch, { type SearchOptions } from 'minisearch';
import { queryTermsOf, termsOf, typosForgiven } from './search-terms';

export type Group = 'indicators' | 'themes' | 'releases' | 'publications';

/** The ids found in each group, best first. The group with the best match comes first too. */
export type Matches = Map<Group, string[]>;
export type SearchIndex = (query: string) => Matches;

interface Entry {
  group: Group;
  itemId: string;
  name: string;
  /** The name in the other language. */
  translation: string;
  /** The definition, theme and subtheme. */
  context: string;
}

const FIELD_WEIGHTS = { name: 10, translation: 2, context: 1 };
const GROUP_WEIGHTS: Record<Group, number> = {
  indicators: 1,
  themes: 1,
  releases: 0.3,
  publications: 0.3,
};
const SAME_START_WEIGHT = 1.4;
/** One or two letters start a word in nearly every definition. */
const LETTERS_FOR_ALL_FIELDS = 3;

function entriesOf(catalog: Catalog, releases: readonly Release[], language: Language): Entry[] {
  const other = language === 'pt' ? 'en' : 'pt';
  const entry = <Field extends string>(
    group: Group,
    item: { id: string } & Record<`${NoInfer<Field>}${'Pt' | 'En'}`, string>,
    field: Field,
    context = '',
  ): Entry => ({
    group,
    itemId: item.id,
    name: textOf(item, field, language),
    translation: textOf(item, field, other),
    context,
  });
  const areas = [...catalog.themes, ...catalog.subthemes].map((area) =>
    entry('themes', area, 'name'),
  );
  const areaNames = new Map(areas.map(({ itemId, name }) => [itemId, name]));
  return [
    ...areas,
    ...catalog.indicators.map((indicator) => {
      const context = [
        textOf(indicator, 'definition', language),
        areaNames.get(indicator.themeId),
        areaNames.get(indicator.subthemeId),
        indicator.code,
      ];
      return entry('indicators', indicator, 'name', context.join(' '));
    }),
    ...releases.map((release) =>
      entry('releases', release, 'title', areaNames.get(release.themeId)),
    ),
    ...catalog.publications.map((publication) => entry('publications', publication, 'title')),
  ];
}

/** Builds the index in slices, so that typing is never held up by it. */
export async function buildSearchIndex(
  catalog: Catalog,
  releases: readonly Release[],
  language: Language,
): Promise<SearchIndex> {
  const entries = entriesOf(catalog, releases, language).map((entry, id) => ({
    ...entry,
    id,
    firstTerm: termsOf(entry.name)[0] ?? '',
  }));
  const index = new MiniSearch({ fields: Object.keys(FIELD_WEIGHTS), tokenize: termsOf });
  await index.addAllAsync(entries, { chunkSize: 100 });

  return (query) => {
    const terms = queryTermsOf(query);
    const exactly: SearchOptions = {
      tokenize: () => terms,
      combineWith: 'AND',
      prefix: true,
      boost: FIELD_WEIGHTS,
      ...(terms.join('').length < LETTERS_FOR_ALL_FIELDS && { fields: ['name'] }),
    };
    // Near misses count only when nothing else matches, or "imports" would find "exports".
    const exact = index.search(query, exactly);
    const hits =
      exact.length > 0 ? exact : index.search(query, { ...exactly, fuzzy: typosForgiven });

    const ranked = hits.flatMap(({ id, score }) => {
      const entry = entries[id as number];
      if (!entry) return [];
      const start = entry.firstTerm.startsWith(terms[0] ?? '') ? SAME_START_WEIGHT : 1;
      return { entry, score: score * start * GROUP_WEIGHTS[entry.group] };
    });
    ranked.sort((a, b) => b.score - a.score || a.entry.id - b.entry.id);

    const matches: Matches = new Map();
    for (const { entry } of ranked) {
      const ids = matches.get(entry.group) ?? [];
      ids.push(entry.itemId);
      matches.set(entry.group, ids);
    }
    return matches;
  };
}
