import { radii, spacing } from '@miradouro/domain/design/tokens';
import type { Href } from 'expo-router';
import { memo, useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useWords } from '../lib/i18n/language';
import { usePalette } from '../lib/theme/palette';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { useInputLook } from './input-look';
import { Text } from './text';
import { Touchable } from './touchable';
import { words } from './words';

const Magnifier = memo(function Magnifier(): ReactNode {
  return (
    <View style={styles.magnifier}>
      <Icon name="magnify" color={usePalette().muted} />
    </View>
  );
});

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  const say = useWords(words);
  const { hairline, muted } = usePalette();
  const look = useInputLook();
  const field = useRef<TextInput>(null);
  const { onChangeText } = input;
  const clear = useCallback((): void => {
    onChangeText('');
    field.current?.focus();
  }, [onChangeText]);
  return (
    <View style={styles.frame}>
      <TextInput
        {...look}
        {...input}
        ref={field}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={120}
        style={[
          look.style,
          styles.pill,
          input.value !== '' && styles.filled,
          { borderColor: hairline },
        ]}
      />
      <Magnifier />
      {input.value !== '' && (
        <View style={styles.clear}>
          <IconButton icon="close" label={say.clearSearch} color={muted} onPress={clear} />
        </View>
      )}
    </View>
  );
}

/** Looks like the field, and leads to the screen that has it. */
export function SearchLink({ label, href }: { label: string; href: Href }): ReactNode {
  const { card, hairline } = usePalette();
  return (
    <Touchable
      href={href}
      label={label}
      style={[styles.frame, styles.pill, { backgroundColor: card, borderColor: hairline }]}
    >
      <Magnifier />
      <Text tone="muted" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  pill: {
    minHeight: 46,
    paddingLeft: 46,
    paddingRight: spacing.padding,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  filled: { paddingRight: 46 },
  magnifier: { position: 'absolute', left: spacing.padding, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 2 },
});
