import { authorityText } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AwaitingCatalog } from '../../components/catalog-gate';
import { dotted } from '../../components/dotted';
import { Screen } from '../../components/screen';
import { SearchLink } from '../../components/search-field';
import { Loading, Skeleton } from '../../components/skeleton';
import { useAnnouncedRefresh } from '../../components/use-announced-refresh';
import { useLanguage } from '../../lib/i18n/language';
import type { CatalogView } from '../../lib/sync/catalog-view';
import { useCatalog } from '../../lib/sync/hooks';
import { APP_NAME } from '../../platform/page-title';
import { ComingUp } from '../calendar/coming-up';
import { words as searchWords } from '../search/words';
import { NothingPublished } from '../themes/nothing-published';
import { Hero } from './hero';
import { NewestStrip } from './newest-strip';
import { SyncPill } from './sync-pill';

function HomeSkeleton(): ReactNode {
  return (
    <Loading>
      <Skeleton height={16} width={72} />
      <View style={styles.tiles}>
        {Array.from({ length: 5 }, (_, tile) => (
          <Skeleton key={tile} height={122} width={152} />
        ))}
      </View>
      <Skeleton height={236} />
    </Loading>
  );
}

function Highlights({ catalog }: { catalog: CatalogView }): ReactNode {
  const headline =
    catalog.indicatorById.get(catalog.authority.headlineIndicatorId ?? '') ?? catalog.indicators[0];
  if (!headline) return <NothingPublished />;
  return (
    <>
      <NewestStrip catalog={catalog} />
      <Hero indicator={headline} />
      <ComingUp />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const language = useLanguage();
  const catalog = useCatalog();
  const authority = catalog?.authority;
  return (
    <Screen
      title={APP_NAME}
      subtitle={
        authority &&
        dotted(
          authorityText(authority, 'name', language),
          authorityText(authority, 'notice', language),
        )
      }
      actions={<SyncPill />}
      onRefresh={useAnnouncedRefresh()}
    >
      <SearchLink label={searchWords[language].prompt} href="/search" />
      {catalog ? <Highlights catalog={catalog} /> : <AwaitingCatalog skeleton={<HomeSkeleton />} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: 10, overflow: 'hidden' } });
