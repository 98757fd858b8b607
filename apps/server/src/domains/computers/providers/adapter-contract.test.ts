import { HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import { ACTION_TIMEOUT_MS, providerKindSchema } from '@wardroom/contracts/computers';
import { describe, expect, it } from 'vitest';
import {
  createAdapter,
  createFleet,
  LAST_HOUR,
  setUpAdapter,
} from '../../../../../../test/factories/providers';
import { TRANSITION_MS } from '../../../../../../test/fakes/test-provider';
import { PROVIDER_ADAPTERS } from './adapters';

describe.each(providerKindSchema.options)('the %s adapter', kind => {
  /** Lists `render-01`. Every later request gets the result of `createResponse`, and is counted. */
  async function setUpFailingAdapter(createResponse) {
    const traffic = { isFailing: false, failedCount: 0 };
    const { adapter, getComputer, clock } = await setUpAdapter(kind, {
      interceptRequest(_request, handleRequest) {
        if (!traffic.isFailing) return handleRequest();
        traffic.failedCount++;
        return createResponse();
      },
    });
    const computer = await getComputer('render-01');
    traffic.isFailing = true;
    return { adapter, computer, traffic, clock };
  }

  it.each([
    { accountName: 'dev-test', isViewOnly: false },
    { accountName: 'dev-test-view-only', isViewOnly: true },
  ])(
    'reports isViewOnly $isViewOnly without running an action',
    async ({ accountName, isViewOnly }) => {
      const { adapter, provider } = await setUpAdapter(kind, { accountName });

      const access = await adapter.checkAccess(await adapter.listComputers());

      expect(access).toEqual({ isViewOnly });
      expect(provider.account.tasks).toEqual([]);
    },
  );

  it('rejects an invalid secret', async () => {
    const { provider } = await setUpAdapter(kind);
    const { adapter } = createAdapter({ ...provider.credentials, token: 'invalid' });

    await expect(adapter.listComputers()).rejects.toMatchObject({ reason: 'token_rejected' });
  });

  it("lists a computer's size and state", async () => {
    const { getComputer } = await setUpAdapter(kind);

    expect(await getComputer('render-01')).toMatchObject({
      vcpus: 16,
      memoryGb: 64,
      status: { reportedState: 'running', lock: null },
    });
  });

  it.each([0, 201])('lists all of %i computers', async computerCount => {
    const { adapter } = await setUpAdapter(kind, { fleet: createFleet(computerCount) });

    const { computers, isComplete } = await adapter.listComputers();

    expect(computers).toHaveLength(computerCount);
    expect(isComplete).toBe(true);
  });

  it('reports a start as running before it ends', async () => {
    const { adapter, getComputer } = await setUpAdapter(kind);

    const taskId = await adapter.requestAction(await getComputer('render-02'), 'start');

    expect((await adapter.getTaskStatus(taskId)).status).toBe('running');
  });

  it.each([
    { action: 'start', name: 'render-02', expected: 'running' },
    { action: 'stop', name: 'render-01', expected: 'stopped' },
    { action: 'restart', name: 'render-01', expected: 'running' },
    { action: 'force_stop', name: 'render-01', expected: 'stopped' },
  ])('reports $expected after a $action task succeeds', async ({ action, name, expected }) => {
    const { adapter, getComputer, provider, clock } = await setUpAdapter(kind);
    const computer = await getComputer(name);

    const taskId = await adapter.requestAction(computer, action);
    clock.advanceTime(TRANSITION_MS);

    expect(provider.account.tasks).toMatchObject([{ action }]);
    expect((await adapter.getTaskStatus(taskId)).status).toBe('succeeded');
    expect((await adapter.getStatus(computer)).reportedState).toBe(expected);
  });

  it("reports a rejection with the provider's reason", async () => {
    const { adapter, getComputer } = await setUpAdapter(kind);

    const error = await adapter
      .requestAction(await getComputer('render-02'), 'stop')
      .catch(error => error);

    expect(error.isRequestRejected).toBe(true);
    expect(error.details.providerMessage).toBe('The computer is stopped.');
  });

  it.each([
    { status: 502, isOutcomeUnknown: true },
    { status: 503, isOutcomeUnknown: false },
  ])('sends an action once when it gets status $status', async ({ status, isOutcomeUnknown }) => {
    const { adapter, computer, traffic } = await setUpFailingAdapter(
      () => new Response(null, { status }),
    );

    await expect(adapter.requestAction(computer, 'stop')).rejects.toMatchObject({
      details: { isOutcomeUnknown },
    });
    expect(traffic.failedCount).toBe(1);
  });

  it('sends no request during the delay after status 429', async () => {
    const { adapter, traffic, clock } = await setUpFailingAdapter(
      () => new Response(null, { status: 429, headers: { 'Retry-After': '60' } }),
    );
    await Promise.allSettled([adapter.listComputers()]);

    clock.advanceTime(MINUTE_MS - 1);

    await expect(adapter.listComputers()).rejects.toMatchObject({ details: { retryAfterMs: 1 } });
    expect(traffic.failedCount).toBe(1);
  });

  it("returns CPU use as a percentage of the computer's capacity, oldest first", async () => {
    const { adapter, getComputer } = await setUpAdapter(kind);

    const { samples } = await adapter.getMetrics(await getComputer('render-01'), LAST_HOUR);

    expect(samples.length).toBeGreaterThanOrEqual(12);
    expect(samples.at(-1)).toMatchObject({ timeMs: LAST_HOUR.endMs, cpuPct: 64 });
  });
});

// Polling actions exhausts the limit: https://github.com/hetznercloud/hcloud-go/issues/79
it.each([
  { kind: 'hetzner', requestsPerHour: 3600 },
  { kind: 'digitalocean', requestsPerHour: 5000 },
  { kind: 'ec2', requestsPerHour: 20 * 3600 },
])(
  'keeps $kind within half of its rate limit with 200 computers and a hung Stop',
  async ({ kind, requestsPerHour }) => {
    const computerCount = 200;
    const { adapter, getComputer, provider } = await setUpAdapter(kind, {
      fleet: createFleet(computerCount),
    });
    const computer = await getComputer('render-01');
    await adapter.getMetrics(computer, LAST_HOUR);
    const taskId = await adapter.requestAction(computer, 'stop');
    async function countRequests(sendRequests) {
      const previousCount = provider.requests.length;
      await sendRequests();
      return provider.requests.length - previousCount;
    }

    const { listingMs, metricsMs, actionCheckMs } =
      PROVIDER_ADAPTERS[kind].getPollingIntervals(computerCount);
    const listingCount = await countRequests(adapter.listComputers);
    const metricsCount = await countRequests(() => adapter.getMetrics(computer, LAST_HOUR));
    const checkCount = await countRequests(() =>
      Promise.all([adapter.getTaskStatus(taskId), adapter.getStatus(computer)]),
    );

    expect(
      listingCount * (HOUR_MS / listingMs) +
        metricsCount * computerCount * (HOUR_MS / metricsMs) +
        checkCount * (ACTION_TIMEOUT_MS / actionCheckMs),
    ).toBeLessThanOrEqual(requestsPerHour / 2);
  },
);
