import type { ChartGeometry } from '@miradouro/domain/chart/geometry';
import type { Presentation, Row } from '@miradouro/domain/figures/presentation';
import { speakPoint } from '@miradouro/domain/figures/spoken';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGradually } from './use-gradually';
import { words } from './words';

const Point = memo(function Point(props: { presentation: Presentation; row: Row }): ReactNode {
  return (
    <View role="img" aria-label={speakPoint(props.presentation, props.row)} style={styles.point} />
  );
});

interface PointLabelsProps {
  presentation: Presentation;
  plot: ChartGeometry['plot'];
}

const Strips = memo(function Strips({ presentation, plot }: PointLabelsProps): ReactNode {
  const rows = useGradually(presentation.rows, 0);
  return (
    <View
      role="group"
      aria-label={words[presentation.language].points}
      style={[
        styles.strips,
        { left: plot.left, width: plot.right - plot.left, height: plot.bottom },
      ]}
    >
      {rows.map((row) => (
        <Point key={row.key} presentation={presentation} row={row} />
      ))}
    </View>
  );
});

/** An unseen, labelled strip over each point, for a browser's screen reader to walk. */
export function PointLabels({ presentation, plot }: PointLabelsProps): ReactNode {
  return <Strips presentation={useDeferredValue(presentation)} plot={useDeferredValue(plot)} />;
}

const styles = StyleSheet.create({
  strips: { position: 'absolute', top: 0, flexDirection: 'row', pointerEvents: 'none' },
  point: { flex: 1 },
});
