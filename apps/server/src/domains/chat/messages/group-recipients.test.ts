import { randomUUID } from 'node:crypto';
import { afterEach, expect, it, vi } from 'vitest';
import {
  addGroupMember,
  buildSendEvent,
  createGroup,
  removeGroupMember,
  storeMessage,
} from '../../../../../../test/factories/chat';
import { setUpTestServer } from '../../../../../../test/server/test-server';
import { listGroupRecipients } from './group-recipients';
import { createMessageSender } from './sending';

const server = await setUpTestServer();

afterEach(() => vi.restoreAllMocks());

/** A group whose recipients are cached. `sendMessage` resolves to the recipients' ids. */
async function createCachedGroup() {
  const group = await createGroup(server);
  const connections = { hasAnyUser: () => true, sendToUsers: vi.fn() };
  const sendAsUser = createMessageSender({ ...server.context, connections });
  async function sendMessage() {
    await sendAsUser(group.admin.id, buildSendEvent(group.conversationId));
    return new Set(connections.sendToUsers.mock.lastCall[0]);
  }
  await sendMessage();
  return { ...group, sendMessage };
}

it('does not deliver the next message to a removed member', async () => {
  const { admin, member, conversationId, sendMessage } = await createCachedGroup();

  await removeGroupMember(admin, conversationId, member);

  expect(await sendMessage()).toEqual(new Set([admin.id]));
});

it('delivers the next message to an added member', async () => {
  const { admin, member, contact, conversationId, sendMessage } = await createCachedGroup();

  await addGroupMember(admin, conversationId, contact);

  expect(await sendMessage()).toEqual(new Set([admin.id, member.id, contact.id]));
});

it('excludes a member who joined between the commit and the delivery', async () => {
  const { admin, member, contact, conversationId } = await createGroup(server);
  const { createdAt } = await storeMessage(server, admin, conversationId);
  await addGroupMember(admin, conversationId, contact);

  const userIds = await listGroupRecipients(server.database, conversationId, {
    memberVersion: randomUUID(),
    createdAt,
  });

  expect(new Set(userIds)).toEqual(new Set([admin.id, member.id]));
});

it('includes a new member after a retried message has loaded the same version', async () => {
  const { admin, contact, conversationId } = await createGroup(server);
  const retriedAck = await storeMessage(server, admin, conversationId);
  await addGroupMember(admin, conversationId, contact);
  const { createdAt } = await storeMessage(server, admin, conversationId);
  const memberVersion = randomUUID();
  await listGroupRecipients(server.database, conversationId, {
    memberVersion,
    createdAt: retriedAck.createdAt,
  });

  expect(
    await listGroupRecipients(server.database, conversationId, { memberVersion, createdAt }),
  ).toContain(contact.id);
});

it('does not read an unchanged member list again', async () => {
  const { conversationId, sendMessage } = await createCachedGroup();
  const runQuery = vi.spyOn(server.database.$client, 'query');

  await sendMessage();

  expect(runQuery.mock.calls.filter(([, values]) => values?.includes(conversationId))).toEqual([]);
});
