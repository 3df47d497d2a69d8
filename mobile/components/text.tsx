import type { ReactNode } from 'react';
import { Platform, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { FONTS } from '../lib/theme/fonts';
import { usePalette } from '../lib/theme/palette';
import { useTextScale } from '../lib/theme/text-scale';

const VARIANTS = {
  title: { fontFamily: FONTS.title, size: 28, leading: 34 },
  headline: { fontFamily: FONTS.title, size: 23, leading: 28 },
  figure: { fontFamily: FONTS.semibold, size: 20, leading: 26 },
  strong: { fontFamily: FONTS.semibold, size: 15, leading: 20 },
  body: { fontFamily: FONTS.regular, size: 15, leading: 22 },
  label: { fontFamily: FONTS.semibold, size: 13, leading: 18 },
  small: { fontFamily: FONTS.regular, size: 13, leading: 18 },
  caption: { fontFamily: FONTS.regular, size: 12, leading: 16 },
  overline: { fontFamily: FONTS.semibold, size: 12, leading: 16 },
  tab: { fontFamily: FONTS.semibold, size: 11, leading: 14 },
} as const;

type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'failed' | 'synced';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Gives every digit the same width, so that numbers line up. */
  tabular?: boolean;
  children: ReactNode;
}

/** What a font size must be multiplied by. Phones apply the reader's text size themselves. */
export function useFontMultiplier(): number {
  const scale = useTextScale();
  return Platform.OS === 'web' ? scale : 1;
}

export function Text({
  variant = 'body',
  tone = 'text',
  tabular = variant === 'figure',
  style,
  ...props
}: TextProps): ReactNode {
  const color = usePalette()[tone];
  const multiplier = Math.min(useFontMultiplier(), props.maxFontSizeMultiplier ?? Infinity);
  const { fontFamily, size, leading } = VARIANTS[variant];
  return (
    <PaperText
      {...props}
      style={[
        { color, fontFamily, fontSize: size * multiplier, lineHeight: leading * multiplier },
        variant === 'overline' && styles.overline,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  overline: { textTransform: 'uppercase', letterSpacing: 0.5 },
  tabular: { fontVariant: ['tabular-nums'] },
});
