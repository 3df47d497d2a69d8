import { textOf } from '@miradouro/domain/language';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { AwaitingCatalog } from '../../components/catalog-gate';
import { ChipRow } from '../../components/chip';
import { dotted } from '../../components/dotted';
import { IndicatorRow } from '../../components/indicator-row';
import { MarkerLegend } from '../../components/marker-legend';
import { Row } from '../../components/row';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { useAnnouncedRefresh } from '../../components/use-announced-refresh';
import { useLanguage } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { usePalette } from '../../lib/theme/palette';
import { themeLook } from '../../lib/theme/theme-look';
import { FollowButton } from '../alerts/follow-button';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { SaveThemeButton } from '../saved/save-theme-button';
import { NothingPublished } from './nothing-published';
import { PublicationRow } from './publication-row';
import { words } from './words';

const RECENT_INDICATORS = 5;
const RECENT_PUBLICATIONS = 10;

export function ThemeScreen(): ReactNode {
  const params = useLocalSearchParams<{ theme: string }>();
  const language = useLanguage();
  const palette = usePalette();
  const catalog = useCatalog();
  const refresh = useAnnouncedRefresh();
  const say = words[language];
  if (!catalog)
    return (
      <Screen title={say.theme} back="/themes">
        <AwaitingCatalog />
      </Screen>
    );
  const theme = catalog.themeById.get(params.theme);
  if (!theme) return <NotFoundScreen />;

  const inTheme = ({ themeId }: { themeId: string }): boolean => themeId === theme.id;
  const indicators = catalog.indicators.filter(inTheme);
  const recent = [...indicators]
    .sort((a, b) => Date.parse(b.lastUpdated) - Date.parse(a.lastUpdated))
    .slice(0, RECENT_INDICATORS);
  const publications = catalog.publications
    .filter(inTheme)
    .sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt))
    .slice(0, RECENT_PUBLICATIONS);

  return (
    <Screen
      title={textOf(theme, 'name', language)}
      subtitle={dotted(say.theme, say.indicatorCount(indicators.length))}
      back="/themes"
      breadcrumb={say.themes}
      onRefresh={refresh}
    >
      <ChipRow>
        <FollowButton themeId={theme.id} />
        {indicators.length > 0 && <SaveThemeButton themeId={theme.id} />}
      </ChipRow>
      {indicators.length === 0 ? (
        <NothingPublished />
      ) : (
        <>
          <Section title={say.subthemes}>
            <Card flush>
              {catalog.subthemes.filter(inTheme).map((subtheme) => (
                <Row
                  key={subtheme.id}
                  {...themeLook(theme, palette)}
                  title={textOf(subtheme, 'name', language)}
                  detail={say.indicatorCount(
                    indicators.filter(({ subthemeId }) => subthemeId === subtheme.id).length,
                  )}
                  href={`/themes/${theme.id}/${subtheme.code}`}
                />
              ))}
            </Card>
          </Section>
          <Section title={say.recentlyUpdated}>
            <Card flush>
              {recent.map((indicator) => (
                <IndicatorRow key={indicator.id} indicator={indicator} />
              ))}
            </Card>
            <MarkerLegend indicators={recent} />
          </Section>
        </>
      )}
      {publications.length > 0 && (
        <Section title={say.publications}>
          <Card flush>
            {publications.map((publication) => (
              <PublicationRow key={publication.id} publication={publication} />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
