import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { Capabilities } from '../capabilities';
import { hasNativeErrorCode } from './error-code';
import { headlessTasks } from './specs/NativeHeadlessTasks';

const PAUSED_APP_TASK_NAME = 'PausedAppFetch';

const FETCH_CONFIG = {
  /** In minutes. Neither system allows less. */
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

interface FetchEvent {
  taskId: string;
  timeout?: boolean;
}

export function registerBackgroundFetch(
  task: () => Promise<void>,
  reportError: Capabilities['reportError'],
): void {
  async function handleFetch({ taskId, timeout }: FetchEvent): Promise<void> {
    if (!timeout) await task().catch(reportError);
    BackgroundFetch.finish(taskId);
  }

  // The library starts a headless task only for a terminated Android app. A paused one needs it
  // too: its timers run only during such a task, and the database's write queue uses a timer.
  function startFetch(taskId: string): void {
    if (headlessTasks) headlessTasks.startTask(PAUSED_APP_TASK_NAME, taskId);
    else void handleFetch({ taskId });
  }

  BackgroundFetch.registerHeadlessTask(handleFetch);
  AppRegistry.registerHeadlessTask(PAUSED_APP_TASK_NAME, () => handleFetch);
  BackgroundFetch.configure(FETCH_CONFIG, startFetch, taskId =>
    BackgroundFetch.finish(taskId),
  ).catch((error: unknown) => {
    // iOS rejects with this code while Background App Refresh is off.
    if (!hasNativeErrorCode(error, ['configure'])) reportError(error);
  });
}
