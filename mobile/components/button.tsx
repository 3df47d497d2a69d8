import { sizes, spacing } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../lib/theme/palette';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  tonal: { fill: 'raised', tone: 'text' },
  accent: { fill: 'raised', tone: 'accent' },
  text: { fill: null, tone: 'accent' },
  danger: { fill: null, tone: 'failed' },
  destroy: { fill: 'failed', tone: 'onAccent' },
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** For screen readers, when the label alone does not say enough. It should contain the label. */
  spokenLabel?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  kind?: keyof typeof KINDS;
  /** A screen's main action, across the column. */
  wide?: boolean;
}

export function Button({
  label,
  spokenLabel = label,
  icon,
  trailingIcon,
  kind = 'tonal',
  wide = false,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fill, tone } = KINDS[kind];
  return (
    <Touchable
      {...props}
      label={spokenLabel}
      style={[
        styles.button,
        fill ? { backgroundColor: palette[fill] } : styles.bare,
        icon && styles.withIcon,
        wide && styles.wide,
      ]}
    >
      {icon && <Icon name={icon} size={18} color={palette[tone]} />}
      <Text variant={wide ? 'strong' : 'label'} tone={tone} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={palette[tone]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: sizes.touchTarget / 2 + 2,
  },
  withIcon: { paddingLeft: 10, paddingRight: 12 },
  bare: { paddingHorizontal: 10 },
  wide: { alignSelf: 'stretch', minHeight: sizes.touchTarget + spacing.xs },
  label: { flexShrink: 1, textAlign: 'center' },
});
