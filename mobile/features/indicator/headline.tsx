import type { Indicator } from '@miradouro/domain/api/catalog';
import { formatDate, formatDay, spellDate } from '@miradouro/domain/dates';
import { formatHeadlineChange } from '@miradouro/domain/figures/headline-change';
import { headlineFacts } from '@miradouro/domain/figures/headline-facts';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BigNumber } from '../../components/big-number';
import { dotted } from '../../components/dotted';
import { latestFigure } from '../../components/latest-figure';
import { Text } from '../../components/text';
import { useLanguage } from '../../lib/i18n/language';
import { words } from './words';

/** The latest value, its change on a year before, and when the next is due. */
export const Headline = memo(function Headline({ indicator }: { indicator: Indicator }): ReactNode {
  const language = useLanguage();
  const { text, period, spoken } = latestFigure(indicator, language);
  const change = formatHeadlineChange(indicator, language);
  const due = indicator.nextRelease;
  const next = (write: typeof formatDate): string | null =>
    due && `${words[language].nextRelease.toLowerCase()} ${write(due, language)}`;
  const trail = dotted(
    change?.reference,
    next(due && isThisYear(parseISO(due)) ? formatDay : formatDate),
  );
  return (
    <View
      accessible
      // In a browser, only this role has its label read in place of the arrow and the letters.
      role={Platform.OS === 'web' ? 'img' : undefined}
      aria-label={[spoken, change?.spoken, next(spellDate)].filter(Boolean).join(', ')}
      testID="headline"
    >
      <View style={styles.figure}>
        <BigNumber text={text} />
        <Text variant="small" tone="muted" style={styles.facts}>
          {indicator.latestPeriod === '' ? period : dotted(...headlineFacts(indicator, language))}
        </Text>
      </View>
      {trail !== '' && (
        <Text variant="small" tone="muted">
          {change && <Text variant="label">{change.amount} </Text>}
          {trail}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  facts: { flexShrink: 1 },
});
