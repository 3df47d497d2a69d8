import { spacing } from '@miradouro/domain/design/tokens';
import { presentComparison } from '@miradouro/domain/figures/compare';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { Loading, Skeleton } from '../../components/skeleton';
import { words as commonWords } from '../../components/words';
import { useLanguage } from '../../lib/i18n/language';
import type { SeriesResult } from '../../lib/sync/use-series';
import { announce } from '../../platform/announce';
import { Chart } from '../chart/chart';
import { FiguresTable } from '../chart/figures-table';
import { RangePicker } from '../chart/range-picker';
import { ExportButton } from '../export/export-button';
import { Passage } from '../indicator/passage';
import { useSelection } from '../indicator/use-selection';
import { words as indicatorWords } from '../indicator/words';
import { words } from './words';

/** Two or more series on one chart and table, or why they cannot be. */
export function Comparison({ results }: { results: SeriesResult[] }): ReactNode {
  const language = useLanguage();
  const say = words[language];
  const [{ range }, select] = useSelection();
  const comparison = useMemo(
    () =>
      results.every((result) => result.status === 'ready')
        ? presentComparison(results, range, language)
        : null,
    [results, range, language],
  );
  const refusal = comparison?.refusal;
  useEffect(() => {
    if (refusal) announce(refusal);
  }, [refusal]);

  const unavailable = results.filter(({ status }) => status !== 'ready' && status !== 'loading');
  if (unavailable.length > 0) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={say.unavailableTitle}
        message={say.unavailableMessage}
        action={{
          label: commonWords[language].tryAgain,
          onPress: () => unavailable.forEach(({ retry }) => retry()),
        }}
      />
    );
  }
  if (!comparison) {
    return (
      <Loading>
        <Skeleton height={380} />
      </Loading>
    );
  }

  const { presentation } = comparison;
  const sources = new Set(presentation?.indicators.map(({ source }) => source));
  return (
    <>
      <Card>
        <View style={styles.controls}>
          <RangePicker
            value={presentation?.selection.range ?? range}
            onChange={(next) => select({ range: next })}
          />
          {presentation && <ExportButton presentation={presentation} />}
        </View>
        {presentation ? (
          <Chart presentation={presentation} summary={`${presentation.title}.`} />
        ) : (
          <EmptyState icon="information-outline" title={say.refusedTitle} message={refusal} />
        )}
      </Card>
      {presentation && <FiguresTable presentation={presentation} />}
      <Passage title={indicatorWords[language].source} text={[...sources].join('\n')} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
