import { expect, it, onTestFinished, vi } from 'vitest';
import { createLogger } from '../logger';
import { startPeriodicTask } from './periodic-task';

const INTERVAL_MS = 1000;

async function runForThreeIntervals(task) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  startPeriodicTask(createLogger('silent'), 'test task', INTERVAL_MS, task);
  await vi.advanceTimersByTimeAsync(3 * INTERVAL_MS);
}

it('runs the task again after a failure', async () => {
  const task = vi.fn().mockRejectedValue(new Error('task failed'));

  await runForThreeIntervals(task);

  expect(task).toHaveBeenCalledTimes(3);
});

it('starts no run while one is in progress', async () => {
  const task = vi.fn(() => new Promise(() => {}));

  await runForThreeIntervals(task);

  expect(task).toHaveBeenCalledOnce();
});
