import { getAccountEndpoint } from '@wardroom/contracts/account';
import { refreshTokensEndpoint } from '@wardroom/contracts/auth';
import { getHealthEndpoint, MAX_PENDING_REQUESTS_PER_USER } from '@wardroom/contracts/common';
import { describe, expect, it } from 'vitest';
import { fetchEndpoint } from '../../../../../dev/api-client';
import { createFrozenClock } from '../../../../../test/fakes/test-clock';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { RequestLimiter } from './request-limiter';

const server = await setUpTestServer({
  clock: createFrozenClock(),
  config: { REQUESTS_PER_USER_PER_SECOND: 1 },
});

describe('after a burst of ten times the rate', () => {
  async function createLimitedUser() {
    const user = await server.createUser();
    await Promise.all(Array.from({ length: 10 }, () => user.request(getAccountEndpoint)));
    return user;
  }

  it('returns 429 with Retry-After', async () => {
    const user = await createLimitedUser();

    const response = await fetchEndpoint(
      server.url,
      getAccountEndpoint,
      {},
      await user.getAccessToken(),
    );

    expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '1']);
  });

  it('serves the user again a second later', async () => {
    const user = await createLimitedUser();

    server.clock.advanceTime(1000);

    expect(await user.request(getAccountEndpoint)).toMatchObject({ id: user.id });
  });

  it('serves another user', async () => {
    await createLimitedUser();
    const otherUser = await server.createUser();

    expect(await otherUser.request(getAccountEndpoint)).toMatchObject({ id: otherUser.id });
  });
});

async function countThrottledRequests(endpoint, input) {
  const responses = await Promise.all(
    Array.from({ length: 11 }, () => fetchEndpoint(server.url, endpoint, input)),
  );
  return responses.filter(response => response.status === 429).length;
}

it('limits the repetitions of a token refresh', async () => {
  const { refreshToken } = (await server.createUser()).signInResult;

  expect(await countThrottledRequests(refreshTokensEndpoint, { body: { refreshToken } })).toBe(1);
});

it('does not limit health checks', async () => {
  expect(await countThrottledRequests(getHealthEndpoint, {})).toBe(0);
});

describe('beside requests that never end', () => {
  const createResponse = async () => new Response();

  function createLimiterWithHangingRequests(requestCount) {
    const limiter = new RequestLimiter(1000, createFrozenClock());
    for (let index = 0; index < requestCount; index++)
      limiter.runRequest('user', () => new Promise(() => {}));
    return limiter;
  }

  it("runs the user's next request", async () => {
    const limiter = createLimiterWithHangingRequests(2);

    expect(await limiter.runRequest('user', createResponse)).toMatchObject({ status: 200 });
  });

  it('rejects a request beyond the in-flight limit', async () => {
    const limiter = createLimiterWithHangingRequests(MAX_PENDING_REQUESTS_PER_USER);

    await expect(limiter.runRequest('user', createResponse)).rejects.toThrow(
      'more than 100 requests in flight',
    );
  });
});
