import { getAccountEndpoint } from '@wardroom/contracts/account';
import {
  ASSISTANT_MESSAGES_PER_DAY,
  getAssistantStatusEndpoint,
} from '@wardroom/contracts/assistant';
import {
  listConversationsEndpoint,
  listConversationVersionsEndpoint,
} from '@wardroom/contracts/chat';
import { DAY_MS } from '@wardroom/contracts/common';
import { ERROR_STATUSES } from '@wardroom/contracts/errors';

export const TEST_ACCOUNT = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'maya@example.com',
  displayName: 'Maya Lindqvist',
  avatarId: null,
  discoverable: false,
  readReceiptsEnabled: true,
  alertEmailsEnabled: true,
  unreadEmailsEnabled: true,
  hasAiConsent: false,
  createdAt: '2027-01-01T00:00:00.000Z',
};

/** Throw the result from a handler to respond with the error `code`. */
export function createServerError(code, details) {
  return Object.assign(new Error(code), { code, details });
}

function matchPath(endpoint, { method, url }) {
  if (endpoint.method !== method) return null;
  return new RegExp(`^${endpoint.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
}

/** Stands in for the server at the network boundary. A request without a handler gets `not_found`. */
export function createFakeServer(account = TEST_ACCOUNT) {
  const routes = [];
  const eventHandlers = new Map();
  const sockets = new Set();

  const server = {
    account,
    assistantStatus: {
      isAvailable: true,
      providerName: 'Test AI',
      activeClientIds: [],
      remainingCount: ASSISTANT_MESSAGES_PER_DAY,
      resetsAt: new Date(Date.now() + DAY_MS).toISOString(),
    },
    /** Every frame that the app has sent. */
    receivedEvents: [],
    /** The path of every request that the app has made. */
    requestedPaths: [],
    getTimeMs: () => Date.now(),
    /** A handler for `updateAccountEndpoint`. */
    updateAccount({ body }) {
      server.account = { ...server.account, ...body };
      return server.account;
    },

    /** Responds to `endpoint` with `response`, or with its result for `{ params, query, body, headers }`. Returns a Jest mock. */
    handleRequest(endpoint, response) {
      const handler = jest.fn(typeof response === 'function' ? response : () => response);
      routes.unshift({ endpoint, handler });
      return handler;
    },
    rejectRequest: (endpoint, code, details) =>
      server.handleRequest(endpoint, () => Promise.reject(createServerError(code, details))),
    handleEvent: (type, handler) => eventHandlers.set(type, handler),
    sendEvent: event => sockets.forEach(listeners => listeners.onMessage(JSON.stringify(event))),
    closeSockets: code => [...sockets].forEach(listeners => listeners.onClose(code)),

    async httpAdapter(config) {
      server.requestedPaths.push(config.url);
      try {
        const route = routes.find(({ endpoint }) => matchPath(endpoint, config));
        if (!route) throw createServerError('not_found');
        const data = await route.handler({
          params: { ...matchPath(route.endpoint, config).groups },
          query: config.params,
          body: config.data && JSON.parse(config.data),
          headers: config.headers,
        });
        return { status: 200, data, config };
      } catch (error) {
        const { code, message, details } = error;
        if (!ERROR_STATUSES[code]) throw error;
        return {
          status: ERROR_STATUSES[code],
          data: { error: { code, message, details } },
          config,
        };
      }
    },

    openSocket(_url, listeners) {
      sockets.add(listeners);
      Promise.resolve().then(() => sockets.has(listeners) && listeners.onOpen());
      return {
        close: () => sockets.delete(listeners),
        send(frame) {
          const event = JSON.parse(frame);
          server.receivedEvents.push(event);
          Promise.resolve().then(() => eventHandlers.get(event.type)?.(event));
        },
      };
    },
  };

  server.handleRequest(getAccountEndpoint, () => server.account);
  server.handleRequest(getAssistantStatusEndpoint, server.assistantStatus);
  server.handleRequest(listConversationsEndpoint, { conversations: [], nextCursor: null });
  server.handleRequest(listConversationVersionsEndpoint, async () => {
    const { handler } = routes.find(({ endpoint }) => endpoint === listConversationsEndpoint);
    const { conversations } = await handler({ query: {} });
    return {
      nextCursor: null,
      serverTime: new Date(server.getTimeMs()).toISOString(),
      versions: conversations.map(conversation => ({
        ...conversation,
        lastMessageId: conversation.lastMessage?.id ?? null,
      })),
    };
  });
  // Each connection has a new version, because a test may have replaced any response.
  server.handleEvent('auth', () =>
    server.sendEvent({ type: 'ready', dataVersion: String(server.receivedEvents.length) }),
  );
  server.handleEvent('ping', () => server.sendEvent({ type: 'pong' }));
  return server;
}
