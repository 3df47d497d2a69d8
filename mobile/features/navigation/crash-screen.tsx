import { spacing } from '@miradouro/domain/design/tokens';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/empty-state';
import { useWords } from '../../lib/i18n/language';
import { SETTINGS } from '../../lib/settings/settings';
import { LookProvider } from '../../lib/theme/look-provider';
import { usePalette } from '../../lib/theme/palette';
import { words } from './words';

function Apology({ retry }: ErrorBoundaryProps): ReactNode {
  const say = useWords(words);
  const { background } = usePalette();
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: background }}
      contentContainerStyle={styles.page}
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="failed"
        title={say.crashed}
        message={say.crashedMessage}
        action={{ label: say.tryAgain, onPress: () => void retry() }}
      />
    </ScrollView>
  );
}

/** Replaces the whole app, Settings included, so it follows the system's language and colours. */
export function CrashScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <LookProvider settings={SETTINGS.initial}>
      <Apology {...props} />
    </LookProvider>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: spacing.padding },
});
