import { getAccountEndpoint, updateAccountEndpoint } from '@wardroom/contracts/account';
import { JSON_BODY_MAX_BYTES } from '@wardroom/contracts/common';
import { expect, it } from 'vitest';
import { uploadAvatar } from '../../../../../test/factories/account';
import { createDirectConversation } from '../../../../../test/factories/chat';
import { collectBroadcastEvents } from '../../../../../test/factories/discovery';
import { createTeam } from '../../../../../test/factories/teams';
import { setUpTestServer } from '../../../../../test/server/test-server';
import { loadAttachments } from '../attachments/attachments';

const server = await setUpTestServer();

function updateAccount(user, body) {
  return user.request(updateAccountEndpoint, { body });
}

it('changes only the fields in the request', async () => {
  const user = await server.createUser({ displayName: 'Maya', aiConsentAt: new Date() });

  await updateAccount(user, { discoverable: true });

  expect(await user.request(getAccountEndpoint)).toMatchObject({
    displayName: 'Maya',
    discoverable: true,
    hasAiConsent: true,
  });
});

it('ignores an e-mail address in the request', async () => {
  const user = await server.createUser();

  await updateAccount(user, { email: 'other@example.com' });

  expect(await user.request(getAccountEndpoint)).toEqual(user.signInResult.account);
});

it.each([
  ['Al', 'Al'],
  ['🎂'.repeat(40), '🎂'.repeat(40)],
  [' Maya\nBerg ', 'Maya Berg'],
])('saves the name %j as %j', async (displayName, expected) => {
  const account = await updateAccount(await server.createUser(), { displayName });

  expect(account.displayName).toBe(expected);
});

it.each(['', ' A ', 'a'.repeat(41), 'a\0b'])('rejects the name %j', async displayName => {
  const update = updateAccount(await server.createUser(), { displayName });

  await expect(update).rejects.toMatchObject({ status: 400 });
});

it('rejects discoverable for an account without a name', async () => {
  const user = await server.createUser({ displayName: '' });

  await expect(updateAccount(user, { discoverable: true })).rejects.toMatchObject({ status: 400 });
});

it('returns 413 for an oversized JSON body', async () => {
  const update = updateAccount(await server.createUser(), {
    displayName: 'a'.repeat(JSON_BODY_MAX_BYTES),
  });

  await expect(update).rejects.toMatchObject({ status: 413, code: 'payload_too_large' });
});

it('withdraws AI consent', async () => {
  const user = await server.createUser({ aiConsentAt: new Date() });

  await updateAccount(user, { hasAiConsent: false });

  expect(await user.request(getAccountEndpoint)).toMatchObject({ hasAiConsent: false });
});

it("notifies the user's sockets of a change", async () => {
  const user = await server.createUser();
  const socket = await user.connectSocket();

  await updateAccount(user, { displayName: 'Maya' });

  expect(await socket.waitForEvent('account.updated')).toEqual({ type: 'account.updated' });
});

it('notifies a teammate of a new name', async () => {
  const [user, teammate] = [await server.createUser(), await server.createUser()];
  const team = await createTeam(server, { owner: user, members: [teammate] });

  const events = await collectBroadcastEvents(server, teammate, () =>
    updateAccount(user, { displayName: 'Maya' }),
  );

  expect(events).toContainEqual({ type: 'team.updated', teamId: team.id });
  expect(events).toContainEqual({ type: 'contacts.updated' });
});

it('notifies the members of a conversation of a new avatar', async () => {
  const { sender, recipient, conversationId } = await createDirectConversation(server);
  const avatarId = await uploadAvatar(server, sender);

  const events = await collectBroadcastEvents(server, recipient, () =>
    updateAccount(sender, { avatarId }),
  );

  expect(events).toContainEqual({ type: 'conversation.updated', conversationId });
});

it('notifies no other user of a changed setting', async () => {
  const { sender, recipient } = await createDirectConversation(server);

  const events = await collectBroadcastEvents(server, recipient, () =>
    updateAccount(sender, { hasAiConsent: true }),
  );

  expect(events).toEqual([]);
});

it('deletes the previous avatar when it is replaced', async () => {
  const user = await server.createUser();
  const [firstId, secondId] = [await uploadAvatar(server, user), await uploadAvatar(server, user)];
  await updateAccount(user, { avatarId: firstId });

  await updateAccount(user, { avatarId: secondId });

  const attachments = await loadAttachments(server.context, [firstId, secondId]);
  expect([...attachments.keys()]).toEqual([secondId]);
});

it('keeps the avatar when the same one is saved again', async () => {
  const user = await server.createUser();
  const avatarId = await uploadAvatar(server, user);
  await updateAccount(user, { avatarId });

  await updateAccount(user, { avatarId });

  expect((await loadAttachments(server.context, [avatarId])).size).toBe(1);
});

it("rejects another user's upload as the avatar", async () => {
  const avatarId = await uploadAvatar(server, await server.createUser());

  const update = updateAccount(await server.createUser(), { avatarId });

  await expect(update).rejects.toMatchObject({ status: 404 });
});
