import { sizes } from '@miradouro/domain/design/tokens';
import { Link, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePalette } from '../lib/theme/palette';

export interface TouchableProps extends AccessibilityProps {
  /** What a screen reader says in place of the text inside. */
  label?: string;
  /** Makes it a link. An address outside the app opens in a browser tab of its own. */
  href?: Href;
  onPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Browsers press only buttons with the space bar, and people expect it of every toggle. */
function pressOnSpace(onPress: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Touchable({ label, href, style, children, ...props }: TouchableProps): ReactNode {
  const { hairline } = usePalette();
  const { onPress, disabled } = props;
  const isWebToggle = Platform.OS === 'web' && props['aria-checked'] !== undefined && !disabled;
  const control = (
    <TouchableRipple
      borderless
      role={href ? 'link' : 'button'}
      aria-label={label}
      rippleColor={hairline}
      underlayColor={hairline}
      // A link passes on only a flat style.
      style={StyleSheet.flatten([styles.target, style, disabled && styles.disabled])}
      {...(isWebToggle && onPress && pressOnSpace(onPress))}
      {...props}
    >
      <>{children}</>
    </TouchableRipple>
  );
  if (!href || disabled) return control;
  const isExternal = typeof href === 'string' && /^https?:/i.test(href);
  return (
    <Link href={href} asChild {...(isExternal && { target: '_blank', rel: 'noreferrer' })}>
      {control}
    </Link>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  disabled: { opacity: 0.5 },
});
