import type {
  Catalog,
  Indicator,
  RetiredIndicator,
  Subtheme,
  Theme,
} from '@miradouro/domain/api/catalog';

export interface CatalogView extends Catalog {
  indicatorById: ReadonlyMap<string, Indicator>;
  themeById: ReadonlyMap<string, Theme>;
  subthemeById: ReadonlyMap<string, Subtheme>;
  retiredById: ReadonlyMap<string, RetiredIndicator>;
}

function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function viewOf(catalog: Catalog): CatalogView {
  return {
    ...catalog,
    indicatorById: byId(catalog.indicators),
    themeById: byId(catalog.themes),
    subthemeById: byId(catalog.subthemes),
    retiredById: byId(catalog.retired),
  };
}
