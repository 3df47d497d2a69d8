/** Time and chance, handed in so that a test can replay them. */
export interface Clock {
  now: () => Date;
  /** Returns a function that cancels the timer. */
  after: (milliseconds: number, action: () => void) => () => void;
  /** From 0 up to 1. */
  random: () => number;
}

export const systemClock: Clock = {
  now: () => new Date(),
  after: (milliseconds, action) => {
    const timer = setTimeout(action, milliseconds);
    return () => clearTimeout(timer);
  },
  random: Math.random,
};
