import { MINUTE_MS } from '@wardroom/contracts/common';
import {
  getComputerEndpoint,
  getCpuHistoryEndpoint,
  linkProviderEndpoint,
  listComputersEndpoint,
  recheckComputerEndpoint,
  runComputerActionEndpoint,
} from '@wardroom/contracts/computers';
import { JOB_LEASE_MS } from '@wardroom/server/computers/jobs';
import { computerActions, providerLinks } from '@wardroom/server/computers/tables';
import { sweepOverdueJobs } from '@wardroom/server/computers/sweep';
import { eq, gte, lte, or } from 'drizzle-orm';
import { onTestFinished, vi } from 'vitest';
import { startFakeProvider } from '../../dev/fake-provider/server';
import { startFakeProxmox } from '../fakes/proxmox-server';
import { setUpTestServer } from '../server/test-server';
import { createTeam } from './teams';

export const TRANSITION_MS = 3000;

function createFrozenClock() {
  let nowMs = Date.now();
  return {
    now: () => new Date(nowMs),
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
  };
}

/** Its clock is frozen, so a listing or an action check runs only when a test advances the time. */
export function setUpComputersServer(overrides = {}) {
  return setUpTestServer({
    clock: createFrozenClock(),
    endpointPolicy: {
      allowedCidrs: ['127.0.0.1/32'],
      trustedOrigins: [],
      resolveHost: async () => [],
    },
    ...overrides,
  });
}

async function countDueOrRunningJobs({ database, clock }) {
  const now = clock.now();
  const { nextPollAt, isPolling } = providerLinks;
  const { nextCheckAt } = computerActions;
  const leaseEnd = new Date(now.getTime() + JOB_LEASE_MS);
  return (
    (await database.$count(providerLinks, or(lte(nextPollAt, now), isPolling))) +
    (await database.$count(computerActions, or(lte(nextCheckAt, now), gte(nextCheckAt, leaseEnd))))
  );
}

/** Advances the clock, and resolves when the listings and checks that became due have ended. */
export async function advanceAndRunJobs(server, durationMs = MINUTE_MS) {
  server.clock.advanceTime(durationMs);
  await vi.waitUntil(
    async () => {
      await sweepOverdueJobs(server.context);
      return (await countDueOrRunningJobs(server)) === 0;
    },
    { timeout: 20_000, interval: 10 },
  );
}

/** Starts a fake provider until the test ends. A request line reads `GET /computers`. */
export async function startTestProvider(server, options = {}) {
  const requests = [];
  const overrides = new Map();
  const provider = await startFakeProvider({
    clock: server.clock,
    getTransitionMs: () => TRANSITION_MS,
    async interceptRequest(request, handleRequest) {
      const line = `${request.method} ${new URL(request.url).pathname.replace('/wardroom/v1', '')}`;
      requests.push(line);
      return overrides.has(line) ? overrides.get(line)(handleRequest) : handleRequest();
    },
    ...options,
  });
  onTestFinished(provider.stop);
  server.context.endpointPolicy.trustedOrigins.push(provider.url);
  const credentials = { endpoint: provider.url, token: 'dev-test-secret' };
  const account = provider.getAccount(credentials.token);
  const getNowMs = () => server.clock.now().getTime();
  return {
    credentials,
    account,
    /** Maps a request line to a function that returns its response. */
    overrides,
    countRequests: line => requests.filter(request => request === line).length,
    setListing: computers => overrides.set('GET /computers', () => Response.json({ computers })),
    getReport: name => account.computersById.get(name).getReport(getNowMs()),
    changeExternally: (name, action) =>
      account.computersById.get(name).beginAction(action, getNowMs(), 0),
  };
}

/** Creates a team with an owner, an admin and a member. Computers are addressed by name. */
export async function createComputersTeam(server) {
  const [owner, admin, member] = await Promise.all(
    ['Owner', 'Admin', 'Member'].map(displayName => server.createUser({ displayName })),
  );
  const { id } = await createTeam(server, { owner, admins: [admin], members: [member] });
  onTestFinished(() => server.database.delete(providerLinks).where(eq(providerLinks.teamId, id)));

  const params = { teamId: id };
  const listComputers = (user = admin, query = {}) =>
    user.request(listComputersEndpoint, { params, query });
  const getComputer = async name =>
    (await listComputers()).computers.find(computer => computer.name === name);
  const requestComputer = async (user, endpoint, name, otherParams = {}) =>
    user.request(endpoint, {
      params: { computerId: (await getComputer(name)).id, ...otherParams },
    });

  return {
    id,
    owner,
    admin,
    member,
    listComputers,
    getComputer,
    getLink: async user => (await listComputers(user)).link,
    linkProvider: (body, user = owner) => user.request(linkProviderEndpoint, { params, body }),
    getDetail: (name, user = admin) => requestComputer(user, getComputerEndpoint, name),
    getCpuHistory: (name, user = admin) => requestComputer(user, getCpuHistoryEndpoint, name),
    runAction: (name, action, user = admin) =>
      requestComputer(user, runComputerActionEndpoint, name, { action }),
    recheckComputer: (name, user = admin) => requestComputer(user, recheckComputerEndpoint, name),
  };
}

/** In the fake provider's fleet `render-01` is running and `render-02` is stopped. */
export async function createLinkedTeam(server, providerOptions) {
  const provider = await startTestProvider(server, providerOptions);
  const team = await createComputersTeam(server);
  await team.linkProvider(provider.credentials);
  return { team, provider };
}

/** The default `guests` are also a running `render-01` and a stopped `render-02`. */
export async function createProxmoxTeam(server, guests) {
  const proxmox = await startFakeProxmox(guests);
  const team = await createComputersTeam(server);
  await team.linkProvider(proxmox.credentials);
  return { team, proxmox };
}
