import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { defineBackgroundTask, deviceBackgroundTask } from '@/adapters/backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));

it.each([
  ['success', () => Promise.resolve()],
  ['failed', () => Promise.reject(new Error('Network Error'))],
])('reports "%s" to the OS', async (expectedResult, run) => {
  defineBackgroundTask(run);

  const [, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe(expectedResult);
});

it('registers the task that it defined, at the shortest interval', async () => {
  defineBackgroundTask(jest.fn());

  await deviceBackgroundTask.register();

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});
