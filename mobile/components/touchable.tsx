import { sizes } from '@miradouro/domain/design/tokens';
import { Link, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  View,
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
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

// Not Paper's TouchableRipple, which brings the whole icon font and its list of names with it.
function Shaded({ children, ...props }: Omit<TouchableProps, 'label' | 'href'>): ReactNode {
  const { hairline } = usePalette();
  return (
    <Pressable {...props}>
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.shade,
                { backgroundColor: hairline, opacity: pressed ? 1 : 0.5 },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

/** The base of every control: large enough for a thumb, and visibly pressed. */
export function Touchable({ label, href, style, children, ...props }: TouchableProps): ReactNode {
  const { onPress, disabled } = props;
  const isWebToggle = Platform.OS === 'web' && props['aria-checked'] !== undefined && !disabled;
  const control = (
    <Shaded
      role={href ? 'link' : 'button'}
      aria-label={label}
      // A link passes on only a flat style.
      style={StyleSheet.flatten([styles.target, style, disabled && styles.disabled])}
      {...(isWebToggle && onPress && pressOnSpace(onPress))}
      {...props}
    >
      {children}
    </Shaded>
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
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, overflow: 'hidden' },
  shade: { pointerEvents: 'none' },
  disabled: { opacity: 0.5 },
});
