import { sizes, spacing } from '@miradouro/domain/design/tokens';
import type { Cell, Column, Presentation, Row } from '@miradouro/domain/figures/presentation';
import { speakCell, speakRow } from '@miradouro/domain/figures/spoken';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { FONTS } from '../../lib/theme/fonts';
import { usePalette } from '../../lib/theme/palette';
import { TABLE_INSET, type TableLayout } from './table-layout';
import { words } from './words';

// A browser's screen reader walks a table by its headers. A phone's has no tables, and reads rows whole.
const IS_WEB = Platform.OS === 'web';

export interface RevisedCell {
  cell: Cell;
  column: Column;
}

interface TablePartProps {
  presentation: Presentation;
  layout: TableLayout;
}

export function HeadingRow({ presentation, layout }: TablePartProps): ReactNode {
  const heading = { role: 'columnheader', variant: 'caption', tone: 'muted' } as const;
  return (
    <View role="row" aria-hidden={!IS_WEB} style={[styles.row, styles.headings]}>
      <Text {...heading} style={[styles.heading, { width: layout.labelWidth }]}>
        {presentation.rowHeading}
      </Text>
      {layout.columns.map(({ width, gutter }, index) => (
        <Text
          key={index}
          {...heading}
          style={[styles.number, styles.heading, styles.inset, { width, paddingRight: gutter }]}
        >
          {presentation.columns[index]?.heading}
        </Text>
      ))}
    </View>
  );
}

interface FigureRowProps extends TablePartProps {
  row: Row;
  onOpenRevision: (revised: RevisedCell) => void;
}

export const FigureRow = memo(function FigureRow({
  presentation,
  layout,
  row,
  onOpenRevision,
}: FigureRowProps): ReactNode {
  const { hairline } = usePalette();
  const { language } = presentation;
  const { seeRevision } = words[language];
  const entries = row.cells.flatMap((cell, index) => {
    const [column, room] = [presentation.columns[index], layout.columns[index]];
    return column && room ? { cell, column, ...room } : [];
  });

  const asSentence = (): ViewProps => {
    const revised = entries.filter(({ cell }) => cell.revisions.length > 0);
    return {
      accessible: true,
      accessibilityLabel: speakRow(presentation, row),
      accessibilityActions: revised.map(({ column }) => ({
        name: column.key,
        label: `${seeRevision}: ${column.heading}`,
      })),
      onAccessibilityAction: ({ nativeEvent }) => {
        const chosen = revised.find(({ column }) => column.key === nativeEvent.actionName);
        if (chosen) onOpenRevision(chosen);
      },
    };
  };

  return (
    <View
      {...(IS_WEB ? { role: 'row' } : asSentence())}
      style={[styles.row, styles.ruled, { borderColor: hairline }]}
    >
      <Text role="rowheader" variant="small" tabular style={{ width: layout.labelWidth }}>
        {row.label}
      </Text>
      {entries.map(({ cell, column, width, gutter }) => {
        const lettering = { variant: column.plotted ? 'label' : 'small', tabular: true } as const;
        const spoken = speakCell(cell, '', language);
        const semantics = { role: 'cell', 'aria-label': spoken } as const;
        if (cell.marker === '') {
          return (
            <Text
              key={column.key}
              {...semantics}
              {...lettering}
              style={[styles.number, { width, paddingRight: gutter }]}
            >
              {cell.text}
            </Text>
          );
        }
        const isRevised = cell.revisions.length > 0;
        const figure = (
          <>
            <Text
              {...lettering}
              tone={isRevised ? 'accent' : 'text'}
              style={isRevised && styles.revised}
            >
              {cell.text}
            </Text>
            <Text variant="tab" tone="muted" style={[styles.marker, { width: gutter }]}>
              {` ${cell.marker}`}
            </Text>
          </>
        );
        return (
          <View key={column.key} {...semantics} style={[styles.marked, { width }]}>
            {isRevised ? (
              <Touchable
                label={`${spoken}. ${seeRevision}`}
                onPress={() => onOpenRevision({ cell, column })}
                style={styles.marked}
              >
                {figure}
              </Touchable>
            ) : (
              figure
            )}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: TABLE_INSET },
  headings: { alignItems: 'flex-end', paddingVertical: 10 },
  heading: { fontFamily: FONTS.semibold },
  inset: { paddingLeft: TABLE_INSET },
  ruled: { minHeight: sizes.touchTarget, borderTopWidth: 1 },
  number: { textAlign: 'right' },
  marked: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  marker: { paddingBottom: spacing.sm },
  revised: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
