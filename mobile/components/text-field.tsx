import { radii, spacing } from '@miradouro/domain/design/tokens';
import { useId, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../lib/theme/palette';
import { useInputLook } from './input-look';
import { Text } from './text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Under the field, until an error takes its place. */
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, ...input }: TextFieldProps): ReactNode {
  const palette = usePalette();
  const look = useInputLook();
  const noteId = useId();
  const note = error ?? hint;
  const tone = error ? 'failed' : 'muted';
  return (
    <View style={styles.field}>
      <Text variant="label" style={styles.words}>
        {label}
      </Text>
      <TextInput
        {...look}
        {...input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={note ? noteId : undefined}
        accessibilityHint={note}
        style={[
          look.style,
          styles.input,
          input.multiline && styles.tall,
          { borderColor: palette[tone] },
        ]}
      />
      {note ? (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="small"
          tone={tone}
          style={styles.words}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  words: { paddingHorizontal: spacing.xs },
  input: { minHeight: 48, padding: spacing.gap, borderWidth: 1, borderRadius: radii.card },
  tall: { minHeight: 120, textAlignVertical: 'top' },
});
