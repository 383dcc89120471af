import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler } from '../core/device';

const REFRESH_TASK_NAME = 'refresh-forecasts';
/** A lower bound. An installed app keeps its registered interval until the task is unregistered. */
const REFRESH_INTERVAL_MINUTES = 180;

/**
 * Call this at the entry's module scope: a headless start mounts no component, and the task manager
 * unregisters a task that fires while undefined. `runRefresh` resolves with true on success.
 */
export function defineRefreshTask(runRefresh: () => Promise<boolean>): void {
  defineTask(REFRESH_TASK_NAME, async () =>
    (await runRefresh()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}

export const backgroundScheduler: BackgroundScheduler = {
  registerRefreshTask: () =>
    registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MINUTES }),
};
