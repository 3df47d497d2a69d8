import { spacing } from '@miradouro/domain/design/tokens';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Button } from '../../components/button';
import { CardSlice } from '../../components/card';
import { AwaitingCatalog } from '../../components/catalog-gate';
import { EmptyState } from '../../components/empty-state';
import { ListScreen } from '../../components/list-screen';
import { MarkerLegend } from '../../components/marker-legend';
import { ProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import { useData } from '../../lib/data-context';
import { useLanguage } from '../../lib/i18n/language';
import { useCatalog, useDownloadProgress } from '../../lib/sync/hooks';
import { isOnDisk } from '../../lib/sync/saved-store';
import { SyncNotices } from '../offline/sync-notices';
import { savedItems } from './saved-items';
import { SavedRow } from './saved-row';
import { useSaving } from './use-saving';
import { words } from './words';

function SyncButton(): ReactNode {
  const say = words[useLanguage()];
  const { syncNow } = useSaving();
  const [busy, setBusy] = useState(false);
  const sync = (): void => {
    if (busy) return;
    setBusy(true);
    void syncNow().then(() => setBusy(false));
  };
  return <Button icon="sync" label={busy ? say.syncing : say.syncNow} onPress={sync} />;
}

/** How much is on the device, or how far a download has come. */
function Summary({ available, total }: { available: number; total: number }): ReactNode {
  const say = words[useLanguage()];
  const progress = useDownloadProgress();
  return (
    <View style={styles.summary}>
      <Text variant="small" tone="muted" tabular>
        {progress ? say.progress(progress.done, progress.total) : say.available(available, total)}
      </Text>
      {progress && <ProgressBar label={say.syncing} progress={progress.done / progress.total} />}
    </View>
  );
}

export function SavedScreen(): ReactNode {
  const language = useLanguage();
  const say = words[language];
  const catalog = useCatalog();
  const saved = useStore(useData().saved.store);
  const { saveAll, syncNow } = useSaving();
  const [editing, setEditing] = useState(false);
  const items = useMemo(
    () => (catalog ? savedItems(saved, catalog, language) : []),
    [saved, catalog, language],
  );
  if (editing && items.length === 0) setEditing(false);

  const allIds = catalog?.indicators.map(({ id }) => id) ?? [];
  const saveEverything = allIds.every((id) => saved.has(id))
    ? undefined
    : { icon: 'download' as const, label: say.saveEverything, onPress: () => void saveAll(allIds) };
  const nothingSaved = (
    <EmptyState
      icon="bookmark-outline"
      title={say.emptyTitle}
      message={say.emptyMessage}
      action={saveEverything}
    />
  );

  return (
    <GestureHandlerRootView>
      <ListScreen
        title={say.title}
        actions={<SyncButton />}
        onRefresh={syncNow}
        data={items}
        keyOf={({ id }) => id}
        renderItem={(item, index) => (
          <CardSlice first={index === 0} last={index === items.length - 1}>
            <SavedRow {...item} editing={editing} />
          </CardSlice>
        )}
        empty={catalog ? nothingSaved : <AwaitingCatalog />}
        footer={
          <>
            <MarkerLegend indicators={items.flatMap(({ indicator }) => indicator ?? [])} />
            {items.length > 0 && saveEverything && (
              <Button wide kind="accent" {...saveEverything} />
            )}
          </>
        }
      >
        <SyncNotices />
        {items.length > 0 && (
          <View style={styles.tools}>
            <Summary
              available={[...saved.values()].filter(isOnDisk).length}
              total={allIds.length}
            />
            <Button
              kind="text"
              label={editing ? say.done : say.edit}
              onPress={() => setEditing(!editing)}
            />
          </View>
        )}
      </ListScreen>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  summary: { flex: 1, gap: spacing.xs, padding: spacing.xs },
});
