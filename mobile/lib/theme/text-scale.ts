import { createContext, use } from 'react';

export const TextScaleContext = createContext(1);

/** How much larger than standard the reader wants text: 2 at 200%. */
export function useTextScale(): number {
  return use(TextScaleContext);
}
