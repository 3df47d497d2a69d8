import { sizes, spacing } from '@miradouro/domain/design/tokens';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../lib/i18n/language';
import { usePageTitle } from '../platform/page-title';
import { IconButton } from './icon-button';
import { Text } from './text';
import { words } from './words';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows Back. This is where it leads when the screen was opened straight from a link. */
  back?: Href;
  breadcrumb?: string;
  actions?: ReactNode;
}

/** Stays at the top of an inner screen while its content scrolls. */
export function BackBar({ back, breadcrumb, actions }: HeaderProps): ReactNode {
  const say = useWords(words);
  if (!back) return null;
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace(back));
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-left" label={say.back} onPress={goBack} />
      <Text variant="small" tone="muted" numberOfLines={2} style={styles.breadcrumb}>
        {breadcrumb}
      </Text>
      {actions}
    </View>
  );
}

export function ScreenTitle({ title, subtitle, back, actions }: HeaderProps): ReactNode {
  usePageTitle(title);
  return (
    <View>
      <View style={styles.heading}>
        <Text
          variant={back ? 'headline' : 'title'}
          role="heading"
          aria-level={1}
          maxFontSizeMultiplier={back ? 2 : 1.75}
          style={styles.title}
        >
          {title}
        </Text>
        {!back && actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      {subtitle ? (
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readableColumn,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  breadcrumb: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  // A touch target is taller than the title, and must not push it down.
  actions: { flexDirection: 'row', maxWidth: '100%', marginVertical: -5 },
});
