import {
  messageAckEvent,
  type MessageAckEvent,
  type SendMessageEvent,
} from '@wardroom/contracts/chat';
import { errorEvent, SECOND_MS, type SocketErrorEvent } from '@wardroom/contracts/common';
import { ACK_TIMEOUT_MS } from '../../api/socket-client';
import type { ReadonlyStore, Unsubscribe } from '../../state/store';
import { needsUpload, type LocalMessage } from '../local-message';
import { isTransientErrorCode, runInBackground, type ChatContext } from './context';
import { updateUnsentMessage } from './unsent-messages';

export const RESEND_DELAY_MS = 2 * SECOND_MS;
/** How much connected time a text message waits for the uploads before it. */
export const MAX_UPLOAD_WAIT_MS = 10 * SECOND_MS;
const WAIT_TICK_MS = 500;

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
  let waitedMsByLocalId = new Map<string, number>();
  let waitTimer: ReturnType<typeof setInterval> | undefined;

  /** The messages behind an upload in their conversation. */
  function listQueuedBehindUploads(): LocalMessage[] {
    const uploadingConversationIds = new Set<string>();
    return pendingMessages.getValue().filter(message => {
      if (!needsUpload(message)) return uploadingConversationIds.has(message.conversationId);
      uploadingConversationIds.add(message.conversationId);
      return false;
    });
  }

  const getWaitedMs = ({ localId }: LocalMessage): number => waitedMsByLocalId.get(localId) ?? 0;

  function handleWaitTick(): void {
    waitedMsByLocalId = new Map(
      listQueuedBehindUploads().map(message => [
        message.localId,
        getWaitedMs(message) + WAIT_TICK_MS,
      ]),
    );
    sendNextMessages();
  }

  function stopWaitTimer(): void {
    clearInterval(waitTimer);
    waitTimer = undefined;
  }

  function sendNextMessages(): void {
    const messages = socket.isReady.getValue() ? pendingMessages.getValue() : [];
    const pendingIds = new Set(messages.map(({ localId }) => localId));
    for (const attempt of attemptsByConversationId.values()) {
      if (!pendingIds.has(attempt.message.localId)) endAttempt(attempt);
    }
    const waitingMessages = listQueuedBehindUploads().filter(
      message => getWaitedMs(message) < MAX_UPLOAD_WAIT_MS,
    );
    for (const message of messages) {
      if (needsUpload(message) || waitingMessages.includes(message)) continue;
      if (!attemptsByConversationId.has(message.conversationId)) startAttempt(message);
    }
    if (socket.isReady.getValue() && waitingMessages.length > 0)
      waitTimer ??= setInterval(handleWaitTick, WAIT_TICK_MS);
    else stopWaitTimer();
  }

  function startAttempt(message: LocalMessage): void {
    const { clientId, conversationId, body, attachment, replyToId, mentions, albumId } = message;
    const timer = setTimeout(() => socket.scheduleReconnect(), ACK_TIMEOUT_MS);
    attemptsByConversationId.set(conversationId, { message, timer });
    socket.sendEvent<SendMessageEvent>({
      type: 'message.send',
      clientId,
      conversationId,
      body,
      attachmentId: attachment?.id,
      replyToId,
      mentions,
      albumId,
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
    if (!isTransientErrorCode(code)) {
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
    stopWaitTimer();
  };
}
