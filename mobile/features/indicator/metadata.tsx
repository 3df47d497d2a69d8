import type { Indicator } from '@miradouro/domain/api/catalog';
import { formatDate } from '@miradouro/domain/dates';
import { spacing } from '@miradouro/domain/design/tokens';
import { periodicityWords } from '@miradouro/domain/figures/period';
import { textOf, unitOf } from '@miradouro/domain/language';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useLanguage } from '../../lib/i18n/language';
import { Passage } from './passage';
import { words } from './words';

interface MetadataProps {
  indicator: Indicator;
  theme: string;
  subtheme: string;
}

export const Metadata = memo(function Metadata({
  indicator,
  theme,
  subtheme,
}: MetadataProps): ReactNode {
  const language = useLanguage();
  const say = words[language];
  const { nextRelease } = indicator;
  const facts = [
    [say.unit, unitOf(indicator, language)],
    [say.periodicity, periodicityWords[language][indicator.periodicity]],
    [say.source, indicator.source],
    [say.lastUpdate, formatDate(indicator.lastUpdated, language)],
    [say.nextRelease, nextRelease ? formatDate(nextRelease, language) : say.notScheduled],
    [say.theme, theme],
    [say.subtheme, subtheme],
    [say.code, indicator.code],
  ].filter(([, fact]) => fact !== '');
  return (
    <>
      <Passage title={say.definition} text={textOf(indicator, 'definition', language)} />
      <Section title={say.details}>
        <Card flush>
          {facts.map(([name, fact]) => (
            <View key={name} accessible style={styles.fact}>
              <Text variant="small" tone="muted" style={styles.text}>
                {name}
              </Text>
              <Text variant="small" style={styles.text}>
                {fact}
              </Text>
            </View>
          ))}
        </Card>
      </Section>
    </>
  );
});

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.padding,
    padding: spacing.gap,
  },
  text: { flexShrink: 1 },
});
