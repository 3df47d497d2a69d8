import { textOf } from '@miradouro/domain/language';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CardSlice } from '../../components/card';
import { AwaitingCatalog } from '../../components/catalog-gate';
import { dotted } from '../../components/dotted';
import { IndicatorRow } from '../../components/indicator-row';
import { ListScreen } from '../../components/list-screen';
import { MarkerLegend } from '../../components/marker-legend';
import { Screen } from '../../components/screen';
import { useAnnouncedRefresh } from '../../components/use-announced-refresh';
import { useLanguage } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { NothingPublished } from './nothing-published';
import { words } from './words';

export function SubthemeScreen(): ReactNode {
  const params = useLocalSearchParams<{ theme: string; subtheme: string }>();
  const language = useLanguage();
  const catalog = useCatalog();
  const refresh = useAnnouncedRefresh();
  const say = words[language];
  const back = `/themes/${params.theme}`;
  if (!catalog)
    return (
      <Screen title={say.subtheme} back={back}>
        <AwaitingCatalog />
      </Screen>
    );
  const theme = catalog.themeById.get(params.theme);
  const subtheme = catalog.subthemes.find(
    ({ themeId, code }) => themeId === params.theme && code === params.subtheme,
  );
  if (!theme || !subtheme) return <NotFoundScreen />;

  const indicators = catalog.indicators.filter(({ subthemeId }) => subthemeId === subtheme.id);
  return (
    <ListScreen
      title={textOf(subtheme, 'name', language)}
      subtitle={dotted(say.subtheme, say.indicatorCount(indicators.length))}
      back={back}
      breadcrumb={`${say.themes} › ${textOf(theme, 'name', language)}`}
      onRefresh={refresh}
      data={indicators}
      keyOf={({ id }) => id}
      renderItem={(indicator, index) => (
        <CardSlice first={index === 0} last={index === indicators.length - 1}>
          <IndicatorRow indicator={indicator} />
        </CardSlice>
      )}
      empty={<NothingPublished />}
      footer={<MarkerLegend indicators={indicators} />}
    />
  );
}
