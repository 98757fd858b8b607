import { describe, expect, it, onTestFinished } from 'vitest';
import { startFakeProvider } from '../../../../../../dev/fake-provider/server';
import { createTestEndpointPolicy } from '../../../../../../test/fakes/endpoint-policy';
import { startFakeProxmox } from '../../../../../../test/fakes/proxmox-server';
import { createFrozenClock, TEST_START_TIME_MS } from '../../../../../../test/fakes/test-clock';
import { createProviderConnection } from './provider-connection';

const TRANSITION_MS = 60_000;

async function startWardroomBackend() {
  const clock = createFrozenClock();
  const provider = await startFakeProvider({ clock, getTransitionMs: () => TRANSITION_MS });
  onTestFinished(provider.stop);
  return {
    credentials: { endpoint: provider.url, token: 'dev-contract', pinnedFingerprint: null },
    invalidToken: 'invalid',
    trustedOrigins: [provider.url],
    finishTask: () => clock.advanceTime(TRANSITION_MS),
  };
}

async function startProxmoxBackend() {
  const proxmox = await startFakeProxmox();
  proxmox.cluster.historyRows = [{ time: TEST_START_TIME_MS / 1000, cpu: 0.25 }];
  return {
    credentials: { ...proxmox.credentials, pinnedFingerprint: proxmox.fingerprint },
    invalidToken: 'root@pam!wardroom=invalid',
    trustedOrigins: [],
    finishTask: proxmox.finishTask,
  };
}

describe.each([
  { adapter: 'Wardroom protocol', startBackend: startWardroomBackend },
  { adapter: 'Proxmox VE', startBackend: startProxmoxBackend },
])('$adapter', ({ startBackend }) => {
  async function connectProvider({ hasValidToken = true } = {}) {
    const { credentials, invalidToken, trustedOrigins, finishTask } = await startBackend();
    const policy = createTestEndpointPolicy({ allowedCidrs: ['127.0.0.1/32'], trustedOrigins });
    const token = hasValidToken ? credentials.token : invalidToken;
    const provider = createProviderConnection(policy, { ...credentials, token });
    onTestFinished(provider.close);
    const getComputer = async name =>
      (await provider.listComputers()).computers.find(computer => computer.name === name);
    return { provider, getComputer, finishTask };
  }

  it('accepts the privileges of a valid token', async () => {
    const { provider } = await connectProvider();

    await expect(provider.checkPrivileges()).resolves.toBeUndefined();
  });

  it('rejects an invalid token', async () => {
    const { provider } = await connectProvider({ hasValidToken: false });

    await expect(provider.listComputers()).rejects.toMatchObject({ reason: 'token_rejected' });
  });

  it('marks a well-formed listing as complete', async () => {
    const { provider } = await connectProvider();

    expect((await provider.listComputers()).isComplete).toBe(true);
  });

  it("lists a computer's specs and metrics", async () => {
    const { getComputer } = await connectProvider();

    expect(await getComputer('render-01')).toMatchObject({
      vcpus: 16,
      memoryGb: 64,
      status: {
        reportedState: 'running',
        cpuPct: expect.closeTo(64, 0),
        memPct: expect.any(Number),
        uptimeSeconds: 11_520,
      },
    });
  });

  it('reports a task as running before it ends', async () => {
    const { provider, getComputer } = await connectProvider();

    const taskId = await provider.requestAction(await getComputer('render-02'), 'start');

    expect((await provider.getTaskStatus(taskId)).status).toBe('running');
  });

  it.each([
    { action: 'start', name: 'render-02', expected: 'running' },
    { action: 'stop', name: 'render-01', expected: 'stopped' },
  ])('reports $expected after a $action task succeeds', async ({ action, name, expected }) => {
    const { provider, getComputer, finishTask } = await connectProvider();
    const computer = await getComputer(name);

    const taskId = await provider.requestAction(computer, action);
    finishTask();

    expect((await provider.getTaskStatus(taskId)).status).toBe('succeeded');
    expect((await provider.getStatus(computer)).reportedState).toBe(expected);
  });

  it('resets the uptime on a restart', async () => {
    const { provider, getComputer, finishTask } = await connectProvider();
    const computer = await getComputer('render-01');

    await provider.requestAction(computer, 'restart');
    finishTask();

    expect((await provider.getStatus(computer)).uptimeSeconds).toBeLessThan(30);
  });

  it('rejects an action on a missing computer with a known outcome', async () => {
    const { provider, getComputer } = await connectProvider();
    const computer = await getComputer('render-01');
    const missingComputer = { ...computer, providerPath: `${computer.providerPath}9` };

    await expect(provider.requestAction(missingComputer, 'stop')).rejects.toMatchObject({
      details: { isOutcomeUnknown: false },
    });
  });

  it('returns CPU history in milliseconds and percent', async () => {
    const { provider, getComputer } = await connectProvider();

    const samples = await provider.getCpuHistory(await getComputer('render-01'));

    expect(samples.at(-1).timeMs).toBe(TEST_START_TIME_MS);
    expect(samples.at(-1).cpuPct).toBeGreaterThan(1);
  });
});
