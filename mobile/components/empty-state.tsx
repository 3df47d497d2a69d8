import { radii, spacing } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../lib/theme/palette';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: 'accent' | 'failed';
  action?: ButtonProps;
}

/** Stands where content would be when there is none, or it could not be had. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
}: EmptyStateProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.state}>
      <View style={[styles.badge, { backgroundColor: palette.raised }]}>
        <Icon name={icon} size={30} color={palette[tone]} />
      </View>
      <Text variant="headline" role="heading" aria-level={2} style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button kind="primary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    gap: spacing.gap,
    paddingVertical: 32,
  },
  badge: { padding: spacing.padding, borderRadius: radii.sheet },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});
