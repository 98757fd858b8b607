import { clearAssistantHistoryEndpoint } from '@wardroom/contracts/assistant';
import { createFakeChatServer, MAYA } from './fake-chat-server';

/** The server's side of the assistant. It stores and acks each question, and the test replies. */
export function createFakeAssistant({ hasAiConsent = true, ...statusFields } = {}) {
  const account = { ...MAYA, hasAiConsent };
  const chatServer = createFakeChatServer();
  const conversation = chatServer.createConversation({ kind: 'ai', members: [account] });
  const server = chatServer.createDeviceServer(account);
  const status = Object.assign(server.assistantStatus, statusFields);
  const listQuestions = () => server.receivedEvents.filter(({ type }) => type === 'ai.ask');
  const sendReplyEvent = event =>
    server.sendEvent({ ...event, clientId: listQuestions().at(-1).clientId });

  function storeReply(body, replyOutcome) {
    const { clientId } = conversation.messages.at(-1);
    conversation.addMessage({ id: null }, body, { clientId, senderType: 'ai', replyOutcome });
  }

  server.handleRequest(clearAssistantHistoryEndpoint, () =>
    conversation.messages.forEach(({ id }) => conversation.hideMessage(id, account)),
  );
  server.handleEvent('ai.ask', ({ clientId, body }) => {
    const [question, reply] = conversation.messages.filter(
      message => message.clientId === clientId,
    );
    const { id, createdAt } = question ?? conversation.addMessage(account, body, { clientId });
    sendReplyEvent({ type: 'message.ack', id, createdAt });
    if (reply) sendReplyEvent({ type: 'ai.done', outcome: 'completed' });
  });

  return {
    server,
    status,
    listQuestions,
    sendReplyEvent,
    storeReply,
    storeExchange(question, reply, outcome) {
      const { clientId } = conversation.addMessage(account, question);
      if (reply) storeReply(reply, outcome);
      return { clientId };
    },
    finishReply(body, outcome = 'completed') {
      if (body !== '') storeReply(body, outcome);
      sendReplyEvent({ type: 'ai.done', outcome });
    },
  };
}
