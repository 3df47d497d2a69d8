import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { memo, useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ICON_FONT_FILE } from '../../components/icon';
import { DataProvider } from '../../lib/data-provider';
import { FONT_FILES } from '../../lib/theme/font-files';
import { useAlerts } from '../alerts/use-alerts';
import { AppFrame } from './app-frame';
import { usePrefetchedScreens } from './lazy-screens';
import { ScreenStack } from './screen-stack';

void SplashScreen.preventAutoHideAsync();

/** Not redrawn when the fonts arrive. */
const Screens = memo(function Screens(): ReactNode {
  usePrefetchedScreens();
  useEffect(() => void SplashScreen.hideAsync(), []);
  useAlerts();
  return <ScreenStack />;
});

export function RootLayout(): ReactNode {
  const [loaded, error] = useFonts({ ...FONT_FILES, ...ICON_FONT_FILE });
  // A browser redraws text when its font arrives. A phone needs the font first.
  const canDrawText = Platform.OS === 'web' || loaded || error !== null;
  return (
    <DataProvider>
      <AppFrame>{canDrawText && <Screens />}</AppFrame>
    </DataProvider>
  );
}
