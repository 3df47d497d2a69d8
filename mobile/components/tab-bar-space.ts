import { createContext } from 'react';
import { useTextScale } from '../lib/theme/text-scale';

export const TAB_LABEL_MAX_SCALE = 2;

/** From the safe area's foot to the top of the floating bar. */
export function useTabBarHeight(): number {
  return 62 + 14 * Math.min(useTextScale(), TAB_LABEL_MAX_SCALE);
}

/** How much of a screen's foot the floating bar covers. */
export const TabBarSpace = createContext(0);
