import { sizes, spacing } from '@miradouro/domain/design/tokens';
import { useWindowDimensions } from 'react-native';

/** How far a full-width part reaches past the column: to a phone's edges, and no further. */
export function useBleed(): number {
  return useWindowDimensions().width <= sizes.readableColumn ? spacing.padding : 0;
}
