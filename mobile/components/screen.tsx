import { spacing } from '@miradouro/domain/design/tokens';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ScreenFrame, ScreenTop, useScrolling, type ScreenProps } from './screen-frame';

export function Screen({ children, ...screen }: ScreenProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  useScrollToTop(scroller);
  return (
    <ScreenFrame {...screen}>
      <ScrollView ref={scroller} {...useScrolling(screen)}>
        <View style={styles.content}>
          <ScreenTop {...screen} />
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.gap } });
