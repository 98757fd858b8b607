import { randomUUID } from 'node:crypto';
import type { SystemEvent } from '@wardroom/contracts/chat';
import type { Executor } from '../../infrastructure/database/connection';
import type { ServerContext } from '../context';
import { lockConversation } from './membership';
import { appendMessage } from './messages/append-message';
import type { MessageRow } from './tables';

interface SystemMessage {
  conversationId: string;
  event: SystemEvent;
  /** For clients that do not know the event's kind. It outlives accounts, so it names no user. */
  body: string;
  /** Makes it that user's message, which counts as unread and notifies like any other. */
  senderId?: string;
}

/** Locks the conversation, so lock users and teams first. */
export async function postSystemMessage(
  context: ServerContext,
  transaction: Executor,
  { conversationId, event, body, senderId }: SystemMessage,
): Promise<MessageRow> {
  const conversation = await lockConversation(transaction, conversationId);
  const message = { senderId, clientId: randomUUID(), body, systemEvent: event };
  return appendMessage(context, transaction, conversation, message);
}
