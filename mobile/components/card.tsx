import { radii, sizes, spacing } from '@miradouro/domain/design/tokens';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { usePalette } from '../lib/theme/palette';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface CardProps {
  title?: string;
  icon?: IconName;
  /** Beside the title: a status pill or a small button. */
  trailing?: ReactNode;
  /** For rows: no padding, and a hairline between children. */
  flush?: boolean;
  children: ReactNode;
}

function divided(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider bold />}
      {child}
    </Fragment>
  ));
}

export function Card({ title, icon, trailing, flush = false, children }: CardProps): ReactNode {
  return (
    <CardSlice first last>
      {title !== undefined && (
        <>
          <View style={styles.header}>
            <View style={styles.heading}>
              {icon && <Icon name={icon} />}
              <Text variant="strong" role="heading" aria-level={2} style={styles.title}>
                {title}
              </Text>
            </View>
            {trailing}
          </View>
          <Divider bold />
        </>
      )}
      {flush ? divided(children) : <View style={styles.body}>{children}</View>}
    </CardSlice>
  );
}

interface CardSliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's share of a card, for long lists that draw their rows one at a time. */
export function CardSlice({ first, last, children }: CardSliceProps): ReactNode {
  const { card, hairline } = usePalette();
  return (
    <View
      style={[
        styles.slice,
        { backgroundColor: card, borderColor: hairline },
        first && styles.first,
        last && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 14,
    paddingRight: spacing.sm,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flexShrink: 1 },
  body: { padding: spacing.padding, gap: spacing.gap },
});
