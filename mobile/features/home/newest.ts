import type { Catalog, Indicator, Publication } from '@miradouro/domain/api/catalog';

export type NewItem = Indicator | Publication;

export function isPublication(item: NewItem): item is Publication {
  return 'url' in item;
}

/** Latest first, with one item for each theme and moment before any of them has a second. */
export function newestItems(
  { authority, indicators, publications }: Catalog,
  count: number,
): NewItem[] {
  const turnsTaken = new Map<string, number>();
  // The headline has the hero to itself.
  const others = indicators.filter(
    ({ id, latestPeriod }) => latestPeriod !== '' && id !== authority.headlineIndicatorId,
  );
  return [...others, ...publications]
    .map((item) => {
      const time = Date.parse(isPublication(item) ? item.publishedAt : item.lastUpdated);
      // A publication has a turn of its own, or the figures released with it would crowd it out.
      const batch = `${time} ${item.themeId} ${isPublication(item)}`;
      const turn = turnsTaken.get(batch) ?? 0;
      turnsTaken.set(batch, turn + 1);
      return { item, time, turn };
    })
    .sort((a, b) => a.turn - b.turn || b.time - a.time)
    .slice(0, count)
    .map(({ item }) => item);
}
