import type {
  AskAssistantEvent,
  AssistantStatus,
  ReplyOutcome,
} from '@wardroom/contracts/assistant';
import { createLocalMessage, type LocalMessage } from '../chat';

export type Question = Omit<AskAssistantEvent, 'type'>;

/** A question that was asked on this device, and the progress of its reply. */
export interface Exchange {
  question: Question;
  askedAtMs: number;
  status: 'sending' | 'streaming' | ReplyOutcome;
}

export function isInProgress(exchange: Exchange | null): boolean {
  return exchange?.status === 'sending' || exchange?.status === 'streaming';
}

/** The question whose reply is in progress, on this device or another. */
export function findActiveClientId(
  exchange: Exchange | null,
  status: AssistantStatus | undefined,
): string | undefined {
  const ownClientId = exchange?.question.clientId;
  if (isInProgress(exchange)) return ownClientId;
  return status?.activeClientIds.find(clientId => clientId !== ownClientId);
}

/**
 * The exchange as list rows, for the time until the chat engine has stored it. They have the ids of
 * the stored rows, which replace them in place. The reply's row is `pending` and has no body.
 */
export function buildExchangeMessages(
  exchange: Exchange,
  userId: string,
  hasReplyText: boolean,
): LocalMessage[] {
  const { question, status } = exchange;
  const state = status === 'sending' ? 'pending' : 'sent';
  const questionMessage = buildMessage(exchange, { senderId: userId, body: question.body, state });
  if (!isInProgress(exchange) && !hasReplyText) return [questionMessage];
  return [questionMessage, buildMessage(exchange, { senderId: null, body: '', state: 'pending' })];
}

function buildMessage(
  { question: { clientId }, askedAtMs }: Exchange,
  fields: Pick<LocalMessage, 'senderId' | 'body' | 'state'>,
): LocalMessage {
  return createLocalMessage({ ...fields, conversationId: '', clientId, createdAtMs: askedAtMs });
}
