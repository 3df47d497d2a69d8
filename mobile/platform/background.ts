import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The shortest that the systems allow. They may wait much longer. */
const INTERVAL_MINUTES = 15;

export interface BackgroundTask {
  setScheduled: (scheduled: boolean) => Promise<void>;
}

/** Call it as the bundle loads: the system starts a closed app for the task and renders nothing. */
export function defineBackgroundTask(
  name: string,
  work: () => Promise<boolean>,
): BackgroundTask | null {
  defineTask(name, async () =>
    (await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
  return {
    setScheduled: (scheduled) =>
      scheduled
        ? registerTaskAsync(name, { minimumInterval: INTERVAL_MINUTES })
        : unregisterTaskAsync(name),
  };
}
