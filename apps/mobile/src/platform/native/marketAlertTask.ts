import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh-market-alert';
/** A lower bound: the system decides when the task runs. */
const TASK_INTERVAL_MIN = 4 * 60;

/** Call it at module scope: the system can start the app for the task alone, and mount no view. */
export function defineMarketAlertTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function setMarketAlertTaskEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MIN })
    : unregisterTaskAsync(TASK_NAME);
}
