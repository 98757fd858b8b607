import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_PENDING_REQUESTS_PER_USER, SECOND_MS } from '@wardroom/contracts/common';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import { AppError } from '../app-error';
import type { Clock } from '../clock';
import { waitWithTimeout } from '../timeout';

const CONCURRENCY_PER_KEY = 2;
/** A request that takes longer waits for a provider or a model, so it releases its slot. */
const SLOT_TIMEOUT_MS = 250;
/** The bucket's capacity in seconds of the rate, for bursts such as a first sync. */
const BURST_SECONDS = 10;
/** A longer queue drains at the steady rate, because its burst would saturate the event loop. */
const MAX_UNPACED_QUEUE_LENGTH = 30;
const MAX_REJECTION_DELAY_MS = 500;
const MAX_KEY_COUNT = 10_000;

interface RequestQueue {
  runInSlot: LimitFunction;
  pendingCount: number;
  tokenCount: number;
  refilledAtMs: number;
}

/** Keeps one client from delaying another, with a token bucket and a queue for each key. */
export class RequestLimiter {
  readonly #queuesByKey = new LRUCache<string, RequestQueue>({
    max: MAX_KEY_COUNT,
    memoMethod: () => ({
      runInSlot: pLimit(CONCURRENCY_PER_KEY),
      pendingCount: 0,
      tokenCount: 0,
      refilledAtMs: 0,
    }),
  });

  constructor(
    private readonly requestsPerSecond: number,
    private readonly clock: Clock,
  ) {}

  async runRequest(key: string, handleRequest: () => Promise<Response>): Promise<Response> {
    const queue = this.#queuesByKey.memo(key);
    this.#refillTokens(queue);
    if (queue.pendingCount >= MAX_PENDING_REQUESTS_PER_USER)
      return rejectRequest(`more than ${MAX_PENDING_REQUESTS_PER_USER} requests in flight`);
    if (queue.tokenCount < 1)
      return rejectRequest(`more than ${this.requestsPerSecond} requests per second`);

    queue.tokenCount -= 1;
    queue.pendingCount += 1;
    try {
      const { response } = await queue.runInSlot(async () => {
        if (queue.runInSlot.pendingCount > MAX_UNPACED_QUEUE_LENGTH)
          await sleep((CONCURRENCY_PER_KEY * SECOND_MS) / this.requestsPerSecond);
        const response = handleRequest();
        await waitWithTimeout(response, SLOT_TIMEOUT_MS);
        // In an object, so that the slot does not wait for the promise.
        return { response };
      });
      return await response;
    } finally {
      queue.pendingCount -= 1;
    }
  }

  #refillTokens(queue: RequestQueue): void {
    const nowMs = this.clock.now().getTime();
    const elapsedSeconds = Math.max(0, nowMs - queue.refilledAtMs) / SECOND_MS;
    queue.tokenCount = Math.min(
      queue.tokenCount + elapsedSeconds * this.requestsPerSecond,
      BURST_SECONDS * this.requestsPerSecond,
    );
    queue.refilledAtMs = nowMs;
  }
}

/** The random delay keeps a client that retries at once from occupying the event loop. */
async function rejectRequest(message: string): Promise<never> {
  await sleep(randomInt(MAX_REJECTION_DELAY_MS));
  throw new AppError('rate_limited', message, { retryAfterSeconds: 1 });
}
