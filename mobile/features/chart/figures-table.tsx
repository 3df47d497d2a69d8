import { formatLegend } from '@miradouro/domain/figures/cells';
import { rowsForReading, type Presentation } from '@miradouro/domain/figures/presentation';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { dotted } from '../../components/dotted';
import { Text } from '../../components/text';
import { useWords } from '../../lib/i18n/language';
import { useColumnWidth } from '../../lib/theme/column';
import { useTextScale } from '../../lib/theme/text-scale';
import { RevisionSheet } from './revision-sheet';
import { layoutTable, TABLE_INSET } from './table-layout';
import { FigureRow, HeadingRow, type RevisedCell } from './table-rows';
import { useGradually } from './use-gradually';
import { words } from './words';

/** A longer table starts folded to its newest rows, so that what follows it is within reach. */
const SHORT_TABLE = 12;
const FOLDED_ROWS = 6;
const CARD_BORDERS = 2;

interface TableProps {
  presentation: Presentation;
}

const Table = memo(function Table({ presentation }: TableProps): ReactNode {
  const say = useWords(words);
  const textScale = useTextScale();
  const available = useColumnWidth() - CARD_BORDERS;
  const [unfolded, setUnfolded] = useState(false);
  const [revised, setRevised] = useState<RevisedCell | null>(null);
  const { rows, legend, viewName, selection } = presentation;
  const isLong = rows.length > SHORT_TABLE;
  const count = isLong && !unfolded ? FOLDED_ROWS : rows.length;
  const wanted = useMemo(() => rowsForReading(presentation).slice(0, count), [presentation, count]);
  const layout = useMemo(
    () => layoutTable({ ...presentation, rows: wanted }, available, textScale),
    [presentation, wanted, available, textScale],
  );
  const shown = useGradually(wanted, SHORT_TABLE);

  // Under hundreds of rows the legend would be out of sight, so it then goes above them.
  const legendIsAbove = isLong && unfolded;
  const note = (text: string): ReactNode =>
    text !== '' && (
      <Text variant="caption" tone="muted" style={styles.note}>
        {text}
      </Text>
    );
  return (
    <>
      <Card flush>
        {note(
          dotted(
            selection.view !== 'values' && viewName,
            legendIsAbove && formatLegend(legend),
            layout.scrolls && say.scrollSideways,
          ),
        )}
        <ScrollView
          horizontal
          persistentScrollbar
          scrollEnabled={layout.scrolls}
          tabIndex={layout.scrolls ? 0 : undefined}
        >
          <View
            role="table"
            aria-label={`${say.table}: ${viewName}`}
            style={{ width: layout.width }}
          >
            <HeadingRow presentation={presentation} layout={layout} />
            {shown.map((row) => (
              <FigureRow
                key={row.key}
                presentation={presentation}
                layout={layout}
                row={row}
                onOpenRevision={setRevised}
              />
            ))}
          </View>
        </ScrollView>
        {!legendIsAbove && note(formatLegend(legend))}
        {isLong && (
          <Button
            kind="text"
            label={unfolded ? say.showFewer : say.showAll(rows.length)}
            trailingIcon={unfolded ? 'chevron-up' : 'chevron-down'}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </Card>
      {revised && <RevisionSheet {...revised} onClose={() => setRevised(null)} />}
    </>
  );
});

/** Follows a new range or view one frame after the chart, so as not to hold it back. */
export function FiguresTable({ presentation }: TableProps): ReactNode {
  const listed = useDeferredValue(presentation);
  if (listed.rows.length === 0) return null;
  return (
    <View aria-busy={listed !== presentation}>
      <Table presentation={listed} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: TABLE_INSET, paddingVertical: 10 },
});
