import type { Theme } from '@miradouro/domain/api/catalog';
import {
  DEFAULT_THEME_ICON,
  isThemeIcon,
  type ThemeIcon,
} from '@miradouro/domain/design/theme-icons';
import type { Palette } from '@miradouro/domain/design/tokens';

/** The icon and tint that stand for a statistical theme wherever it shows. */
export function themeLook(
  theme: Theme | undefined,
  palette: Palette,
): { icon: ThemeIcon; tint: string } {
  return {
    icon: theme && isThemeIcon(theme.icon) ? theme.icon : DEFAULT_THEME_ICON,
    tint: palette.series[((theme?.order ?? 1) - 1) % palette.series.length] ?? palette.accent,
  };
}
