import { randomInt } from 'node:crypto';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { MAX_PENDING_REQUESTS_PER_USER, SECOND_MS } from '@wardroom/contracts/common';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import { AppError } from '../app-error';
import type { Clock } from '../clock';
import { waitWithTimeout } from '../timeout';

const CONCURRENCY_PER_USER = 2;
/** A request that takes longer waits for a provider or a model, so the user's next one starts. */
const SLOT_TIMEOUT_MS = 250;
/** An idle user saves up this many seconds of the rate, for bursts such as a first sync. */
const BURST_SECONDS = 10;
const MAX_REFUSAL_DELAY_MS = 500;
const MAX_TRACKED_USERS = 10_000;

interface UserQueue {
  runInSlot: LimitFunction;
  pendingCount: number;
  tokenCount: number;
  refilledAtMs: number;
}

/** Keeps one user's requests from delaying another's, with a token bucket and a queue for each. */
export class RequestLimiter {
  readonly #queuesByUserId = new LRUCache<string, UserQueue>({
    max: MAX_TRACKED_USERS,
    memoMethod: () => ({
      runInSlot: pLimit(CONCURRENCY_PER_USER),
      pendingCount: 0,
      tokenCount: 0,
      refilledAtMs: 0,
    }),
  });

  constructor(
    private readonly requestsPerSecond: number,
    private readonly clock: Clock,
  ) {}

  async runRequest(userId: string, handleRequest: () => Promise<Response>): Promise<Response> {
    const queue = this.#queuesByUserId.memo(userId);
    this.#refillTokens(queue);
    if (queue.pendingCount >= MAX_PENDING_REQUESTS_PER_USER)
      return refuseRequest(`more than ${MAX_PENDING_REQUESTS_PER_USER} requests in flight`);
    if (queue.tokenCount < 1)
      return refuseRequest(`more than ${this.requestsPerSecond} requests per second`);

    queue.tokenCount -= 1;
    queue.pendingCount += 1;
    try {
      const { response } = await queue.runInSlot(async () => {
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

  #refillTokens(queue: UserQueue): void {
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
async function refuseRequest(message: string): Promise<never> {
  await waitForDelay(randomInt(MAX_REFUSAL_DELAY_MS));
  throw new AppError('rate_limited', message, { retryAfterSeconds: 1 });
}
