import {
  messageAckEvent,
  type MessageAckEvent,
  type SendMessageEvent,
} from '@wardroom/contracts/chat';
import { errorEvent, SECOND_MS, type SocketErrorEvent } from '@wardroom/contracts/common';
import type { ReadonlyStore, Unsubscribe } from '../../state/store';
import { needsUpload, type LocalMessage } from '../local-message';
import { runInBackground, type ChatContext } from './context';
import { updateUnsentMessage } from './unsent-messages';

export const ACK_TIMEOUT_MS = 10 * SECOND_MS;
export const RESEND_DELAY_MS = 2 * SECOND_MS;

const TRANSIENT_ERROR_CODES = ['internal_error', 'rate_limited', 'unauthenticated'];

interface Attempt {
  message: LocalMessage;
  /** The ack timeout, or the delay before a resend. */
  timer: ReturnType<typeof setTimeout>;
}

/** Sends `pendingMessages` in order, with one unacked message per conversation. */
export function startOutbox(
  context: ChatContext,
  pendingMessages: ReadonlyStore<LocalMessage[]>,
): Unsubscribe {
  const { socket } = context.services;
  const attemptsByConversationId = new Map<string, Attempt>();

  function sendNextMessages(): void {
    const messages = socket.isReady.getValue() ? pendingMessages.getValue() : [];
    const pendingIds = new Set(messages.map(({ localId }) => localId));
    for (const attempt of attemptsByConversationId.values()) {
      if (!pendingIds.has(attempt.message.localId)) endAttempt(attempt);
    }
    for (const message of messages) {
      if (needsUpload(message) || attemptsByConversationId.has(message.conversationId)) continue;
      startAttempt(message);
    }
  }

  function startAttempt(message: LocalMessage): void {
    const { clientId, conversationId, body, attachment } = message;
    const timer = setTimeout(() => socket.scheduleReconnect(), ACK_TIMEOUT_MS);
    attemptsByConversationId.set(conversationId, { message, timer });
    socket.sendEvent<SendMessageEvent>({
      type: 'message.send',
      clientId,
      conversationId,
      body,
      attachmentId: attachment?.id,
    });
  }

  function endAttempt({ message, timer }: Attempt): void {
    clearTimeout(timer);
    attemptsByConversationId.delete(message.conversationId);
  }

  function findAttempt(clientId: string | undefined): Attempt | undefined {
    return [...attemptsByConversationId.values()].find(
      ({ message }) => message.clientId === clientId,
    );
  }

  /** The write removes the message from `pendingMessages`, which ends its attempt. */
  function saveOutcome({ message }: Attempt, fields: Partial<LocalMessage>): void {
    runInBackground(context, updateUnsentMessage(context, message, fields));
  }

  function handleAck({ clientId, id, createdAt }: MessageAckEvent): void {
    const attempt = findAttempt(clientId);
    if (!attempt) return;
    const createdAtMs = Date.parse(createdAt);
    saveOutcome(attempt, { state: 'sent', serverId: id, createdAtMs, localAttachment: null });
  }

  function handleError({ clientId, code }: SocketErrorEvent): void {
    const attempt = findAttempt(clientId);
    if (!attempt) return;
    if (!TRANSIENT_ERROR_CODES.includes(code)) {
      return saveOutcome(attempt, { state: 'failed', failureCode: code });
    }
    clearTimeout(attempt.timer);
    attempt.timer = setTimeout(() => startAttempt(attempt.message), RESEND_DELAY_MS);
  }

  const subscriptions = [
    pendingMessages.subscribe(sendNextMessages),
    socket.isReady.subscribe(sendNextMessages),
    socket.subscribeToEvent(messageAckEvent, handleAck),
    socket.subscribeToEvent(errorEvent, handleError),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    attemptsByConversationId.forEach(endAttempt);
  };
}
