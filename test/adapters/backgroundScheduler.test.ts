import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { backgroundScheduler, defineRefreshTask } from '../../src/adapters/backgroundScheduler';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

it('registers the defined task with an interval of 180 minutes', async () => {
  defineRefreshTask(async () => true);
  await backgroundScheduler.registerRefreshTask();
  const [taskName] = jest.mocked(defineTask).mock.lastCall!;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 180 });
});

it.each([
  ['Success', true],
  ['Failed', false],
] as const)('reports %s when the refresh resolves with %s', async (resultName, isSuccessful) => {
  defineRefreshTask(async () => isSuccessful);
  const [, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  expect(await executeTask({} as TaskManagerTaskBody)).toBe(BackgroundTaskResult[resultName]);
});
