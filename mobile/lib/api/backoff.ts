import type { Clock } from '../clock';

const FIRST_DELAY = 1000;
const LONGEST_DELAY = 60_000;

/** 1, 2, 4 s and so on, up to a minute. */
export function backoffDelay(failures: number): number {
  return Math.min(FIRST_DELAY * 2 ** (failures - 1), LONGEST_DELAY);
}

export interface Pauses {
  wait: (milliseconds: number) => Promise<void>;
  endAll: () => void;
}

/** Waits that can be cut short, for when the network comes back. */
export function createPauses(clock: Clock): Pauses {
  const waiting = new Set<() => void>();
  return {
    wait: (milliseconds) =>
      new Promise((resolve) => {
        const cancelTimer = clock.after(milliseconds, end);
        function end(): void {
          cancelTimer();
          waiting.delete(end);
          resolve();
        }
        waiting.add(end);
      }),
    endAll: () => waiting.forEach((end) => end()),
  };
}
