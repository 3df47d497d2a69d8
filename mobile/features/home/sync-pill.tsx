import { formatDay, formatTime } from '@miradouro/domain/dates';
import { radii } from '@miradouro/domain/design/tokens';
import type { Language } from '@miradouro/domain/language';
import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StatusPill, type PillTone } from '../../components/status-pill';
import { Touchable } from '../../components/touchable';
import { useAnnouncedRefresh } from '../../components/use-announced-refresh';
import { useLanguage } from '../../lib/i18n/language';
import { useSyncStatus, type SyncStatus } from '../../lib/sync/hooks';
import { words } from './words';

function describe(status: SyncStatus, language: Language): { tone: PillTone; label: string } {
  const { online, syncing, failed, heldForWifi, lastSyncedAt } = status;
  const say = words[language];
  if (syncing) return { tone: 'muted', label: say.syncing };
  if (failed && online) return { tone: 'failed', label: say.syncFailed };
  if (lastSyncedAt === null) return { tone: 'stale', label: say.notSynced };
  const when = isToday(lastSyncedAt) ? formatTime(lastSyncedAt) : formatDay(lastSyncedAt, language);
  return { tone: online && !heldForWifi ? 'synced' : 'stale', label: say.synced(when) };
}

/** Also a button, since a browser has no pull to refresh. */
export function SyncPill(): ReactNode {
  const language = useLanguage();
  const refresh = useAnnouncedRefresh();
  const pill = describe(useSyncStatus(), language);
  return (
    <Touchable
      label={`${pill.label}. ${words[language].syncNow}`}
      onPress={() => void refresh()}
      style={styles.button}
    >
      <StatusPill {...pill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', maxWidth: '100%', borderRadius: radii.pill },
});
