import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createFairQueue } from './fair-queue';

it("runs another user's task before the rest of a backlog", async () => {
  const enqueueTask = createFairQueue(1);
  const order = [];

  await Promise.all(
    ['ada', 'ada', 'ada', 'ben'].map(userId => enqueueTask(userId, async () => order.push(userId))),
  );

  expect(order).toEqual(['ada', 'ben', 'ada', 'ada']);
});

it('starts at most `concurrency` tasks, of different users', async () => {
  const enqueueTask = createFairQueue(2);
  const startedUserIds = [];

  for (const userId of ['ada', 'ada', 'ben', 'cy']) {
    void enqueueTask(userId, () => new Promise(() => startedUserIds.push(userId)));
  }
  await setImmediate();

  expect(startedUserIds).toEqual(['ada', 'ben']);
});

it("continues a user's backlog after a failure", async () => {
  const enqueueTask = createFairQueue(1);

  const results = await Promise.allSettled([
    enqueueTask('ada', () => Promise.reject(new Error('task failed'))),
    enqueueTask('ada', async () => 'result'),
  ]);

  expect(results[1]).toEqual({ status: 'fulfilled', value: 'result' });
});
