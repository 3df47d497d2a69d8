import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';
import { useWords } from '../../lib/i18n/language';
import { usePalette } from '../../lib/theme/palette';
import { TABS } from './tabs';
import { words } from './words';

export function AppTabs(): ReactNode {
  const { tabs } = useWords(words);
  const { accent, card } = usePalette();
  return (
    <NativeTabs tintColor={accent} backgroundColor={card} disableTransparentOnScrollEdge>
      {TABS.map(({ key, route, symbol }) => (
        // Screens keep clear of the safe area themselves, and in a tab that includes this bar.
        <NativeTabs.Trigger key={key} name={route} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Icon sf={symbol} />
          <NativeTabs.Trigger.Label>{tabs[key]}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
