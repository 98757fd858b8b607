import { deleteMessageEndpoint, renameGroupEndpoint } from '@wardroom/contracts/chat';
import { runComputerActionEndpoint } from '@wardroom/contracts/computers';
import { ERROR_STATUSES } from '@wardroom/contracts/errors';
import { createApp } from '@wardroom/server/infrastructure/http/create-app';
import { describe, expect, it, vi } from 'vitest';
import { buildSendEvent } from '../../factories/chat';
import { collectBroadcastEvents } from '../../factories/discovery';
import { openTestSocket } from '../test-socket';
import { EVENT_ROWS, OK, ROLES, ROUTE_ROWS } from './support/access-table';
import { buildRunningComputer, buildSentInvite } from './support/request-builders';
import { buildRouteRequest, sendRouteRequest } from './support/route-requests';
import { createScenario, setUpFullServer } from './support/scenario';

/** A socket's close code is this plus the equivalent HTTP status. */
const CLOSE_CODE_OFFSET = 4000;

const server = await setUpFullServer();

function labelByRole(statuses) {
  return Object.fromEntries(ROLES.map((role, index) => [role, statuses[index]]));
}

/** Roles run from least to most privileged, so that a deletion that succeeds comes last. */
async function collectStatuses(getStatus) {
  const scenario = await createScenario(server);
  const statuses = [];
  for (const role of ROLES) statuses.push(await getStatus(scenario, scenario[role]));
  return labelByRole(statuses);
}

describe('routes', () => {
  it('has a row for every route', () => {
    const app = createApp(
      server.context,
      server.modules.flatMap(module => module.routes ?? []),
    );

    const routes = app.routes
      .filter(({ path }) => path !== '/*')
      .map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`);

    expect(new Set(ROUTE_ROWS.map(([route]) => route))).toEqual(new Set(routes));
  });

  it.each(ROUTE_ROWS)('responds to %s with %j', async (route, expectedStatuses) => {
    const statuses = await collectStatuses(async (scenario, user) => {
      const request = await buildRouteRequest(scenario, route);
      const status = await sendRouteRequest(server, route, request, user);
      return status < 300 ? OK : status;
    });

    expect(statuses).toEqual(labelByRole(expectedStatuses));
  });
});

describe('client events', () => {
  async function sendAnonymousEvent(event) {
    const socket = await openTestSocket(server.url);
    socket.sendEvent(event);
    return (await socket.waitForClose()) - CLOSE_CODE_OFFSET;
  }

  async function sendUserEvent(user, event, replyType) {
    const socket = await user.connectSocket();
    socket.sendEvent(event);
    socket.sendEvent({ type: 'ping' });
    const finalTypes = ['error', replyType ?? 'pong'];
    const reply = await vi.waitUntil(
      () => socket.events.find(({ type }) => finalTypes.includes(type)),
      { timeout: 10_000, interval: 5 },
    );
    return reply.type === 'error' ? ERROR_STATUSES[reply.code] : OK;
  }

  it('has a row for every event', () => {
    const handlers = server.modules.flatMap(module => module.eventHandlers ?? []);

    const types = ['ping', ...handlers.map(handler => handler.eventType)];

    expect(new Set(EVENT_ROWS.map(([type]) => type))).toEqual(new Set(types));
  });

  it.each(EVENT_ROWS)(
    'responds to %s with %j',
    async (type, expectedStatuses, replyType, buildFields) => {
      const statuses = await collectStatuses((scenario, user) => {
        const event = { type, ...buildFields?.(scenario) };
        return user ? sendUserEvent(user, event, replyType) : sendAnonymousEvent(event);
      });

      expect(statuses).toEqual(labelByRole(expectedStatuses));
    },
  );
});

describe('server events', () => {
  async function changeTeamAndGroup(scenario) {
    const { owner, member, ids } = scenario;
    const socket = await owner.connectSocket();
    await buildSentInvite(scenario);
    await owner.request(renameGroupEndpoint, { params: ids, body: { name: 'Crew' } });
    await member.request(deleteMessageEndpoint, { params: ids });
    await owner.request(runComputerActionEndpoint, await buildRunningComputer(scenario));
    socket.sendEvent(buildSendEvent(ids.conversationId));
    await Promise.all(
      ['message.ack', 'message.deleted', 'computer.updated'].map(type => socket.waitForEvent(type)),
    );
  }

  it.each([
    ['nonMember', []],
    ['removed', []],
    [
      'member',
      [
        'team.updated',
        'conversation.updated',
        'message.new',
        'message.deleted',
        'computers.changed',
        'computer.updated',
      ],
    ],
  ])('sends the role %s the events %j', async (role, expectedTypes) => {
    const scenario = await createScenario(server);

    const events = await collectBroadcastEvents(server, scenario[role], () =>
      changeTeamAndGroup(scenario),
    );

    expect(new Set(events.map(event => event.type))).toEqual(new Set(expectedTypes));
  });
});
