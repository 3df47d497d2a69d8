import { palettes, type Scheme } from '@miradouro/domain/design/tokens';
import { DefaultTheme, type MD3Theme } from 'react-native-paper';

// Paper's Babel plugin has no entry for MD3DarkTheme, so naming it would bundle all of Paper.
function fromTokens(scheme: Scheme): MD3Theme {
  const palette = palettes[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.raised,
      onSurfaceVariant: palette.muted,
      outline: palette.muted,
      outlineVariant: palette.hairline,
      error: palette.failed,
      backdrop: palette.scrim,
    },
  };
}

export const paperThemes: Record<Scheme, MD3Theme> = {
  dark: fromTokens('dark'),
  light: fromTokens('light'),
};
