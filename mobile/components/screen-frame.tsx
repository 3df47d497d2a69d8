import { spacing } from '@miradouro/domain/design/tokens';
import { useIsFocused } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  StyleSheet,
  useWindowDimensions,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../features/offline/offline-banner';
import { useColumnWidth } from '../lib/theme/column';
import { usePalette } from '../lib/theme/palette';
import { tick } from '../platform/haptics';
import { BackBar, ScreenTitle, type HeaderProps } from './screen-header';
import { TabBarSpace } from './tab-bar-space';

export interface ScreenProps extends HeaderProps {
  /** Turns on pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

/** What surrounds a screen's scrolling part: safe areas, room for the keyboard, and Back. */
export function ScreenFrame({ children, ...header }: ScreenProps): ReactNode {
  const { background } = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  // In a browser, a tab behind another would still take the keyboard's focus.
  const behind = !useIsFocused() && Platform.OS === 'web';
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.frame,
        behind && styles.hidden,
        { backgroundColor: background, paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <BackBar {...header} />
      {children}
    </KeyboardAvoidingView>
  );
}

/** What every screen's scrolling part starts with. */
export function ScreenTop(header: HeaderProps): ReactNode {
  return (
    <>
      <OfflineBanner />
      <ScreenTitle {...header} />
    </>
  );
}

/** Keeps a scroll view's content in the readable column and clear of the tab bar. */
export function useScrolling({ back, onRefresh }: ScreenProps): ScrollViewProps {
  const { accent, raised } = usePalette();
  const { bottom, left, right } = useSafeAreaInsets();
  const margins = useWindowDimensions().width - left - right - useColumnWidth();
  const [refreshing, setRefreshing] = useState(false);
  const pull = (): void => {
    tick();
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  };
  return {
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={pull}
        tintColor={accent}
        colors={[accent]}
        progressBackgroundColor={raised}
      />
    ),
    contentContainerStyle: {
      paddingHorizontal: margins / 2,
      paddingTop: back ? spacing.xs : spacing.lg,
      paddingBottom: bottom + use(TabBarSpace) + spacing.lg,
    },
  };
}

const styles = StyleSheet.create({ frame: { flex: 1 }, hidden: { display: 'none' } });
