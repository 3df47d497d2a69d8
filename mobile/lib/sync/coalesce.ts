/**
 * Runs work that never rejects, one run at a time. All calls made during a run share the next one,
 * since the present run may have begun too early for them.
 */
export function coalesce<T>(work: () => Promise<T>): () => Promise<T> {
  let running: Promise<T> | null = null;
  let next: Promise<T> | null = null;
  return function run(): Promise<T> {
    if (!running) return (running = work().finally(() => (running = null)));
    return (next ??= running.then(() => {
      next = null;
      return run();
    }));
  };
}
