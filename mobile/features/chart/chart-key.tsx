import { BREAK_DASH, LINE_DASHES, LINE_WIDTH } from '@miradouro/domain/chart/shapes';
import { spacing } from '@miradouro/domain/design/tokens';
import { plottedCells, type Presentation, type Row } from '@miradouro/domain/figures/presentation';
import { figureWords } from '@miradouro/domain/figures/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, type LineProps } from 'react-native-svg';
import { Text } from '../../components/text';
import { usePalette } from '../../lib/theme/palette';

function Swatch(stroke: LineProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={30} height={4}>
        <Line x1={1} x2={29} y1={2} y2={2} {...stroke} />
      </Svg>
    </View>
  );
}

interface ChartKeyProps {
  presentation: Presentation;
  row: Row;
  hasBreaks: boolean;
}

/** Names each of several lines, with its value at the cursor, and explains the mark of a break. */
export function ChartKey({ presentation, row, hasBreaks }: ChartKeyProps): ReactNode {
  const { series, muted } = usePalette();
  const lines = plottedCells(presentation, row);
  return (
    <>
      {lines.length > 1 &&
        lines.map(({ column, cell }, line) => (
          <View key={column.key} accessible style={styles.entry}>
            <Swatch
              stroke={series[line]}
              strokeWidth={LINE_WIDTH}
              strokeDasharray={LINE_DASHES[line]}
              strokeLinecap="round"
            />
            <View style={styles.texts}>
              <Text variant="small" tone="muted" style={styles.name}>
                {column.heading}
              </Text>
              <Text variant="label" tabular style={styles.value}>
                {`${cell.text} ${cell.marker}`.trim()}
              </Text>
            </View>
          </View>
        ))}
      {hasBreaks && (
        <View style={styles.entry}>
          <Swatch stroke={muted} strokeDasharray={BREAK_DASH} />
          <Text variant="caption" tone="muted" style={styles.name}>
            {figureWords[presentation.language].break}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  value: { flexShrink: 1 },
});
