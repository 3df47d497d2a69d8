import { radii, spacing } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../lib/theme/palette';
import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: 'accent' | 'failed';
  action?: ButtonProps;
}

/** A line about the state of things, which stays for as long as it is true. */
export function Notice({ icon, message, tone = 'accent', action }: NoticeProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.notice, { backgroundColor: palette.raised }]}>
      <View role={tone === 'failed' ? 'alert' : 'status'} aria-live="polite" style={styles.line}>
        <Icon name={icon} size={18} color={palette[tone]} />
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button kind="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-end', paddingHorizontal: spacing.xs, borderRadius: radii.card },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  message: { flex: 1 },
});
