import { listChangesEndpoint, type Message } from '@wardroom/contracts/chat';
import { getMessageCollection } from '../../database/chat/queries';
import { fetchRecordsById } from '../../database/json-column';
import { selectFormerMembers, type LocalConversation } from '../local-conversation';
import { getLocalId, toLocalMessage } from '../local-message';
import type { ChatContext } from './context';
import { updateConversation } from './update-conversation';

export function toLastChange(message: Message | null | undefined): LocalConversation['lastChange'] {
  return message ? { id: message.id, sequence: message.sequence } : undefined;
}

/** Applies, in one transaction, the changes of live events that follow the cursor without a gap. */
export function applyLiveChanges(
  context: ChatContext,
  conversationId: string,
  messages: Message[],
): Promise<LocalConversation | undefined> {
  return updateConversation(context, conversationId, ({ cursor }) => {
    const changes: Message[] = [];
    for (const message of messages) {
      if (message.sequence === cursor + changes.length + 1) changes.push(message);
    }
    if (changes.length === 0) return null;
    const latestCopies = new Map(changes.map(message => [message.id, toLocalMessage(message)]));
    return {
      messages: [...latestCopies.values()],
      fields: { cursor: cursor + changes.length, lastChange: toLastChange(changes.at(-1)) },
    };
  });
}

/** Fetches every change after the conversation's cursor, with one transaction for each page. */
export async function fetchChanges(
  context: ChatContext,
  { id: conversationId, cursor, lastChange, lastSentAtMs }: LocalConversation,
): Promise<LocalConversation | undefined> {
  const { api, database } = context.services;
  const { messages, ...page } = await api.request(listChangesEndpoint, {
    params: { conversationId },
    query: {
      after: cursor,
      lastChangeId: lastChange?.id,
      lastChangeSequence: lastChange?.sequence,
      lastSentAt: lastSentAtMs ? new Date(lastSentAtMs).toISOString() : undefined,
    },
  });
  const knownRecords = await fetchRecordsById(
    getMessageCollection(database),
    messages.map(getLocalId),
  );
  const conversation = await updateConversation(
    context,
    conversationId,
    ({ formerMembers, members }) => ({
      messages: messages.map(toLocalMessage),
      fields: {
        cursor: page.cursor,
        lastChange: toLastChange(messages.at(-1)) ?? lastChange,
        formerMembers: selectFormerMembers([...formerMembers, ...page.senders], members),
      },
    }),
  );
  if (!conversation) return undefined;
  const newMessages = messages.filter(
    message => message.state === 'sent' && !knownRecords.has(getLocalId(message)),
  );
  context.receivedChanges.emit({ messages, newMessages, isLive: false });
  return page.hasMore ? fetchChanges(context, conversation) : conversation;
}
