import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'fetchUnseenNotifications';
/** The shortest interval that Android accepts. Both systems treat it as a lower bound. */
const MIN_INTERVAL_MINUTES = 15;

export interface BackgroundTask {
  register(): Promise<void>;
  unregister(): Promise<void>;
}

/** Call it at the top level of the entry point: the OS may start the app without rendering it. */
export function defineBackgroundTask(run: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const deviceBackgroundTask: BackgroundTask = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
