import { MINUTE_MS } from '@wardroom/contracts/common';
import {
  getComputerEndpoint,
  getCpuHistoryEndpoint,
  listComputersEndpoint,
} from '@wardroom/contracts/computers';
import { listTeamsEndpoint } from '@wardroom/contracts/teams';
import { randomUUID } from 'node:crypto';
import { createFakeServer, TEST_ACCOUNT } from './fake-server';

export const TEAM_ID = randomUUID();

const getTimestamp = () => new Date().toISOString();

export function buildComputer(fields) {
  return {
    id: randomUUID(),
    teamId: TEAM_ID,
    name: 'render-01',
    state: 'running',
    errorReason: null,
    vcpus: 16,
    memoryGb: 64,
    cpuPct: 20,
    memPct: 58,
    uptimeSeconds: 11_520,
    lastAction: null,
    revision: 1,
    updatedAt: getTimestamp(),
    ...fields,
  };
}

export function buildAction(fields) {
  return {
    id: randomUUID(),
    kind: 'stop',
    actor: TEST_ACCOUNT,
    startedAt: getTimestamp(),
    finishedAt: null,
    outcome: 'pending',
    failureReason: null,
    ...fields,
  };
}

export function buildLink(fields) {
  return {
    status: 'ok',
    failureReason: null,
    lastSuccessAt: getTimestamp(),
    isRefreshing: false,
    endpoint: null,
    untrustedFingerprint: null,
    ...fields,
  };
}

export function buildSamples(cpuPercents, endTimeMs = Date.now()) {
  return cpuPercents.map((cpuPct, index) => ({
    time: new Date(endTimeMs - (cpuPercents.length - 1 - index) * MINUTE_MS).toISOString(),
    cpuPct,
  }));
}

/** A fake server with one team. `listHandler` records the requests for its computers. */
export function createComputersServer({
  computers = [buildComputer()],
  role = 'owner',
  link = buildLink(),
  samples = [],
  activity = [],
  getServerTime = getTimestamp,
} = {}) {
  const server = createFakeServer();
  const teamName = 'Northlight Studio';
  server.handleRequest(listTeamsEndpoint, [{ id: TEAM_ID, name: teamName, role, memberCount: 2 }]);
  server.handleRequest(getCpuHistoryEndpoint, { samples, fetchedAt: samples.at(-1)?.time ?? null });
  server.handleRequest(getComputerEndpoint, ({ params }) => {
    const computer = computers.find(({ id }) => id === params.computerId);
    return { computer, teamName, link, role, activity, serverTime: getServerTime() };
  });
  const listHandler = server.handleRequest(listComputersEndpoint, () => ({
    link,
    role,
    computers,
    serverTime: getServerTime(),
  }));
  return { server, listHandler, setRole: newRole => (role = newRole) };
}
