import { randomUUID } from 'node:crypto';
import {
  CHANGE_PAGE_SIZE,
  deleteMessageEndpoint,
  editMessageEndpoint,
  getConversationEndpoint,
  getMessageEndpoint,
  hideMessageEndpoint,
  HISTORY_PAGE_SIZE,
  isWithinChangeWindow,
  listChangesEndpoint,
  listConversationsEndpoint,
  listMessagesEndpoint,
  setReactionEndpoint,
} from '@wardroom/contracts/chat';
import { FakeConversation } from './fake-conversation';
import { createFakeServer, createServerError, TEST_ACCOUNT } from './fake-server';

export const MAYA = TEST_ACCOUNT;
export const TOMAS = { ...TEST_ACCOUNT, id: randomUUID(), displayName: 'Tomás Ortega' };
export const PRIYA = { ...TEST_ACCOUNT, id: randomUUID(), displayName: 'Priya Nair' };

/** The server's side of the chat protocol, in memory, for any number of devices. */
export function createFakeChatServer() {
  const conversations = [];
  const deviceServers = [];

  function sendToUser(userId, event) {
    for (const server of deviceServers) if (server.account.id === userId) server.sendEvent(event);
  }

  return {
    createConversation(fields = {}) {
      const conversation = new FakeConversation({ members: [MAYA, TOMAS], ...fields }, sendToUser);
      conversations.push(conversation);
      return conversation;
    },

    /** Returns the fake server that one device of `account` talks to. */
    createDeviceServer(account = MAYA) {
      const server = createFakeServer(account);
      addChatHandlers(server, () =>
        conversations.filter(({ members }) => members.includes(account)),
      );
      deviceServers.push(server);
      return server;
    },
  };
}

function addChatHandlers(server, listConversations) {
  const { account } = server;

  function requireConversation({ conversationId, messageId }) {
    const conversation = listConversations().find(
      ({ id, messages }) =>
        id === conversationId || messages.some(message => message.id === messageId),
    );
    if (!conversation) throw createServerError('not_found');
    return conversation;
  }

  function requireMessage(params, states = ['sent', 'deleted']) {
    const conversation = requireConversation(params);
    const message = conversation.findVisibleMessage(params.messageId, account);
    if (!states.includes(message?.state)) throw createServerError('not_found');
    const isRecent = isWithinChangeWindow(Date.parse(message.createdAt), conversation.getTimeMs());
    return { conversation, message, isRecent };
  }

  server.getTimeMs = () => listConversations()[0]?.getTimeMs() ?? Date.now();
  server.handleRequest(listConversationsEndpoint, () => ({
    conversations: listConversations().map(conversation => conversation.getSnapshot(account)),
    nextCursor: null,
  }));
  server.handleRequest(getConversationEndpoint, ({ params }) =>
    requireConversation(params).getSnapshot(account),
  );
  server.handleRequest(getMessageEndpoint, ({ params }) => requireMessage(params).message);
  server.handleRequest(deleteMessageEndpoint, ({ params }) => {
    const { conversation, message, isRecent } = requireMessage(params);
    if (message.state !== 'sent') return message;
    if (!isRecent) throw createServerError('deletion_window_expired');
    return conversation.deleteMessage(message.id);
  });
  server.editMessage = server.handleRequest(editMessageEndpoint, ({ params, body }) => {
    const { conversation, message, isRecent } = requireMessage(params, ['sent']);
    if (message.body === body.body) return message;
    if (!isRecent) throw createServerError('edit_window_expired');
    return conversation.editMessage(message.id, body);
  });
  server.setReaction = server.handleRequest(setReactionEndpoint, ({ params, body }) =>
    requireMessage(params, ['sent']).conversation.setReaction(
      params.messageId,
      account,
      body.emoji,
    ),
  );
  server.handleRequest(hideMessageEndpoint, ({ params }) =>
    requireConversation(params).hideMessage(params.messageId, account),
  );

  server.listMessages = server.handleRequest(listMessagesEndpoint, ({ params, query }) => {
    const messages = requireConversation(params)
      .listMessages(account)
      .filter(({ state, createdAt }) => state !== 'hidden' && createdAt < query.before);
    return createPage(messages.reverse(), query.limit ?? HISTORY_PAGE_SIZE);
  });
  server.listChanges = server.handleRequest(listChangesEndpoint, ({ params, query }) => {
    const conversation = requireConversation(params);
    const messages = conversation.listMessages(account);
    const hasLastChange =
      !query.lastChangeId ||
      messages.some(
        ({ id, sequence }) => id === query.lastChangeId && sequence >= query.lastChangeSequence,
      );
    const hasSkippedMessage = messages.some(
      ({ state, createdAt, sequence }) =>
        state !== 'hidden' && createdAt > query.lastSentAt && sequence <= query.after,
    );
    if (query.after > conversation.sequence || !hasLastChange || hasSkippedMessage)
      throw createServerError('cursor_invalid');
    const changes = messages
      .filter(({ sequence }) => sequence > query.after)
      .sort((left, right) => left.sequence - right.sequence);
    const page = createPage(changes, CHANGE_PAGE_SIZE);
    return {
      ...page,
      cursor: page.hasMore ? page.messages.at(-1).sequence : conversation.sequence,
    };
  });

  server.acceptMessage = ({
    conversationId,
    clientId,
    body,
    attachmentId,
    replyToId,
    mentions,
    albumId,
  }) => {
    const conversation = requireConversation({ conversationId });
    const attachment = attachmentId ? createDocument({ id: attachmentId }) : null;
    const { id, createdAt } =
      conversation.messages.find(message => message.clientId === clientId) ??
      conversation.addMessage(account, body, {
        clientId,
        attachment,
        replyToId,
        mentions,
        albumId,
      });
    server.sendEvent({ type: 'message.ack', clientId, id, createdAt });
  };
  server.handleEvent('message.send', server.acceptMessage);
  server.handleEvent('read', event =>
    requireConversation(event).markAsRead(event.messageId, account),
  );
}

function createPage(messages, pageSize) {
  return {
    messages: messages.slice(0, pageSize),
    senders: [],
    hasMore: messages.length > pageSize,
  };
}

/** With `{ id }` it is an `Attachment`, and with `{ localId }` a `LocalAttachment`. */
export function createDocument(identity) {
  return {
    ...identity,
    kind: 'document',
    name: 'Shot list.pdf',
    mime: 'application/pdf',
    sizeBytes: 2_400_000,
    width: null,
    height: null,
    durationSec: null,
    hasThumbnail: false,
  };
}
