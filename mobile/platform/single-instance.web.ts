/** Runs something in one of the app's tabs. Another takes over when that one closes or freezes. */
export function runInOneInstance(name: string, start: () => () => void): () => void {
  // Browsers offer locks only over HTTPS and on localhost.
  if (!('locks' in navigator)) return start();
  let turn: AbortController;

  function queue(): void {
    turn = new AbortController();
    const { signal } = turn;
    const run = async (): Promise<void> => {
      if (signal.aborted) return;
      const stop = start();
      await new Promise((resolve) => signal.addEventListener('abort', resolve));
      stop();
    };
    navigator.locks.request(name, { signal }, run).catch((error: unknown) => {
      if (!signal.aborted) throw error;
    });
  }
  const leave = (): void => turn.abort();

  document.addEventListener('freeze', leave);
  document.addEventListener('resume', queue);
  queue();
  return () => {
    document.removeEventListener('freeze', leave);
    document.removeEventListener('resume', queue);
    leave();
  };
}
