import { palettes, type Scheme } from '@miradouro/domain/design/tokens';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

function fromTokens(base: MD3Theme, scheme: Scheme): MD3Theme {
  const palette = palettes[scheme];
  return {
    ...base,
    colors: {
      ...base.colors,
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
  dark: fromTokens(MD3DarkTheme, 'dark'),
  light: fromTokens(MD3LightTheme, 'light'),
};
