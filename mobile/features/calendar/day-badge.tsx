import { formatWeekday } from '@miradouro/domain/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';
import { useLanguage } from '../../lib/i18n/language';
import { useIsCramped } from '../../lib/theme/column';
import { useTextScale } from '../../lib/theme/text-scale';

/** The day over its weekday. With very large text it takes a line of its own. */
export function DayBadge({ instant }: { instant: string }): ReactNode {
  const minWidth = 40 * useTextScale();
  return (
    <View style={useIsCramped() ? styles.line : [styles.column, { minWidth }]}>
      <Text variant="figure">{new Date(instant).getDate()}</Text>
      <Text variant="caption" tone="muted">
        {formatWeekday(instant, useLanguage())}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  line: { width: '100%', flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
