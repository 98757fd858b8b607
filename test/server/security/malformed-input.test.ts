import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { JSON_BODY_MAX_BYTES } from '@wardroom/contracts/common';
import { createLogger } from '@wardroom/server/infrastructure/logger';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createImage } from '../../factories/attachment-files';
import { uploadFile } from '../../factories/attachments';
import { buildSendEvent } from '../../factories/chat';
import { openTestSocket } from '../test-socket';
import { EVENT_ROWS, ROUTE_ROWS } from './support/access-table';
import {
  createJsonArbitrary,
  createMutationArbitrary,
  createUrlTextArbitrary,
} from './support/mutations';
import { buildRouteRequest, getAllowedUser, sendRouteRequest } from './support/route-requests';
import { createScenario, setUpFullServer } from './support/scenario';

fc.configureGlobal({ seed: 20_270_108, numRuns: 25 });
afterAll(() => fc.resetConfigureGlobal());

const logEntries = [];
const server = await setUpFullServer({
  logger: createLogger('info', { write: line => logEntries.push(JSON.parse(line)) }),
});
beforeEach(() => void logEntries.splice(0));

function listKnownIds({ ids, owner, member, nonMember }) {
  return [...Object.values(ids), owner.id, member.id, nonMember.id];
}

describe('requests', () => {
  const routesWithInput = ROUTE_ROWS.filter(
    ([route, , buildRequest]) => buildRequest || route.includes('{'),
  );

  function createRequestArbitrary(validRequest, knownIds) {
    const parts = Object.entries(validRequest).filter(([, part]) => Object.keys(part).length > 0);
    const arbitraries = parts.map(([name, part]) => {
      const values =
        name === 'body' ? createJsonArbitrary(knownIds) : createUrlTextArbitrary(knownIds);
      return createMutationArbitrary(part, values).map(mutated => ({
        ...validRequest,
        [name]: mutated,
      }));
    });
    return fc.oneof(...arbitraries);
  }

  async function postBody(body) {
    return (await fetch(`${server.url}/auth/verify`, { method: 'POST', body })).status;
  }

  it.each(routesWithInput)('returns no server error for a malformed %s', async route => {
    const scenario = await createScenario(server);
    const user = getAllowedUser(scenario, route);
    const validRequest = await buildRouteRequest(scenario, route);

    await fc.assert(
      fc.asyncProperty(
        createRequestArbitrary(validRequest, listKnownIds(scenario)),
        async request => {
          expect(await sendRouteRequest(server, route, request, user)).toBeLessThan(500);
        },
      ),
    );
  });

  it('returns 400 for a body of arbitrary bytes or JSON', async () => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.uint8Array(), fc.json()), async body => {
        expect(await postBody(body)).toBe(400);
      }),
    );
  });

  it('returns 400 for JSON that is nested 100,000 levels deep', async () => {
    expect(await postBody('['.repeat(100_000) + ']'.repeat(100_000))).toBe(400);
  });

  it('returns 413 for a body that is one byte over the limit', async () => {
    expect(await postBody(' '.repeat(JSON_BODY_MAX_BYTES + 1))).toBe(413);
  });

  it.each(['%', '%E0%A4%A', '%00'])(
    'treats the path segment %s as an unknown token',
    async segment => {
      expect((await fetch(`${server.url}/invites/${segment}`)).status).toBe(410);
    },
  );

  it.each([{ 'Content-Length': 100 }, { 'Transfer-Encoding': 'chunked' }])(
    'logs 400 when the connection closes during a body with %j',
    async headers => {
      const request = createHttpRequest(`${server.url}/auth/verify`, { method: 'POST', headers });
      request.write('{"email":', () => request.socket.end());
      await Promise.race([once(request, 'error'), once(request, 'response')]);

      await expect.poll(() => logEntries).toMatchObject([{ msg: 'request', status: 400 }]);
    },
  );
});

describe('uploads', () => {
  it.each(['jpeg', 'png', 'webp', 'gif'])(
    'stores or rejects a %s with a changed byte',
    async format => {
      const user = await server.createUser();
      const image = await createImage(16, 16).toFormat(format).toBuffer();

      await fc.assert(
        fc.asyncProperty(fc.nat(image.length - 1), fc.nat(255), async (index, byte) => {
          const content = image.with(index, byte);
          const { status = 200 } = await uploadFile(server, user, { kind: 'image', content }).catch(
            error => error,
          );
          expect([200, 422]).toContain(status);
        }),
      );
    },
  );
});

describe('frames', () => {
  const frameArbitrary = fc.oneof(fc.uint8Array(), fc.json(), fc.string({ unit: 'binary' }));

  /** Resolves to the error codes that `frames` caused, once the socket has sent a later message. */
  async function sendFrames({ member, ids }, frames) {
    const socket = await member.connectSocket();
    frames.forEach(frame => socket.webSocket.send(frame));
    const lastEvent = buildSendEvent(ids.conversationId);
    socket.sendEvent(lastEvent);
    await socket.waitForEvent('message.ack', ({ clientId }) => clientId === lastEvent.clientId);
    return socket.events.filter(({ type }) => type === 'error').map(({ code }) => code);
  }

  it.each(EVENT_ROWS)(
    'returns no internal_error for a malformed %s',
    async (type, _statuses, _replyType, buildFields) => {
      const scenario = await createScenario(server);
      const validEvent = { type, ...buildFields?.(scenario) };
      const events = fc.sample(
        createMutationArbitrary(validEvent, createJsonArbitrary(listKnownIds(scenario))),
        100,
      );

      const errorCodes = await sendFrames(
        scenario,
        events.map(event => JSON.stringify(event)),
      );

      expect(errorCodes).toContain('invalid_request');
      expect(errorCodes).not.toContain('internal_error');
    },
  );

  it('returns invalid_request for each arbitrary frame', async () => {
    const frames = fc.sample(frameArbitrary, 100);

    const errorCodes = await sendFrames(await createScenario(server), frames);

    expect(errorCodes).toEqual(frames.map(() => 'invalid_request'));
  });

  it('closes with 4401 after an arbitrary first frame', async () => {
    await fc.assert(
      fc.asyncProperty(frameArbitrary, async frame => {
        const socket = await openTestSocket(server.url);
        socket.webSocket.send(frame);
        expect(await socket.waitForClose()).toBe(4401);
      }),
    );
  });
});
