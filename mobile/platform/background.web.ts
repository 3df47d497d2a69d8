import type { BackgroundTask } from './background';

/** A browser runs nothing for a page that is closed. */
export function defineBackgroundTask(): BackgroundTask | null {
  return null;
}
