import { radii, spacing } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../lib/theme/palette';
import { Text } from './text';

export type PillTone = 'synced' | 'stale' | 'failed' | 'muted';

export function StatusPill({ tone, label }: { tone: PillTone; label: ReactNode }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: palette.raised }]}>
      <View
        style={[styles.dot, { backgroundColor: palette[tone === 'stale' ? 'accent' : tone] }]}
      />
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
