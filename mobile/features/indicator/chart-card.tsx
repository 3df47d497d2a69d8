import { spacing } from '@miradouro/domain/design/tokens';
import { formatPeriod } from '@miradouro/domain/figures/period';
import { indexBases } from '@miradouro/domain/figures/present-indicator';
import type { IndicatorSeries, Presentation } from '@miradouro/domain/figures/presentation';
import { CHART_KINDS, type Selection } from '@miradouro/domain/figures/selection';
import { figureWords } from '@miradouro/domain/figures/words';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Chip, ChipRow } from '../../components/chip';
import { Segmented } from '../../components/segmented';
import { Chart } from '../chart/chart';
import { RangePicker } from '../chart/range-picker';
import { BaseSheet } from './base-sheet';
import { ViewSheet } from './view-sheet';
import { words } from './words';

interface ChartCardProps {
  source: IndicatorSeries;
  presentation: Presentation;
  summary: string;
  onSelect: (changes: Partial<Selection>) => void;
}

export function ChartCard({ source, presentation, summary, onSelect }: ChartCardProps): ReactNode {
  const [sheet, setSheet] = useState<'view' | 'base' | null>(null);
  const { indicator, series } = source;
  const { language, selection } = presentation;
  const { range, view, base, chart } = selection;
  const say = words[language];
  const viewName = figureWords[language].views[view];
  const kinds = CHART_KINDS.map((value) => ({
    value,
    label: say[value],
    icon: `chart-${value}` as const,
  }));
  const close = (): void => setSheet(null);
  const choose = (changes: Partial<Selection>): void => {
    close();
    onSelect(changes);
  };

  return (
    <>
      <Card>
        {view !== 'years' && (
          <View style={styles.controls}>
            <RangePicker value={range} onChange={(next) => onSelect({ range: next })} />
            <Segmented
              label={say.chartKind}
              value={chart}
              options={kinds}
              onChange={(next) => onSelect({ chart: next })}
            />
          </View>
        )}
        <Chart presentation={presentation} summary={summary} />
        <ChipRow>
          <Chip
            label={viewName}
            spokenLabel={`${say.view}: ${viewName}`}
            trailingIcon="chevron-down"
            onPress={() => setSheet('view')}
          />
          {base !== null && (
            <Chip
              label={formatPeriod(base, language)}
              spokenLabel={`${say.baseTitle}: ${formatPeriod(base, language)}`}
              trailingIcon="chevron-down"
              onPress={() => setSheet('base')}
            />
          )}
          <View style={styles.trailing}>
            <Button
              kind="text"
              label={say.compare}
              href={`/compare?ids=${indicator.id}&range=${range}`}
            />
          </View>
        </ChipRow>
      </Card>
      {sheet === 'view' && (
        <ViewSheet
          periodicity={indicator.periodicity}
          value={view}
          onChoose={(next) => choose({ view: next })}
          onClose={close}
        />
      )}
      {sheet === 'base' && base !== null && (
        <BaseSheet
          bases={indexBases(series.observations)}
          value={base}
          onChoose={(next) => choose({ base: next })}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { marginLeft: 'auto' },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
