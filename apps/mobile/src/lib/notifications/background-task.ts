import {
    BackgroundTaskResult,
    registerTaskAsync,
    unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'marva-background-sync';
/** The shortest interval that Android allows. Either system may wait much longer. */
const MIN_INTERVAL_MINUTES = 15;

/** Call it at module scope: a background launch loads the bundle without mounting a component. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
    defineTask(TASK_NAME, () =>
        runTask().then(
            () => BackgroundTaskResult.Success,
            () => BackgroundTaskResult.Failed,
        ),
    );
}

export function setBackgroundTaskEnabled(isEnabled: boolean): Promise<void> {
    return isEnabled
        ? registerTaskAsync(TASK_NAME, {
              minimumInterval: MIN_INTERVAL_MINUTES,
          })
        : unregisterTaskAsync(TASK_NAME);
}
