import { presentIndicator } from '@miradouro/domain/figures/present-indicator';
import { textOf } from '@miradouro/domain/language';
import { useLocalSearchParams } from 'expo-router';
import { memo, useEffect, useMemo, type ReactNode } from 'react';
import { AwaitingCatalog } from '../../components/catalog-gate';
import { ChipRow } from '../../components/chip';
import { MarkerLegend } from '../../components/marker-legend';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { useAnnouncedRefresh } from '../../components/use-announced-refresh';
import { useLanguage } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { useSeries } from '../../lib/sync/use-series';
import { FollowButton } from '../alerts/follow-button';
import { ExportButton } from '../export/export-button';
import { SaveButton } from '../saved/save-button';
import { ShareButton } from '../share/share-button';
import { useRecordUsage } from '../usage/use-record-usage';
import { AwaitingSeries } from './awaiting-series';
import { BelowFold } from './below-fold';
import { Figures } from './figures';
import { Headline } from './headline';
import { Metadata } from './metadata';
import { useSelection } from './use-selection';
import { words } from './words';

const SaveAndFollow = memo(function SaveAndFollow(props: {
  id: string;
  themeId: string;
}): ReactNode {
  return (
    <>
      <SaveButton indicatorId={props.id} />
      <FollowButton themeId={props.themeId} />
    </>
  );
});

export function IndicatorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [selection, select] = useSelection();
  const language = useLanguage();
  const say = words[language];
  const catalog = useCatalog();
  const refresh = useAnnouncedRefresh();
  const result = useSeries(id);
  const source = result.status === 'ready' ? result : null;
  const presentation = useMemo(
    () => source && presentIndicator(source, selection, language),
    [source, selection, language],
  );

  const recordUsage = useRecordUsage();
  const isOpen = source !== null;
  useEffect(() => {
    if (isOpen) recordUsage(id, 'open');
  }, [id, isOpen, recordUsage]);

  const indicator = source?.indicator ?? catalog?.indicatorById.get(id);
  const retired = catalog?.retiredById.get(id);
  const nameOf = (item?: { namePt: string; nameEn: string }): string =>
    item ? textOf(item, 'name', language) : '';

  if (!catalog || !indicator) {
    return (
      <Screen title={nameOf(retired) || say.indicator} back="/">
        {catalog ? <AwaitingSeries result={result} retired={retired} /> : <AwaitingCatalog />}
      </Screen>
    );
  }

  const theme = nameOf(catalog.themeById.get(indicator.themeId));
  const subtheme = nameOf(catalog.subthemeById.get(indicator.subthemeId));
  return (
    <Screen
      title={nameOf(indicator)}
      back="/"
      breadcrumb={`${theme} › ${subtheme}`}
      actions={presentation && <ShareButton presentation={presentation} />}
      onRefresh={refresh}
    >
      <Headline indicator={indicator} />
      {!source && result.status !== 'loading' && <MarkerLegend indicators={[indicator]} />}
      <ChipRow>
        <SaveAndFollow id={id} themeId={indicator.themeId} />
        {presentation && <ExportButton presentation={presentation} />}
      </ChipRow>
      {source?.stale && <Notice icon="sync" message={say.stale} />}
      {source && presentation ? (
        <Figures key={id} source={source} presentation={presentation} onSelect={select} />
      ) : (
        <AwaitingSeries result={result} />
      )}
      <BelowFold>
        <Metadata indicator={indicator} theme={theme} subtheme={subtheme} />
      </BelowFold>
    </Screen>
  );
}
