import { radii, sizes, spacing } from '@miradouro/domain/design/tokens';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../lib/i18n/language';
import { usePalette } from '../lib/theme/palette';
import { IconButton } from './icon-button';
import { Rising } from './rising';
import { Text } from './text';
import { words } from './words';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view under the content, which scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A dialog at the foot of a phone or the middle of a wide screen. It holds and returns focus. */
export function Sheet({ visible, title, onClose, footer, children }: SheetProps): ReactNode {
  const say = useWords(words);
  const { scrim, background, hairline } = usePalette();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width >= sizes.readableColumn;
  // A link, an alert or the browser's Back leaves the screen mounted, under another.
  const onScreen = useIsFocused();
  if (!visible || !onScreen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + spacing.lg }]}
      >
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Rising
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            wide && styles.floating,
            { backgroundColor: background, borderColor: hairline, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text variant="headline" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={say.close} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.content}>{footer}</View> : null}
        </Rising>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  floating: { borderWidth: 1, borderRadius: radii.sheet, marginBottom: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: spacing.sm,
    paddingTop: spacing.gap,
  },
  title: { flex: 1 },
  content: { padding: spacing.padding, paddingTop: spacing.sm, gap: spacing.gap },
});
