import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { SkeletonRows } from '../../components/skeleton';
import { useWords } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { APP_NAME } from '../../platform/page-title';
import { words } from './words';

// In a browser, screens that need large libraries download after the first one shows.
// React.lazy would hold each back for 300 ms even when its code is there, and never retry.

function Pending({ failed, load }: { failed?: boolean; load: () => Promise<void> }): ReactNode {
  const say = useWords(words);
  useEffect(() => void load(), [load]);
  return (
    <Screen title={APP_NAME} back={failed ? '/' : undefined}>
      {failed ? (
        <EmptyState
          icon="cloud-off-outline"
          title={say.notLoaded}
          message={say.notLoadedMessage}
          action={{ label: say.tryAgain, onPress: () => void load() }}
        />
      ) : (
        <SkeletonRows />
      )}
    </Screen>
  );
}

interface Chunk<Name> {
  load: () => Promise<void>;
  screen: (name: Name) => ComponentType;
}

function chunkOf<Name extends string>(
  download: () => Promise<Record<Name, ComponentType>>,
): Chunk<Name> {
  const useChunk = create<{ screens?: Record<Name, ComponentType>; failed?: boolean }>(() => ({}));
  const load = async (): Promise<void> => {
    if (useChunk.getState().screens) return;
    useChunk.setState({ failed: false });
    try {
      useChunk.setState({ screens: await download() });
    } catch (error) {
      console.error(error);
      useChunk.setState({ failed: true });
    }
  };
  const screen = (name: Name): ComponentType =>
    function LazyScreen(): ReactNode {
      const { screens, failed } = useChunk();
      const Loaded: ComponentType | undefined = screens?.[name];
      return Loaded ? <Loaded /> : <Pending failed={failed} load={load} />;
    };
  return { load, screen };
}

const charts = chunkOf(() => import('./chart-screens'));
const saved = chunkOf(() => import('../saved/saved-screen'));
const request = chunkOf(() => import('../requests/request-screen'));

export const IndicatorScreen = charts.screen('IndicatorScreen');
export const CompareScreen = charts.screen('CompareScreen');
export const SavedScreen = saved.screen('SavedScreen');
export const RequestScreen = request.screen('RequestScreen');

const FIRST_SCREEN_SETTLES_MS = 500;

/** Fetches the other screens once the first has its catalog, the likeliest first. */
export function usePrefetchedScreens(): void {
  const hasCatalog = useCatalog() !== null;
  useEffect(() => {
    if (!hasCatalog) return;
    const prefetch = (): void => void charts.load().then(saved.load).then(request.load);
    const timer = setTimeout(prefetch, FIRST_SCREEN_SETTLES_MS);
    return () => clearTimeout(timer);
  }, [hasCatalog]);
}
