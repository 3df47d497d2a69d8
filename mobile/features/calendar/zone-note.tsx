import { spacing } from '@miradouro/domain/design/tokens';
import { useCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/text';
import { useWords } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { words } from './words';

/** Names the device's time zone when it is not the authority's. */
export function ZoneNote(): ReactNode {
  const say = useWords(words);
  const [{ timeZone }] = useCalendars();
  const authority = useCatalog()?.authority;
  if (!timeZone || timeZone === authority?.timeZone) return null;
  return (
    <Text variant="small" tone="muted" style={styles.note}>
      {say.deviceZone(timeZone.replaceAll('_', ' '))}
    </Text>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });
