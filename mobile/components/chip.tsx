import { spacing } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './button';

interface ChipProps extends Omit<ButtonProps, 'kind' | 'wide'> {
  count?: number;
  selected?: boolean;
}

// Browsers call a button that is on "pressed", and phones call it "selected".
const ON_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

export function Chip({ label, count, selected, ...props }: ChipProps): ReactNode {
  return (
    <Button
      {...props}
      {...{ [ON_STATE]: selected }}
      label={count === undefined ? label : `${label} · ${count}`}
      kind={selected ? 'primary' : 'tonal'}
    />
  );
}

/** Chips or buttons side by side, wrapping when they run out of room. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
