import { sizes, spacing } from '@miradouro/domain/design/tokens';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from './text-scale';

/** The width of a screen's content, inside its margins. */
export function useColumnWidth(): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return Math.min(width - left - right, sizes.readableColumn) - 2 * spacing.padding;
}

/** Whether the text is so large for the screen that what sits side by side must stack. */
export function useIsCramped(): boolean {
  return useColumnWidth() / useTextScale() < 230;
}
