import { spacing } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../lib/theme/column';
import { usePalette } from '../lib/theme/palette';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  icon?: IconName;
  tint?: string;
  leading?: ReactNode;
  /** The current choice, before the chevron. */
  value?: string;
  /** In place of the chevron. */
  trailing?: ReactNode;
}

/** A line of a card. With very large text it drops its icon and stacks, to leave room for words. */
export function Row({
  title,
  detail,
  icon,
  tint,
  leading,
  value,
  trailing,
  ...control
}: RowProps): ReactNode {
  const { muted } = usePalette();
  const cramped = useIsCramped();
  const shownValue = value ? (
    <Text variant="small" tone="muted">
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {leading}
      {icon && !cramped && <IconTile name={icon} tint={tint} />}
      <View style={[styles.texts, cramped && styles.wideTexts]}>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
        {cramped && shownValue}
      </View>
      {!cramped && shownValue}
      {trailing}
    </>
  );
  const style = [styles.row, cramped && styles.wrapping];
  if (!control.onPress && !control.href) return <View style={style}>{content}</View>;
  return (
    <Touchable {...control} style={style}>
      {content}
      {!trailing && <Icon name="chevron-right" color={muted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 10,
    rowGap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  wrapping: { flexWrap: 'wrap' },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 1 },
  wideTexts: { flexBasis: '70%' },
});
