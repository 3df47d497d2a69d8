import type { Catalog } from '@miradouro/domain/api/catalog';
import type { Release } from '@miradouro/domain/api/releases';
import { authorityText, textOf, type Language } from '@miradouro/domain/language';
import { queryTermsOf, termsOf } from './search-terms';
import { indexWords, type Texts, type Weights } from './word-index';

export type Group = 'indicators' | 'themes' | 'releases' | 'publications';

/** The ids found in each group, best first. The group with the best match comes first too. */
export type Matches = Map<Group, string[]>;
export type SearchIndex = (query: string) => Matches;

interface Entry extends Texts {
  group: Group;
  itemId: string;
  wordCount: number;
  /** The "GDP" that ends "Gross domestic product (GDP)", and stands for the whole name. */
  initials: string | undefined;
}

const GROUP_WEIGHTS: Record<Group, number> = {
  indicators: 1,
  themes: 1,
  releases: 0.3,
  publications: 0.3,
};
const YEAR = /^(19|20)\d{0,2}$/;

function entriesOf(catalog: Catalog, releases: readonly Release[], language: Language): Entry[] {
  const other = language === 'pt' ? 'en' : 'pt';
  const entry = <Field extends string>(
    group: Group,
    item: { id: string } & Record<`${NoInfer<Field>}${'Pt' | 'En'}`, string>,
    field: Field,
    context = '',
  ): Entry => {
    const name = textOf(item, field, language);
    return {
      group,
      itemId: item.id,
      name,
      translation: textOf(item, field, other),
      context,
      wordCount: termsOf(name).length,
      initials: /\(([A-Z]+)\)$/.exec(name)?.[1]?.toLowerCase(),
    };
  };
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

/** What has every word, with the words' weights added up. */
function inAll([first = new Map(), ...others]: Weights[]): [place: number, weight: number][] {
  return [...first]
    .filter(([place]) => others.every((other) => other.has(place)))
    .map(([place, weight]) => [
      place,
      others.reduce((sum, other) => sum + (other.get(place) ?? 0), weight),
    ]);
}

export async function buildSearchIndex(
  catalog: Catalog,
  releases: readonly Release[],
  language: Language,
): Promise<SearchIndex> {
  const entries = entriesOf(catalog, releases, language);
  const lookUp = await indexWords(entries);
  const region = termsOf(authorityText(catalog.authority, 'region', language));

  return (query) => {
    const terms = queryTermsOf(query);
    // Every figure is about the region and some year, though few names say so.
    const subject = terms.filter((term) => !YEAR.test(term) && !region.includes(term));
    let hits = inAll(terms.map(lookUp));
    if (hits.length === 0 && subject.length < terms.length) hits = inAll(subject.map(lookUp));

    const ranked = hits.flatMap(([place, weight]) => {
      const entry = entries[place];
      if (!entry) return [];
      const shareOfName =
        entry.initials === terms.join() ? 1 : Math.min(1, terms.length / entry.wordCount);
      return { entry, place, score: weight * (1 + shareOfName) * GROUP_WEIGHTS[entry.group] };
    });
    // Among equals the catalog's order decides, since it puts the main series first.
    ranked.sort((a, b) => b.score - a.score || a.place - b.place);

    const matches: Matches = new Map();
    for (const { entry } of ranked) {
      const ids = matches.get(entry.group) ?? [];
      ids.push(entry.itemId);
      matches.set(entry.group, ids);
    }
    return matches;
  };
}
