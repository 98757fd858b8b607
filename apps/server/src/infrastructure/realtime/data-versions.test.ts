import { updateAccountEndpoint } from '@wardroom/contracts/account';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createDirectConversation, storeMessage } from '../../../../../test/factories/chat';
import { createDiscoverableUsers, sendChatRequest } from '../../../../../test/factories/discovery';
import { createReceipt } from '../../../../../test/factories/receipts';
import { createInvite, createTeam } from '../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { fetchDataVersion } from '../../../../../test/server/test-socket';
import { replaceDataVersions } from './data-versions';
import { dataVersions } from './tables';

const server = await setUpTestServer();

it.each([
  ['a new name', user => user.request(updateAccountEndpoint, { body: { displayName: 'Maya' } })],
  ['a chat request', (user, peer) => sendChatRequest(peer, user)],
  ['a receipt', user => createReceipt(server, user)],
  [
    'an invite',
    async ({ email }, inviter) =>
      createInvite(server, { team: await createTeam(server, { owner: inviter }), inviter, email }),
  ],
])('changes the version after %s', async (_title, changeData) => {
  const [user, peer] = await createDiscoverableUsers(server, 2);
  const version = await fetchDataVersion(user);

  await changeData(user, peer);

  expect(await fetchDataVersion(user)).not.toBe(version);
});

it.each([
  ['a message', ({ sender, conversationId }) => storeMessage(server, sender, conversationId)],
  ["another user's change", ({ sender }) => createReceipt(server, sender)],
  ['a restart', () => server.restartServer()],
])('keeps the version after %s', async (_title, runOperation) => {
  const conversation = await createDirectConversation(server);
  await createReceipt(server, conversation.recipient);
  const version = await fetchDataVersion(conversation.recipient);

  await runOperation(conversation);

  expect(await fetchDataVersion(conversation.recipient)).toBe(version);
});

it('changes the version again when an earlier change commits after a later one', async () => {
  const user = await server.createUser();
  await replaceDataVersions(server.database, [user.id]);

  const versionBeforeCommit = await server.database.transaction(async transaction => {
    await replaceDataVersions(transaction, [user.id]);
    await replaceDataVersions(server.database, [user.id]);
    return fetchDataVersion(user);
  });

  expect(await fetchDataVersion(user)).not.toBe(versionBeforeCommit);
});

it('keeps one row for consecutive changes', async () => {
  const { id } = await server.createUser();

  await replaceDataVersions(server.database, [id]);
  await replaceDataVersions(server.database, [id, id]);

  expect(await server.database.$count(dataVersions, eq(dataVersions.userId, id))).toBe(1);
});
