import { formatDate } from '@miradouro/domain/dates';
import { spacing } from '@miradouro/domain/design/tokens';
import { formatPeriod } from '@miradouro/domain/figures/period';
import { revisionHistory } from '@miradouro/domain/figures/revisions';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { dotted } from '../../components/dotted';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { useLanguage } from '../../lib/i18n/language';
import type { RevisedCell } from './table-rows';
import { words } from './words';

export function RevisionSheet({
  cell,
  column,
  onClose,
}: RevisedCell & { onClose: () => void }): ReactNode {
  const language = useLanguage();
  const say = words[language];
  const { current, earlier } = revisionHistory(cell, column, language);
  return (
    <Sheet
      visible
      title={dotted(say.revisionTitle, formatPeriod(cell.period, language))}
      onClose={onClose}
    >
      <Card flush>
        <View accessible style={styles.entry}>
          <Text variant="overline" tone="accent">
            {say.now}
          </Text>
          <Text variant="figure">{current}</Text>
        </View>
        {earlier.map(({ figure, revisedAt, reason }) => (
          <View key={revisedAt} accessible style={styles.entry}>
            <Text variant="overline" tone="muted">
              {say.until(formatDate(revisedAt, language))}
            </Text>
            <Text variant="strong" tabular>
              {figure}
            </Text>
            <Text variant="small" tone="muted">
              {reason || say.noReason}
            </Text>
          </View>
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ entry: { padding: spacing.padding, gap: spacing.xs } });
