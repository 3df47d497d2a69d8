import { radii, spacing } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../lib/theme/palette';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedProps<Value> {
  label: string;
  value: Value;
  /** An icon shows in place of the label, which is then only spoken. */
  options: readonly { value: Value; label: string; icon?: IconName; spokenLabel?: string }[];
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SegmentedProps<Value>): ReactNode {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: palette.raised }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'onAccent' : 'text';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.spokenLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.face, chosen && { backgroundColor: palette.accent }]}>
              {option.icon ? (
                <Icon name={option.icon} color={palette[tone]} />
              ) : (
                <Text variant="label" tone={tone}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radii.card,
  },
  option: { padding: INSET, borderRadius: radii.card },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: radii.card - INSET,
  },
});
