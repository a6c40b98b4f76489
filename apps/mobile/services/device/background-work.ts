import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'fetch-notifications';

/** The shortest that Android allows. Either system may wait much longer. */
const INTERVAL_MINUTES = 15;

export function defineBackgroundWork(work: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function startBackgroundWork(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}

export function stopBackgroundWork(): Promise<void> {
  return unregisterTaskAsync(TASK_NAME);
}
