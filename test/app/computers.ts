import { HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import {
  getComputerEndpoint,
  getCpuHistoryEndpoint,
  listActivityEndpoint,
  listAlertsEndpoint,
  listComputersEndpoint,
} from '@wardroom/contracts/computers';
import { listTeamsEndpoint } from '@wardroom/contracts/teams';
import { randomUUID } from 'node:crypto';
import { createFakeServer, TEST_ACCOUNT } from './fake-server';

export const TEAM_ID = randomUUID();
const LINK_ID = randomUUID();
export const TEAMMATE = { id: randomUUID(), displayName: 'Dr. Sam Lee', avatarId: null };
const TEAM_NAME = 'Northlight Studio';

const getTimestamp = () => new Date().toISOString();

export function buildComputer(fields) {
  return {
    id: randomUUID(),
    teamId: TEAM_ID,
    linkId: LINK_ID,
    name: 'render-01',
    state: 'running',
    errorReason: null,
    stateChangedAt: null,
    lock: null,
    vcpus: 16,
    memoryGb: 64,
    cpuPct: 20,
    memPct: 58,
    uptimeSeconds: 11_520,
    idleSince: null,
    lastAction: null,
    forceStopUntil: null,
    stopWarnings: [],
    isSilenced: false,
    reservation: null,
    startRequest: null,
    schedule: null,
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
    isForced: false,
    isScheduled: false,
    isUnconfirmed: false,
    isRequestedOnly: false,
    ...fields,
  };
}

export function buildReservation(fields) {
  const endsAt = new Date(Date.now() + HOUR_MS).toISOString();
  return { id: randomUUID(), holder: TEAMMATE, note: '', endsAt, ...fields };
}

export function buildLink(fields) {
  return {
    id: LINK_ID,
    kind: 'proxmox',
    name: 'Studio rack',
    region: null,
    computerCount: 1,
    status: 'ok',
    failureReason: null,
    isSecretDestroyed: false,
    isViewOnly: false,
    isMetricsEnabled: true,
    lastSuccessAt: getTimestamp(),
    isRefreshing: false,
    endpoint: null,
    accessKeyId: null,
    untrustedFingerprint: null,
    ...fields,
  };
}

export function buildAlert(computers, fields) {
  return {
    id: randomUUID(),
    kind: 'stopped',
    teamId: TEAM_ID,
    teamName: TEAM_NAME,
    linkId: LINK_ID,
    linkName: 'Studio rack',
    node: null,
    computers: computers.map(({ id, name }) => ({ id, name, isResolved: false })),
    raisedAt: getTimestamp(),
    acknowledgedAt: null,
    acknowledgedBy: null,
    resolvedAt: null,
    ...fields,
  };
}

export function buildHistory(cpuPercents, endTimeMs = Date.now()) {
  const samples = cpuPercents.map((cpuPct, index) => ({
    time: new Date(endTimeMs - (cpuPercents.length - 1 - index) * MINUTE_MS).toISOString(),
    cpuPct,
  }));
  const fetchedAt = new Date(endTimeMs).toISOString();
  return { samples, intervalMs: MINUTE_MS, markers: [], stoppedPeriods: [], fetchedAt };
}

/** A fake server with one team. `listHandler` records the requests for its computers. */
export function createComputersServer({
  computers = [buildComputer()],
  role = 'owner',
  links = [buildLink()],
  history = buildHistory([]),
  activity = [],
  alerts = [],
  details,
  getServerTime = getTimestamp,
} = {}) {
  const server = createFakeServer();
  server.handleRequest(listTeamsEndpoint, [{ id: TEAM_ID, name: TEAM_NAME, role, memberCount: 2 }]);
  server.handleRequest(getCpuHistoryEndpoint, history);
  server.handleRequest(listActivityEndpoint, { activity, nextCursor: null });
  server.handleRequest(listAlertsEndpoint, { alerts });
  server.handleRequest(getComputerEndpoint, ({ params }) => ({
    computer: computers.find(({ id }) => id === params.computerId),
    node: null,
    region: null,
    machineType: null,
    gpu: null,
    addresses: [],
    missingCpuReason: null,
    missingMemoryReason: null,
    teamName: TEAM_NAME,
    link: links[0],
    role,
    activity: [],
    serverTime: getServerTime(),
    ...details,
  }));
  const listHandler = server.handleRequest(listComputersEndpoint, () => ({
    links,
    role,
    computers,
    serverTime: getServerTime(),
  }));
  return { server, listHandler, setRole: newRole => (role = newRole) };
}
