import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import {
  countBlockedQueries,
  terminateBlockedQueries,
} from '../../../../../test/server/blocked-queries';
import { connectClient } from '../../../../../test/server/database-client';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { openTestSocket } from '../../../../../test/server/test-socket';
import { createLogger } from '../logger';
import { listeners, socketRoutes } from './tables';

const server = await setUpTestServer({ logger: createLogger('silent') });

function countRoutes(userId) {
  return server.database.$count(socketRoutes, eq(socketRoutes.userId, userId));
}

/** Resolves to the id of the route's user. */
async function insertRoute(executor, instanceId) {
  const userId = randomUUID();
  await executor.insert(socketRoutes).values({ id: randomUUID(), userId, instanceId });
  return userId;
}

it("deletes a closed socket's route and keeps that of the user's other socket", async () => {
  const user = await server.createUser();
  const [socket] = await Promise.all([user.connectSocket(), user.connectSocket()]);

  socket.webSocket.close();

  await expect.poll(() => countRoutes(user.id)).toBe(1);
});

it('deletes the route of a socket whose wait for the sends in flight fails', async () => {
  const user = await server.createUser();
  await connectClient(
    server.database,
    "SELECT pg_advisory_lock_shared(hashtext('wardroom_socket_routes'))",
  );
  const socket = await openTestSocket(server.url);
  socket.sendEvent({ type: 'auth', accessToken: await user.getAccessToken() });
  await expect.poll(() => countBlockedQueries(server.database)).toBeGreaterThan(0);

  await terminateBlockedQueries(server.database);

  await expect.poll(() => countRoutes(user.id)).toBe(0);
});

it("deletes a stopped instance's routes when another one starts", async () => {
  const instanceId = randomUUID();
  const userId = await server.database.transaction(async transaction => {
    await transaction.insert(listeners).values({ instanceId, backendPid: -1 });
    return insertRoute(transaction, instanceId);
  });

  await server.startInstance();

  expect(await countRoutes(userId)).toBe(0);
});

it("deletes an instance's earlier routes when its LISTEN connection is re-established", async () => {
  const userId = await insertRoute(server.database, server.context.instanceId);

  await server.database.execute(sql`
    SELECT pg_terminate_backend(backend_pid) FROM listeners
    WHERE instance_id = ${server.context.instanceId}`);

  await expect.poll(() => countRoutes(userId)).toBe(0);
});
