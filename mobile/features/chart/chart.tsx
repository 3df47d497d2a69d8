import { layoutChart } from '@miradouro/domain/chart/geometry';
import { chartWords } from '@miradouro/domain/chart/notes';
import { textWidth } from '@miradouro/domain/chart/text-width';
import { spacing } from '@miradouro/domain/design/tokens';
import { PERIODS_PER_YEAR } from '@miradouro/domain/figures/period';
import { plottedCells, type Presentation } from '@miradouro/domain/figures/presentation';
import { speakPoint } from '@miradouro/domain/figures/spoken';
import { useMemo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Text } from '../../components/text';
import { useWords } from '../../lib/i18n/language';
import { useColumnWidth, useIsCramped } from '../../lib/theme/column';
import { useTextScale } from '../../lib/theme/text-scale';
import { ChartKey } from './chart-key';
import { cursorControls, type RowCursor } from './cursor-controls';
import { Cursor, Drawing } from './drawing';
import { PointLabels } from './point-labels';
import { Tooltip } from './tooltip';
import { words } from './words';

const LABEL_SIZE = 11;
/** A card's padding and border. */
const CARD_INSET = spacing.padding + 1;

/** Rests on the latest value until the reader moves it, and keeps its period when the range changes. */
function useRowCursor(presentation: Presentation): RowCursor {
  const { rows, indicators } = presentation;
  const [chosenKey, setChosenKey] = useState<string>();
  const chosen = rows.findIndex(({ key }) => key === chosenKey);
  const latest = rows
    .map((row) => plottedCells(presentation, row)[0]?.cell.value !== null)
    .lastIndexOf(true);
  const last = rows.length - 1;
  return {
    index: [chosen, latest].find((index) => index >= 0) ?? last,
    last,
    rowsPerYear: PERIODS_PER_YEAR[indicators[0]?.periodicity ?? 'annual'],
    moveTo: (index) => setChosenKey(rows[Math.max(0, Math.min(last, index))]?.key),
  };
}

interface ChartProps {
  presentation: Presentation;
  /** What a screen reader says first. */
  summary: string;
}

/** A presentation's chart, as wide as the inside of a card. */
export function Chart({ presentation, summary }: ChartProps): ReactNode {
  const say = useWords(words);
  const cramped = useIsCramped();
  const width = useColumnWidth() - 2 * CARD_INSET;
  const fontSize = Math.round(LABEL_SIZE * useTextScale());
  const height = Math.round(Math.max(150, width * 0.36) + 3.5 * fontSize);
  const geometry = useMemo(
    () => layoutChart(presentation, { width, height, fontSize }),
    [presentation, width, height, fontSize],
  );
  const cursor = useRowCursor(presentation);
  const { rows, unit, viewName, notice } = presentation;
  const row = rows[cursor.index];

  if (!row || geometry.shapes.length === 0) {
    return (
      <Text tone="muted" style={styles.nothing}>
        {chartWords[presentation.language].nothingToDraw}
      </Text>
    );
  }
  const unitFitsBeside = !cramped && textWidth(unit, fontSize) <= geometry.plot.left + spacing.sm;
  return (
    <View>
      <View style={unitFitsBeside ? styles.beside : styles.stacked}>
        <Text variant="caption" tone="muted" testID="axis-unit">
          {unit}
        </Text>
        <Tooltip presentation={presentation} row={row} along={(cursor.index + 0.5) / rows.length} />
      </View>
      <View>
        <View
          {...cursorControls(geometry, cursor)}
          aria-label={`${summary} ${say.chart}: ${viewName}.`}
          aria-valuetext={speakPoint(presentation, row)}
          style={styles.surface}
        >
          {/* Touches must land on the view above, since they are measured from their target. */}
          <View style={styles.picture}>
            <Svg width={width} height={height}>
              <Drawing geometry={geometry} />
              <Cursor geometry={geometry} row={cursor.index} />
            </Svg>
          </View>
        </View>
        {Platform.OS === 'web' && <PointLabels presentation={presentation} plot={geometry.plot} />}
      </View>
      <ChartKey presentation={presentation} row={row} geometry={geometry} />
      {notice !== null && (
        <Text variant="small" tone="muted" style={styles.notice}>
          {notice}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  nothing: { textAlign: 'center', paddingVertical: 2 * spacing.lg },
  beside: { flexDirection: 'row', gap: spacing.xs },
  stacked: { gap: spacing.xs },
  surface: { userSelect: 'none' },
  picture: { pointerEvents: 'none' },
  notice: { paddingTop: spacing.gap },
});
