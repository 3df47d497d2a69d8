import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { usePalette } from '../../lib/theme/palette';

/** Screens draw their own headers, so that these grow with the text. */
export function ScreenStack(): ReactNode {
  const { background } = usePalette();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: background } }} />
  );
}
