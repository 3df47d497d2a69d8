import { spacing } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChipRow } from '../../components/chip';
import { useIsCramped } from '../../lib/theme/column';

/** One line that may run to the screen's edge and scroll. With very large text it wraps instead. */
export function ActionRow({ children }: { children: ReactNode }): ReactNode {
  if (useIsCramped()) return <ChipRow>{children}</ChipRow>;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -spacing.padding, marginVertical: -spacing.xs },
  // The padding leaves room for a focus ring.
  line: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.padding,
    paddingVertical: spacing.xs,
  },
});
