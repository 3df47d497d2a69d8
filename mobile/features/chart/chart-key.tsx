import type { ChartGeometry } from '@miradouro/domain/chart/geometry';
import { breakPeriods } from '@miradouro/domain/chart/notes';
import { BREAK_DASH, keyShapes } from '@miradouro/domain/chart/shapes';
import { spacing } from '@miradouro/domain/design/tokens';
import { plottedCells, type Presentation, type Row } from '@miradouro/domain/figures/presentation';
import { figureWords } from '@miradouro/domain/figures/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/text';
import { usePalette } from '../../lib/theme/palette';
import { Shapes } from './drawing';

const [SWATCH_WIDTH, SWATCH_MIDDLE] = [30, 5];

function Swatch({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={SWATCH_WIDTH} height={2 * SWATCH_MIDDLE}>
        {children}
      </Svg>
    </View>
  );
}

interface ChartKeyProps {
  presentation: Presentation;
  row: Row;
  geometry: ChartGeometry;
}

/** Names each of several lines, with its value at the cursor, and explains the mark of a break. */
export function ChartKey({ presentation, row, geometry }: ChartKeyProps): ReactNode {
  const { muted } = usePalette();
  const lines = plottedCells(presentation, row);
  return (
    <>
      {lines.length > 1 &&
        lines.map(({ column, cell }, line) => (
          <View key={column.key} accessible style={styles.entry}>
            <Swatch>
              <Shapes shapes={keyShapes(geometry.shapes, line, SWATCH_WIDTH, SWATCH_MIDDLE)} />
            </Swatch>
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
      {geometry.breaks.length > 0 && (
        <View style={styles.entry}>
          <Swatch>
            <Path
              d={`M0 ${SWATCH_MIDDLE}H${SWATCH_WIDTH}`}
              stroke={muted}
              strokeDasharray={BREAK_DASH}
            />
          </Swatch>
          <Text variant="caption" tone="muted" style={styles.name}>
            {figureWords[presentation.language].break}
            {lines.length > 1 && ` (${breakPeriods(presentation)})`}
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
