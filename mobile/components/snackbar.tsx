import { radii, sizes, spacing } from '@miradouro/domain/design/tokens';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { usePalette } from '../lib/theme/palette';
import { announce } from '../platform/announce';
import { Button } from './button';
import { useTabBarHeight } from './tab-bar-space';
import { Text } from './text';

interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
}

const SHOWN_MS = { plain: 5000, withAction: 10_000 };

const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));
const dismiss = (): void => useNotice.setState({ notice: null });

/** Shows a short message at the foot of the screen, and speaks it. */
export function showSnackbar(message: string, action?: Notice['action']): void {
  useNotice.setState({ notice: { message, action } });
  announce(message);
}

export function SnackbarHost(): ReactNode {
  const { notice } = useNotice();
  const { raised, muted, shadow } = usePalette();
  const bottom = useSafeAreaInsets().bottom + useTabBarHeight() + spacing.sm;
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(dismiss, notice.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [notice]);
  useEffect(() => dismiss, []);
  if (!notice) return null;

  const { message, action } = notice;
  const act = (): void => {
    dismiss();
    action?.onPress();
  };
  return (
    <View style={[styles.place, { bottom }]}>
      <View
        style={[styles.bar, { backgroundColor: raised, borderColor: muted, boxShadow: shadow }]}
      >
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
        {action && <Button kind="text" label={action.label} onPress={act} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: spacing.padding,
    right: spacing.padding,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: 480,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: radii.card,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: '60%', padding: spacing.gap },
});
