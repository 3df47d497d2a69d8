import { formatDay, spellDate } from '@miradouro/domain/dates';
import { withUnit } from '@miradouro/domain/figures/unit';
import { textOf } from '@miradouro/domain/language';
import { useMemo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { dotted } from '../../components/dotted';
import { latestFigure } from '../../components/latest-figure';
import { MarkerLegend } from '../../components/marker-legend';
import { Section } from '../../components/section';
import { StatTile } from '../../components/stat-tile';
import { useLanguage, useWords } from '../../lib/i18n/language';
import type { CatalogView } from '../../lib/sync/catalog-view';
import { usePalette } from '../../lib/theme/palette';
import { themeLook } from '../../lib/theme/theme-look';
import { words as themeWords } from '../themes/words';
import { isPublication, newestItems, type NewItem } from './newest';
import { useBleed } from './use-bleed';
import { words } from './words';

const TILES = 10;

function NewTile({ item, catalog }: { item: NewItem; catalog: CatalogView }): ReactNode {
  const language = useLanguage();
  const look = themeLook(catalog.themeById.get(item.themeId), usePalette());
  if (isPublication(item)) {
    const { publication, opensWebsite } = themeWords[language];
    const title = textOf(item, 'title', language);
    return (
      <StatTile
        icon="book-open-variant"
        tint={look.tint}
        name={title}
        caption={dotted(formatDay(item.publishedAt, language), publication)}
        label={`${title}, ${publication}, ${spellDate(item.publishedAt, language)}`}
        accessibilityHint={opensWebsite}
        href={item.url}
      />
    );
  }
  const { name, text, marker, unit, period, spoken } = latestFigure(item, language);
  const unitFollows = unit === '%' && item.latestValue !== null;
  return (
    <StatTile
      {...look}
      figure={unitFollows ? withUnit(text, unit) : text}
      marker={marker}
      name={name}
      caption={dotted(period, !unitFollows && unit)}
      sparkline={item.sparkline}
      label={spoken}
      href={`/indicator/${item.id}`}
    />
  );
}

export function NewestStrip({ catalog }: { catalog: CatalogView }): ReactNode {
  const bleed = useBleed();
  const items = useMemo(() => newestItems(catalog, TILES), [catalog]);
  const say = useWords(words);
  if (items.length === 0) return null;
  return (
    <Section title={say.newest}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={bleed === 0}
        style={{ marginHorizontal: -bleed }}
        contentContainerStyle={{ paddingHorizontal: bleed, gap: 10 }}
      >
        {items.map((item) => (
          <NewTile key={`${isPublication(item)} ${item.id}`} item={item} catalog={catalog} />
        ))}
      </ScrollView>
      <MarkerLegend indicators={items.flatMap((item) => (isPublication(item) ? [] : item))} />
    </Section>
  );
}
