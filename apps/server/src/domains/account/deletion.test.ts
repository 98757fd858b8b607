import { deleteAccountEndpoint, getAccountEndpoint } from '@wardroom/contracts/account';
import { refreshTokensEndpoint } from '@wardroom/contracts/auth';
import { SOCKET_CLOSE_CODES } from '@wardroom/contracts/common';
import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { listStoredFiles } from '../../../../../test/factories/attachments';
import { signInByEmail } from '../../../../../test/factories/auth';
import { createReceipt } from '../../../../../test/factories/receipts';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { receipts } from '../receipts/tables';
import { enqueueUnfinishedPurges } from './deletion';
import { users } from './tables';

const server = await setUpTestServer();

function waitForPurge(user) {
  return vi.waitUntil(
    async () => {
      const [row] = await server.database.select().from(users).where(eq(users.id, user.id));
      return row.purgedAt;
    },
    { timeout: 10_000 },
  );
}

it("rejects the user's access token at once", async () => {
  const user = await server.createUser();

  await user.request(deleteAccountEndpoint);

  await expect(user.request(getAccountEndpoint)).rejects.toMatchObject({ status: 401 });
});

it('names the deletion when another device refreshes its token', async () => {
  const user = await server.createUser();
  const { refreshToken } = await signInByEmail(server, user.email);

  await user.request(deleteAccountEndpoint);

  const refresh = server.anonymous.request(refreshTokensEndpoint, { body: { refreshToken } });
  await expect(refresh).rejects.toMatchObject({
    code: 'invalid_refresh_token',
    details: { reason: 'account_deleted' },
  });
});

it("closes the user's sockets", async () => {
  const user = await server.createUser();
  const socket = await user.connectSocket();

  await user.request(deleteAccountEndpoint);

  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthenticated);
});

it('frees the e-mail address for a new account', async () => {
  const user = await server.createUser({ discoverable: true });
  await user.request(deleteAccountEndpoint);

  const { account } = await signInByEmail(server, user.email);

  expect(account).toMatchObject({ email: user.email, displayName: '', discoverable: false });
  expect(account.id).not.toBe(user.id);
});

it("purges the user's receipts and files", async () => {
  const user = await server.createUser();
  const { imageId } = await createReceipt(server, user);

  await user.request(deleteAccountEndpoint);
  await waitForPurge(user);

  expect(await server.database.$count(receipts, eq(receipts.ownerId, user.id))).toBe(0);
  expect(await listStoredFiles(server, imageId)).toEqual([]);
});

it('purges a deleted account whose job was lost', async () => {
  const user = await server.createUser();
  const { imageId } = await createReceipt(server, user);
  const deletedFields = { email: null, deletedAt: server.clock.now() };
  await server.database.update(users).set(deletedFields).where(eq(users.id, user.id));

  await enqueueUnfinishedPurges(server.context);
  await waitForPurge(user);

  expect(await listStoredFiles(server, imageId)).toEqual([]);
});
