import { radii, spacing } from '@miradouro/domain/design/tokens';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../components/icon';
import { TAB_LABEL_MAX_SCALE } from '../../components/tab-bar-space';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useWords } from '../../lib/i18n/language';
import { usePalette } from '../../lib/theme/palette';
import { useTextScale } from '../../lib/theme/text-scale';
import { TABS } from './tabs';
import { words } from './words';

/** What five labels need at the standard text size, in the language where they are longest. */
const WIDTH_FOR_LABELS = 312;
const PREFERRED_WIDTH = 440;

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const say = useWords(words);
  const palette = usePalette();
  const scale = Math.min(useTextScale(), TAB_LABEL_MAX_SCALE);
  const room = useWindowDimensions().width - insets.left - insets.right;
  const needed = WIDTH_FOR_LABELS * scale;
  const margin = room - 2 * spacing.padding >= needed ? spacing.padding : spacing.xs;
  const width = Math.min(room - 2 * margin, PREFERRED_WIDTH * scale);
  const { card, hairline, shadow } = palette;

  return (
    <View
      role="navigation"
      aria-label={say.sections}
      style={[styles.place, { bottom: insets.bottom + spacing.gap }]}
    >
      <View
        role="tablist"
        style={[
          styles.bar,
          { width, backgroundColor: card, borderColor: hairline, boxShadow: shadow },
        ]}
      >
        {state.routes.map((route, index) => {
          const tab = TABS.find((candidate) => candidate.route === route.name);
          if (!tab) return null;
          const selected = index === state.index;
          const tone = selected ? 'accent' : 'muted';
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected) navigation.navigate(route.name);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={selected}
              label={say.tabs[tab.key]}
              onPress={open}
              style={[styles.tab, selected && { backgroundColor: palette.raised }]}
            >
              <Icon name={tab.icon} size={22} color={palette[tone]} />
              {/* Where large text leaves no room for five labels, the current tab keeps its own. */}
              {(selected || width >= needed) && (
                <Text variant="tab" tone={tone} maxFontSizeMultiplier={TAB_LABEL_MAX_SCALE}>
                  {say.tabs[tab.key]}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: { flexDirection: 'row', padding: spacing.xs, borderWidth: 1, borderRadius: radii.sheet + 7 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingVertical: 7,
    borderRadius: radii.sheet + 2,
  },
});
