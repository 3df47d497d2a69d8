import { palettes, type Scheme } from '@miradouro/domain/design/tokens';
import type { Language } from '@miradouro/domain/language';
import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

export interface Look {
  appearance: Scheme | 'system';
  scheme: Scheme;
  language: Language;
}

/** Makes what the system draws (status bar, keyboard, pickers, tabs) match the app. */
export function applySystemLook({ appearance, scheme }: Look): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  setStatusBarStyle(scheme === 'dark' ? 'light' : 'dark');
  void setBackgroundColorAsync(palettes[scheme].background);
}
