import { Q } from '@nozbe/watermelondb';
import {
  deleteMessageEndpoint,
  editMessageEndpoint,
  reactionEmojiSchema,
  setReactionEndpoint,
  type Message,
} from '@wardroom/contracts/chat';
import pLimit from 'p-limit';
import { ApiError } from '../../api/api-error';
import type { PendingChanges } from '../../database/chat/message-record';
import { getMessageCollection } from '../../database/chat/queries';
import { subscribeToValues } from '../../database/json-column';
import type { Unsubscribe } from '../../state/store';
import { getDraftBody } from '../draft';
import {
  applyPendingChanges,
  mergeMessage,
  toLocalMessage,
  type LocalMessage,
} from '../local-message';
import { findMentions } from '../mentions';
import { isTransientErrorCode, reportUnexpectedError, type ChatContext } from './context';
import { RESEND_DELAY_MS } from './outbox';
import { updateMessage } from './update-conversation';

type MessageKey = Pick<LocalMessage, 'conversationId' | 'localId'>;

const NO_CHANGE_FAILURE = { changeFailureCode: undefined, revertedEditBody: undefined };

function addPendingChanges(stored: LocalMessage, changes: PendingChanges): LocalMessage | null {
  if (stored.state !== 'sent') return null;
  const pendingChanges = { ...stored.pendingChanges, ...changes };
  // The notice has the only copy of a reverted edit's text.
  if (stored.revertedEditBody && !changes.edit) return { ...stored, pendingChanges };
  return { ...stored, pendingChanges, ...NO_CHANGE_FAILURE };
}

export async function editMessage(
  context: ChatContext,
  message: MessageKey,
  text: string,
): Promise<void> {
  const body = getDraftBody(text);
  await updateMessage(context, message, (stored, conversation) =>
    body === applyPendingChanges(stored).body
      ? null
      : addPendingChanges(stored, { edit: { body, mentions: findMentions(body, conversation) } }),
  );
}

/** A null `emoji` removes the user's reaction. */
export async function setReaction(
  context: ChatContext,
  message: MessageKey,
  emoji: string | null,
): Promise<void> {
  const reaction = { userId: context.userId, emoji };
  await updateMessage(context, message, stored => addPendingChanges(stored, { reaction }));
}

export async function dismissChangeFailure(
  context: ChatContext,
  message: MessageKey,
): Promise<void> {
  await updateMessage(context, message, stored => ({ ...stored, ...NO_CHANGE_FAILURE }));
}

/** Each request is idempotent, so it is safe to repeat after a lost response. */
function requestChange(
  { services: { api } }: ChatContext,
  messageId: string,
  { deletion, edit, reaction }: PendingChanges,
): Promise<Message> {
  const params = { messageId };
  if (deletion) return api.request(deleteMessageEndpoint, { params });
  if (edit) return api.request(editMessageEndpoint, { params, body: edit });
  const body = { emoji: reactionEmojiSchema.nullable().parse(reaction?.emoji) };
  return api.request(setReactionEndpoint, { params, body });
}

/** Sends one change. It stays pending after a transient error, and if the user has replaced it. */
async function sendNextChange(context: ChatContext, message: LocalMessage): Promise<void> {
  const { serverId, pendingChanges: sentChanges = {} } = message;
  const kind = (['deletion', 'edit', 'reaction'] as const).find(key => sentChanges[key]);
  if (!serverId || !kind) return;
  const response = requestChange(context, serverId, { [kind]: sentChanges[kind] });
  const result = await response.catch((error: unknown) => {
    if (error instanceof ApiError && !isTransientErrorCode(error.code)) return error;
    throw error;
  });

  await updateMessage(context, message, stored => {
    const { [kind]: latestChange, ...otherChanges } = stored.pendingChanges ?? {};
    const isReplaced = JSON.stringify(latestChange) !== JSON.stringify(sentChanges[kind]);
    if (isReplaced) return null;
    const pendingChanges = Object.keys(otherChanges).length > 0 ? otherChanges : undefined;
    const revertedEditBody = kind === 'edit' ? sentChanges.edit?.body : stored.revertedEditBody;
    return result instanceof ApiError
      ? { ...stored, pendingChanges, changeFailureCode: result.code, revertedEditBody }
      : mergeMessage({ ...stored, pendingChanges }, toLocalMessage(result));
  });
}

/** The outbox of edits, reactions and the deletions of cancelled messages. */
export function startChangeSender(context: ChatContext): Unsubscribe {
  const { database, socket } = context.services;
  const query = getMessageCollection(database).query(Q.where('has_pending_changes', true));
  const enqueueTask = pLimit(1);
  let nextMessage: LocalMessage | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Storing the outcome changes the query's result, which schedules the next send. */
  function scheduleSend(): void {
    enqueueTask(async () => {
      if (nextMessage && socket.isReady.getValue() && !context.isStopped)
        await sendNextChange(context, nextMessage);
    }).catch((error: unknown) => {
      reportUnexpectedError(context, error);
      clearTimeout(retryTimer);
      retryTimer = setTimeout(scheduleSend, RESEND_DELAY_MS);
    });
  }

  const subscriptions = [
    socket.isReady.subscribe(scheduleSend),
    subscribeToValues(query, messages => {
      nextMessage = messages[0];
      scheduleSend();
    }),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(retryTimer);
  };
}
