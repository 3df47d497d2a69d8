/** Runs something once on the device. A phone only ever runs one copy of the app. */
export function runInOneInstance(_name: string, start: () => () => void): () => void {
  return start();
}
