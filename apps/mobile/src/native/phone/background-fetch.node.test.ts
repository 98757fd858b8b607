import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { registerBackgroundFetch } from './background-fetch';

const mockNativeModules = { headlessTasks: null };

jest.mock('react-native', () => ({ AppRegistry: { registerHeadlessTask: jest.fn() } }));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('./specs/NativeHeadlessTasks', () => ({
  get headlessTasks() {
    return mockNativeModules.headlessTasks;
  },
}));

const flushPromises = () => new Promise(setImmediate);

function registerTask(headlessTasks = null) {
  jest.clearAllMocks();
  mockNativeModules.headlessTasks = headlessTasks;
  const task = jest.fn(async () => {});
  const reportError = jest.fn();
  registerBackgroundFetch(task, reportError);
  const [, emitFetch] = BackgroundFetch.configure.mock.lastCall;
  return { task, reportError, emitFetch };
}

it('finishes a fetch whose task fails', async () => {
  const { task, emitFetch } = registerTask();
  task.mockRejectedValue(new Error('disk is full'));

  emitFetch('fetch-1');
  await flushPromises();

  expect(BackgroundFetch.finish.mock.calls).toEqual([['fetch-1']]);
});

it('runs the task of a paused Android app as a headless task', () => {
  const startTask = jest.fn();
  const { task, emitFetch } = registerTask({ startTask });

  emitFetch('fetch-1');

  const [registeredName] = AppRegistry.registerHeadlessTask.mock.lastCall;
  expect(startTask.mock.calls).toEqual([[registeredName, 'fetch-1']]);
  expect(task).not.toHaveBeenCalled();
});

it('does not run the task for the timeout event of a terminated app', async () => {
  const { task } = registerTask();
  const [handleEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

  await handleEvent({ taskId: 'fetch-1', timeout: true });

  expect(task).not.toHaveBeenCalled();
});

it('reports no error while Background App Refresh is off', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce({ code: 'configure' });

  const { reportError } = registerTask();
  await flushPromises();

  expect(reportError).not.toHaveBeenCalled();
});
