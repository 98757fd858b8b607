import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createLogger } from '../logger';
import { startClaimLoop } from './claim-loop';

const INTERVAL_MS = 100;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Each row is processed until the test settles its entry in `tasks`. */
function startLoop(dueRows) {
  const tasks = [];
  const loop = startClaimLoop(createLogger('silent'), {
    name: 'test',
    concurrency: 2,
    intervalMs: INTERVAL_MS,
    claimRows: async maxCount => dueRows.splice(0, maxCount),
    processRow: row => new Promise((resolve, reject) => tasks.push({ row, resolve, reject })),
  });
  return { loop, tasks };
}

it('claims no more rows than its concurrency', async () => {
  const { tasks } = startLoop(['a', 'b', 'c']);

  await vi.advanceTimersByTimeAsync(3 * INTERVAL_MS);

  expect(tasks.map(task => task.row)).toEqual(['a', 'b']);
});

it('claims the next row when one fails, while another still hangs', async () => {
  const { tasks } = startLoop(['a', 'b', 'c']);
  await vi.advanceTimersByTimeAsync(INTERVAL_MS);

  tasks[1].reject(new Error('row b failed'));
  await vi.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(tasks.map(task => task.row)).toEqual(['a', 'b', 'c']);
});

it('stops after the rows in progress', async () => {
  const { loop, tasks } = startLoop(['a']);
  await vi.advanceTimersByTimeAsync(INTERVAL_MS);
  const steps = [];

  const stopped = loop.stop().then(() => steps.push('stopped'));
  await vi.advanceTimersByTimeAsync(INTERVAL_MS);
  steps.push('processed');
  tasks[0].resolve();
  await stopped;

  expect(steps).toEqual(['processed', 'stopped']);
});
