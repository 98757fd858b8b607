import { randomUUID } from 'node:crypto';
import {
  ASSISTANT_MESSAGES_PER_DAY,
  getAssistantStatusEndpoint,
} from '@wardroom/contracts/assistant';
import { listConversationsEndpoint } from '@wardroom/contracts/chat';
import { CANNED_REPLY_FRAGMENTS } from '../fakes/ai-client';
import { fetchBodies, fetchHistory } from './chat';

export const CANNED_REPLY = CANNED_REPLY_FRAGMENTS.join('');

/** Without `user`, connects a new user who has given AI consent. */
export async function connectAssistantClient(server, user, instanceUrl) {
  user ??= await server.createUser({ aiConsentAt: server.clock.now() });
  const socket = await user.connectSocket(instanceUrl);
  const sendQuestion = (body = 'Hi', clientId = randomUUID()) =>
    socket.sendEvent({ type: 'ai.ask', clientId, body });
  const waitForOutcome = async () => (await socket.waitForEvent('ai.done')).outcome;
  const askQuestion = (body, clientId) => {
    sendQuestion(body, clientId);
    return waitForOutcome();
  };
  return { user, socket, sendQuestion, waitForOutcome, askQuestion };
}

/** Asks "Hi", and resolves once the model has sent "Half" and is still writing. */
export async function startReply(server) {
  const client = await connectAssistantClient(server);
  const response = server.context.aiClient.queueControlledResponse();
  response.sendText('Half');
  client.sendQuestion('Hi', 'question');
  await client.socket.waitForEvent('ai.delta');
  return { ...client, response };
}

export async function fetchAssistantConversationId(user) {
  const { conversations } = await user.request(listConversationsEndpoint);
  return conversations.find(conversation => conversation.kind === 'ai')?.id;
}

export async function fetchAssistantBodies(user) {
  return fetchBodies(user, await fetchAssistantConversationId(user));
}

export async function fetchLastAssistantMessage(user) {
  return (await fetchHistory(user, await fetchAssistantConversationId(user))).messages[0];
}

export async function fetchUsedCount(user) {
  const { remainingCount } = await user.request(getAssistantStatusEndpoint);
  return ASSISTANT_MESSAGES_PER_DAY - remainingCount;
}
