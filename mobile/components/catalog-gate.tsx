import type { ReactNode } from 'react';
import { useWords } from '../lib/i18n/language';
import type { CatalogView } from '../lib/sync/catalog-view';
import { useCatalog, useRefresh, useSyncStatus } from '../lib/sync/hooks';
import { EmptyState } from './empty-state';
import { SkeletonRows } from './skeleton';
import { words } from './words';

/** What shows before the first sync: a skeleton, or why there is nothing yet. */
export function AwaitingCatalog({
  skeleton = <SkeletonRows />,
}: {
  skeleton?: ReactNode;
}): ReactNode {
  const say = useWords(words);
  const { online, failed } = useSyncStatus();
  const refresh = useRefresh();
  const action = { label: say.tryAgain, onPress: () => void refresh() };
  if (!online) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={say.notSyncedTitle}
        message={say.notSyncedMessage}
        action={action}
      />
    );
  }
  if (!failed) return skeleton;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="failed"
      title={say.failedTitle}
      message={say.failedMessage}
      action={action}
    />
  );
}

interface CatalogGateProps {
  skeleton?: ReactNode;
  children: (catalog: CatalogView) => ReactNode;
}

export function CatalogGate({ skeleton, children }: CatalogGateProps): ReactNode {
  const catalog = useCatalog();
  return catalog ? children(catalog) : <AwaitingCatalog skeleton={skeleton} />;
}
