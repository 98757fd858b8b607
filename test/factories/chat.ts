import { randomUUID } from 'node:crypto';
import {
  addGroupMembersEndpoint,
  createGroupEndpoint,
  getConversationEndpoint,
  listChangesEndpoint,
  listMessagesEndpoint,
  openDirectConversationEndpoint,
  removeGroupMemberEndpoint,
} from '@wardroom/contracts/chat';
import { createMessageSender } from '@wardroom/server/domains/chat/messages/sending';
import { ConnectionRegistry } from '@wardroom/server/infrastructure/realtime/connection-registry';
import { storeAttachment } from '../../dev/store-attachment';
import { createAcceptedRequest } from './discovery';

/** Two new users with an accepted request, and their conversation. */
export async function createDirectConversation(server) {
  const sender = await server.createUser({ displayName: 'Sender' });
  const recipient = await server.createUser({ displayName: 'Recipient' });
  await createAcceptedRequest(server, sender, recipient);
  const body = { peerId: recipient.id };
  const { id } = await sender.request(openDirectConversationEndpoint, { body });
  return { sender, recipient, conversationId: id };
}

/** Three new users who are each other's contacts, and a group of the first two. */
export async function createGroup(server) {
  const admin = await server.createUser({ displayName: 'Admin' });
  const member = await server.createUser({ displayName: 'Member' });
  const contact = await server.createUser({ displayName: 'Contact' });
  await createAcceptedRequest(server, admin, member);
  await createAcceptedRequest(server, admin, contact);
  await createAcceptedRequest(server, member, contact);
  const body = { name: 'Test Group', memberIds: [member.id] };
  const { id } = await admin.request(createGroupEndpoint, { body });
  return { admin, member, contact, conversationId: id };
}

export function addGroupMember(admin, conversationId, user) {
  const input = { params: { conversationId }, body: { memberIds: [user.id] } };
  return admin.request(addGroupMembersEndpoint, input);
}

export function removeGroupMember(caller, conversationId, user) {
  return caller.request(removeGroupMemberEndpoint, { params: { conversationId, userId: user.id } });
}

export function leaveGroup(user, conversationId) {
  return removeGroupMember(user, conversationId, user);
}

export function buildSendEvent(conversationId, fields = {}) {
  return { type: 'message.send', clientId: randomUUID(), conversationId, body: 'hello', ...fields };
}

/** Sends as another server instance would, so that no socket is needed. */
export function createRemoteSender(server, contextOverrides) {
  const instance = { instanceId: randomUUID(), connections: new ConnectionRegistry() };
  return createMessageSender({ ...server.context, ...instance, ...contextOverrides });
}

/** Resolves to the message's ack. */
export function storeMessage(server, sender, conversationId, fields) {
  return createRemoteSender(server)(sender.id, buildSendEvent(conversationId, fields));
}

/** Sends the bodies "1" to `count` in order, and resolves to their acks. */
export function storeNumberedMessages(server, sender, conversationId, count) {
  const sendMessage = createRemoteSender(server);
  return Promise.all(
    listNumberedBodies(count).map(body =>
      sendMessage(sender.id, buildSendEvent(conversationId, { body })),
    ),
  );
}

export function listNumberedBodies(count) {
  return Array.from({ length: count }, (_, index) => String(index + 1));
}

export function storeDocument(server, owner) {
  const file = {
    ownerId: owner.id,
    purpose: 'message',
    name: 'notes.txt',
    content: Buffer.from('notes'),
  };
  return storeAttachment(server.context, file);
}

export function fetchConversation(user, conversationId) {
  return user.request(getConversationEndpoint, { params: { conversationId } });
}

export function fetchChanges(user, conversationId, after = 0) {
  return user.request(listChangesEndpoint, { params: { conversationId }, query: { after } });
}

export function fetchHistory(user, conversationId, before) {
  return user.request(listMessagesEndpoint, { params: { conversationId }, query: { before } });
}

/** The bodies of the newest page, oldest first. */
export async function fetchBodies(user, conversationId) {
  const { messages } = await fetchHistory(user, conversationId);
  return messages.map(message => message.body).reverse();
}
