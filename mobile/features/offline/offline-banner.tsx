import { formatDate } from '@miradouro/domain/dates';
import type { ReactNode } from 'react';
import { Notice } from '../../components/notice';
import { useLanguage } from '../../lib/i18n/language';
import { useSyncStatus } from '../../lib/sync/hooks';
import { words } from './words';

export function OfflineBanner(): ReactNode {
  const language = useLanguage();
  const { online, lastSyncedAt } = useSyncStatus();
  if (online) return null;
  const { offline, showingDataFrom } = words[language];
  const message = lastSyncedAt ? showingDataFrom(formatDate(lastSyncedAt, language)) : offline;
  return <Notice icon="cloud-off-outline" message={message} />;
}
