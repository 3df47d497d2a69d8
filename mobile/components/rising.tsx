import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { useReducedMotion } from '../lib/theme/reduced-motion';

/** A view that slides up into place when it appears, unless motion is reduced. */
export function Rising({ style, ...props }: ViewProps): ReactNode {
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : 64));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);
  return <Animated.View {...props} style={[style, { transform: [{ translateY }] }]} />;
}
