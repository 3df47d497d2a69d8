import type { Clock } from '@miradouro/mobile/lib/clock';
import { setImmediate } from 'node:timers/promises';

export interface ManualClock extends Clock {
  /** Runs the timers that fall due, and lets the promises behind each one settle. */
  advance: (milliseconds?: number) => Promise<void>;
  dropTimers: () => void;
}

export function createManualClock(start: string): ManualClock {
  const timers = new Set<{ due: number; action: () => void }>();
  let time = Date.parse(start);
  return {
    now: () => new Date(time),
    random: () => 0.5,
    after: (milliseconds, action) => {
      const timer = { due: time + milliseconds, action };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    dropTimers: () => timers.clear(),
    advance: async (milliseconds = 0) => {
      const end = time + milliseconds;
      for (;;) {
        await setImmediate();
        const [next] = [...timers].sort((one, other) => one.due - other.due);
        if (!next || next.due > end) break;
        timers.delete(next);
        time = next.due;
        next.action();
      }
      time = end;
    },
  };
}
