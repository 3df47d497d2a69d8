import { radii, spacing } from '@miradouro/domain/design/tokens';
import { plottedCells, type Presentation, type Row } from '@miradouro/domain/figures/presentation';
import { cellInWords, markersInWords } from '@miradouro/domain/figures/spoken';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted } from '../../components/dotted';
import { Text } from '../../components/text';
import { usePalette } from '../../lib/theme/palette';

interface TooltipProps {
  presentation: Presentation;
  row: Row;
  /** How far along the chart the row is, from 0 to 1. */
  along: number;
}

/** Slides in a lane above the plot, where it hides no data and no finger hides it. */
export function Tooltip({ presentation, row, along }: TooltipProps): ReactNode {
  const { raised } = usePalette();
  const { language, unit } = presentation;
  const [first, second] = plottedCells(presentation, row);
  // The values of several lines are in the key.
  const cell = second ? undefined : first?.cell;
  return (
    <View aria-hidden style={styles.lane}>
      <View style={{ flexGrow: along }} />
      <View testID="tooltip" style={[styles.bubble, { backgroundColor: raised }]}>
        {cell && (
          <Text variant="caption" tone="muted">
            {dotted(row.label, ...markersInWords(cell, language))}
          </Text>
        )}
        <Text variant="label" tabular>
          {cell ? cellInWords(cell, unit, language) : row.label}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - along }} />
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.iconTile,
  },
});
