import { useLocales } from 'expo-localization';
import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { applySystemLook } from '../../platform/system-look';
import { useSystemTextScale } from '../../platform/system-text-scale';
import { chooseLanguage } from '../i18n/choose-language';
import { LanguageContext } from '../i18n/language';
import type { Settings } from '../settings/settings';
import { SchemeContext } from './palette';
import { paperThemes } from './paper-theme';
import { TextScaleContext } from './text-scale';

interface LookProviderProps {
  settings: Pick<Settings, 'language' | 'appearance'>;
  children: ReactNode;
}

/** Settles the language, colours and text size from Settings and the system. */
export function LookProvider({ settings, children }: LookProviderProps): ReactNode {
  const { appearance } = settings;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const language = chooseLanguage(settings.language, useLocales());
  const textScale = useSystemTextScale();
  useLayoutEffect(
    () => applySystemLook({ appearance, scheme, language }),
    [appearance, scheme, language],
  );

  // Not PaperProvider, which would bring the whole icon font and its list of names with it.
  return (
    <ThemeProvider theme={paperThemes[scheme]}>
      <SchemeContext value={scheme}>
        <LanguageContext value={language}>
          <TextScaleContext value={textScale}>{children}</TextScaleContext>
        </LanguageContext>
      </SchemeContext>
    </ThemeProvider>
  );
}
