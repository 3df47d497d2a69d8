import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children after the first frame, so that they do not hold the chart back. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
