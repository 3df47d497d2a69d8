import type { Theme } from '@miradouro/domain/api/catalog';
import { radii, spacing } from '@miradouro/domain/design/tokens';
import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CatalogGate } from '../../components/catalog-gate';
import { dotted } from '../../components/dotted';
import { IconTile } from '../../components/icon-tile';
import { Screen } from '../../components/screen';
import { Loading, Skeleton } from '../../components/skeleton';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useAnnouncedRefresh } from '../../components/use-announced-refresh';
import { useLanguage, useWords } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { useColumnWidth } from '../../lib/theme/column';
import { usePalette } from '../../lib/theme/palette';
import { useTextScale } from '../../lib/theme/text-scale';
import { themeLook } from '../../lib/theme/theme-look';
import { NothingPublished } from './nothing-published';
import { words } from './words';

const NARROWEST_CARD = 148;

function useCardWidth(): number {
  const room = useColumnWidth() + spacing.gap;
  const columns = Math.max(1, Math.floor(room / (NARROWEST_CARD * useTextScale() + spacing.gap)));
  return Math.floor(room / columns) - spacing.gap;
}

function ThemeCard({ theme, width }: { theme: Theme; width: number }): ReactNode {
  const palette = usePalette();
  const { icon, tint } = themeLook(theme, palette);
  const name = textOf(theme, 'name', useLanguage());
  const count = useWords(words).indicatorCount(theme.indicatorCount);
  return (
    <Touchable
      href={`/themes/${theme.id}`}
      label={`${name}, ${count}`}
      style={[styles.card, { width, backgroundColor: palette.card, borderColor: palette.hairline }]}
    >
      <IconTile name={icon} tint={tint} />
      <Text variant="strong" style={styles.name}>
        {name}
      </Text>
      <Text variant="small" tone="muted">
        {count}
      </Text>
    </Touchable>
  );
}

export function ThemesScreen(): ReactNode {
  const say = useWords(words);
  const catalog = useCatalog();
  const width = useCardWidth();
  const totals = catalog
    ? dotted(say.themeCount(catalog.themes.length), say.indicatorCount(catalog.indicators.length))
    : '';
  const skeleton = (
    <Loading>
      <View style={styles.grid}>
        {Array.from({ length: 12 }, (_, card) => (
          <Skeleton key={card} height={108} width={width} />
        ))}
      </View>
    </Loading>
  );
  return (
    <Screen title={say.themes} subtitle={totals} onRefresh={useAnnouncedRefresh()}>
      <CatalogGate skeleton={skeleton}>
        {({ themes }) =>
          themes.length === 0 ? (
            <NothingPublished />
          ) : (
            <View style={styles.grid}>
              {themes.map((theme) => (
                <ThemeCard key={theme.id} theme={theme} width={width} />
              ))}
            </View>
          )
        }
      </CatalogGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  card: { padding: 14, gap: 2, borderWidth: 1, borderRadius: radii.card },
  name: { marginTop: 6 },
});
