import { spacing } from '@miradouro/domain/design/tokens';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { ScreenFrame, ScreenTop, useScrolling, type ScreenProps } from './screen-frame';

interface ListScreenProps<Item> extends ScreenProps {
  data: readonly Item[];
  renderItem: (item: Item, index: number) => ReactNode;
  keyOf: (item: Item) => string;
  empty?: ReactNode;
  footer?: ReactNode;
}

/** A screen that is one long list, drawn as it scrolls. Children go above the list. */
export function ListScreen<Item>({
  data,
  renderItem,
  keyOf,
  empty,
  footer,
  children,
  ...screen
}: ListScreenProps<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null);
  useScrollToTop(list);
  return (
    <ScreenFrame {...screen}>
      <FlatList
        ref={list}
        {...useScrolling(screen)}
        data={data}
        keyExtractor={keyOf}
        initialNumToRender={12}
        renderItem={({ item, index }) => <>{renderItem(item, index)}</>}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTop {...screen} />
            {children}
          </View>
        }
        ListEmptyComponent={<View>{empty}</View>}
        ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  footer: { gap: spacing.gap, paddingTop: spacing.gap },
});
