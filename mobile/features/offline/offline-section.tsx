import { formatNumber } from '@miradouro/domain/figures/format';
import type { Language } from '@miradouro/domain/language';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { SwitchRow } from '../../components/choice-rows';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { Row } from '../../components/row';
import { Section } from '../../components/section';
import { showSnackbar } from '../../components/snackbar';
import { useData } from '../../lib/data-context';
import { useLanguage } from '../../lib/i18n/language';
import { useChangeSettings, useSettings } from '../../lib/settings/use-settings';
import { SyncNotices } from './sync-notices';
import { words } from './words';

function formatSize(bytes: number, language: Language): string {
  return bytes < 1e6
    ? `${formatNumber(bytes / 1e3, 0, language)} kB`
    : `${formatNumber(bytes / 1e6, 1, language)} MB`;
}

/** Measured when the screen shows, and again whenever a sync comes to rest. */
function useStorageUsed(): [bytes: number | null, measure: () => void] {
  const { disk, catalogSync, downloads } = useData();
  const [bytes, setBytes] = useState<number | null>(null);
  const measure = useCallback(() => void disk.size().then(setBytes), [disk]);
  useFocusEffect(
    useCallback(() => {
      measure();
      const subscriptions = [
        catalogSync.store.subscribe(({ syncing }) => syncing || measure()),
        downloads.progress.subscribe((progress) => progress ?? measure()),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [catalogSync, downloads, measure]),
  );
  return [bytes, measure];
}

export function OfflineSection(): ReactNode {
  const language = useLanguage();
  const say = words[language];
  const { clearOfflineData } = useData();
  const { wifiOnly } = useSettings();
  const changeSettings = useChangeSettings();
  const [bytes, measure] = useStorageUsed();
  const [asking, setAsking] = useState(false);

  async function clear(): Promise<void> {
    setAsking(false);
    await clearOfflineData();
    measure();
    showSnackbar(say.cleared);
  }

  return (
    <Section title={say.section}>
      <Card flush>
        <SwitchRow
          icon="wifi"
          title={say.wifiOnly}
          checked={wifiOnly}
          onChange={(checked) => changeSettings({ wifiOnly: checked })}
        />
        <Row
          icon="database"
          title={say.storageUsed}
          detail={bytes === null ? '…' : formatSize(bytes, language)}
          trailing={<Button kind="danger" label={say.clear} onPress={() => setAsking(true)} />}
        />
      </Card>
      <SyncNotices />
      <ConfirmDialog
        destructive
        visible={asking}
        title={say.clearTitle}
        message={say.clearMessage}
        confirmLabel={say.confirmClear}
        onConfirm={() => void clear()}
        onCancel={() => setAsking(false)}
      />
    </Section>
  );
}
