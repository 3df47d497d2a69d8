import { radii, spacing } from '@miradouro/domain/design/tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View, type DimensionValue } from 'react-native';
import { useWords } from '../lib/i18n/language';
import { usePalette } from '../lib/theme/palette';
import { useReducedMotion } from '../lib/theme/reduced-motion';
import { Card } from './card';
import { words } from './words';

export function Skeleton({ height, width }: { height: number; width?: DimensionValue }): ReactNode {
  const { raised } = usePalette();
  const still = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (still) return;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  return (
    <Animated.View
      style={{ height, width, opacity, backgroundColor: raised, borderRadius: radii.card }}
    />
  );
}

/** Holds skeletons, and tells a screen reader that they stand for something on its way. */
export function Loading({ children }: { children: ReactNode }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={useWords(words).loading} style={styles.group}>
      {children}
    </View>
  );
}

export function SkeletonRows({ count = 5 }: { count?: number }): ReactNode {
  return (
    <Loading>
      <Card flush>
        {Array.from({ length: count }, (_, row) => (
          <View key={row} style={styles.row}>
            <Skeleton height={14} width={row % 2 ? '55%' : '75%'} />
            <Skeleton height={18} width="35%" />
          </View>
        ))}
      </Card>
    </Loading>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.gap },
  row: { padding: spacing.padding, gap: spacing.sm },
});
