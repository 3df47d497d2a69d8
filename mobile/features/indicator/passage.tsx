import { spacing } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from '../../components/section';
import { Text } from '../../components/text';

export function Passage({ title, text }: { title: string; text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Section title={title}>
      <Text style={styles.text}>{text}</Text>
    </Section>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: spacing.xs } });
