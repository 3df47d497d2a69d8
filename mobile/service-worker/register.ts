/** A phone already holds the app's files. */
export const registerServiceWorker: (apiUrl: string) => Promise<void> = async () => undefined;
