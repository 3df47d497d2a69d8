import { rowAt, type ChartGeometry } from '@miradouro/domain/chart/geometry';
import { Platform, type GestureResponderEvent, type ViewProps } from 'react-native';

export interface RowCursor {
  index: number;
  last: number;
  rowsPerYear: number;
  moveTo: (index: number) => void;
}

const ADJUST = [{ name: 'increment' }, { name: 'decrement' }];

function browserControls(
  geometry: ChartGeometry,
  { index, last, rowsPerYear, moveTo }: RowCursor,
): object {
  const targets: Record<string, number> = {
    ArrowLeft: index - 1,
    ArrowDown: index - 1,
    ArrowRight: index + 1,
    ArrowUp: index + 1,
    PageDown: index - rowsPerYear,
    PageUp: index + rowsPerYear,
    Home: 0,
    End: last,
  };
  return {
    role: 'slider',
    tabIndex: 0,
    // Phones would read these as a percentage, so they get the value's text alone.
    'aria-valuemin': 0,
    'aria-valuemax': last,
    'aria-valuenow': index,
    onKeyDown: (event: KeyboardEvent): void => {
      const target = targets[event.key];
      if (target === undefined || event.altKey || event.metaKey) return;
      event.preventDefault();
      moveTo(target);
    },
    onMouseMove: ({ nativeEvent }: { nativeEvent: MouseEvent }): void =>
      moveTo(rowAt(geometry, nativeEvent.offsetX)),
  };
}

/** Moves a chart's cursor by tap, drag, mouse, keys and the screen reader's adjust gesture. */
export function cursorControls(geometry: ChartGeometry, cursor: RowCursor): ViewProps {
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    cursor.moveTo(rowAt(geometry, nativeEvent.locationX));
  const phoneControls: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ADJUST,
    onAccessibilityAction: ({ nativeEvent }) =>
      cursor.moveTo(cursor.index + (nativeEvent.actionName === 'increment' ? 1 : -1)),
  };
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: follow,
    onResponderMove: follow,
    ...(Platform.OS === 'web' ? browserControls(geometry, cursor) : phoneControls),
  };
}
