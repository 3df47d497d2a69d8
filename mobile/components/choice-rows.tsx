import { radii } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../lib/theme/palette';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Row, type RowProps } from './row';

interface ChoiceProps extends Pick<
  RowProps,
  'title' | 'detail' | 'icon' | 'tint' | 'value' | 'disabled'
> {
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** The whole row is the control, so its mark is only drawn. */
function ChoiceRow({
  checked,
  onChange,
  ...row
}: ChoiceProps & Pick<RowProps, 'role' | 'trailing'>): ReactNode {
  return <Row {...row} aria-checked={checked} onPress={() => onChange(!checked)} />;
}

function Mark({ name, checked }: { name: IconName; checked: boolean }): ReactNode {
  const { accent, muted } = usePalette();
  return <Icon name={name} size={24} color={checked ? accent : muted} />;
}

export function SwitchRow(props: ChoiceProps): ReactNode {
  const { accent, onAccent, raised, muted } = usePalette();
  const track = props.checked
    ? ({ backgroundColor: accent, borderColor: accent, alignItems: 'flex-end' } as const)
    : { backgroundColor: raised, borderColor: muted };
  const mark = (
    <View style={[styles.track, track]}>
      <View style={[styles.thumb, { backgroundColor: props.checked ? onAccent : muted }]} />
    </View>
  );
  return <ChoiceRow {...props} role="switch" trailing={mark} />;
}

export function CheckboxRow(props: ChoiceProps): ReactNode {
  const name = props.checked ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <ChoiceRow {...props} role="checkbox" trailing={<Mark name={name} checked={props.checked} />} />
  );
}

export function RadioRow(props: ChoiceProps): ReactNode {
  const name = props.checked ? 'radiobox-marked' : 'radiobox-blank';
  return (
    <ChoiceRow
      {...props}
      role="radio"
      onChange={() => props.onChange(true)}
      trailing={<Mark name={name} checked={props.checked} />}
    />
  );
}

export function RadioGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <Card flush>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 44, padding: 2, borderWidth: 1, borderRadius: radii.pill },
  thumb: { width: 20, height: 20, borderRadius: radii.pill },
});
