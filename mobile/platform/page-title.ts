import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { Platform } from 'react-native';

export const APP_NAME = 'Miradouro';

/** Names the browser's tab after the screen in view. */
export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      document.title = title === APP_NAME ? title : `${title} · ${APP_NAME}`;
    }, [title]),
  );
}
