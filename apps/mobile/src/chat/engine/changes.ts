import { listChangesEndpoint, type Message } from '@wardroom/contracts/chat';
import { selectFormerMembers, type LocalConversation } from '../local-conversation';
import { toLocalMessage } from '../local-message';
import type { ChatContext } from './context';
import { updateConversation } from './update-conversation';

/** Applies the change of a live event if it is the next one in sequence. */
export function applyLiveChange(
  context: ChatContext,
  message: Message,
): Promise<LocalConversation | undefined> {
  return updateConversation(context, message.conversationId, ({ cursor }) =>
    message.sequence === cursor + 1
      ? { messages: [toLocalMessage(message)], fields: { cursor: message.sequence } }
      : null,
  );
}

/** Fetches every change after the conversation's cursor, with one transaction for each page. */
export async function fetchChanges(
  context: ChatContext,
  { id: conversationId, cursor }: LocalConversation,
): Promise<LocalConversation | undefined> {
  const page = await context.services.api.request(listChangesEndpoint, {
    params: { conversationId },
    query: { after: cursor },
  });
  const conversation = await updateConversation(
    context,
    conversationId,
    ({ formerMembers, members }) => ({
      messages: page.messages.map(toLocalMessage),
      fields: {
        cursor: page.cursor,
        formerMembers: selectFormerMembers([...formerMembers, ...page.senders], members),
      },
    }),
  );
  if (!conversation) return undefined;
  context.receivedChanges.setValue({ messages: page.messages, isLive: false });
  return page.hasMore ? fetchChanges(context, conversation) : conversation;
}
