import { useMemo, useState } from 'react';
import { useAccount } from '../../account/use-account';
import type { LocalConversation } from '../../chat/local-conversation';
import { useMessageHistory, type MessageHistory } from '../../chat/messages/use-message-history';
import { useStore } from '../../state/store';
import { buildExchangeMessages, isInProgress } from '../exchange';
import { useAssistantClient } from '../use-assistant-client';

/** The stored messages, followed by those of the latest exchange that are not stored yet. */
export function useAssistantHistory(conversation: LocalConversation | undefined): MessageHistory {
  const userId = useAccount().id;
  const client = useAssistantClient();
  const exchange = useStore(client.exchange);
  const history = useMessageHistory(conversation);
  // The first question creates the conversation, and stays on screen while that is being read.
  const [isFirstUse] = useState(!conversation);

  const messages = useMemo(() => {
    const storedMessages = history.messages ?? (isFirstUse ? [] : undefined);
    if (!storedMessages || !exchange) return storedMessages;
    const isBeforeFirstPage = exchange.askedAtMs < (storedMessages[0]?.createdAtMs ?? 0);
    if (isBeforeFirstPage && !isInProgress(exchange)) return storedMessages;

    const storedIds = new Set(storedMessages.map(({ localId }) => localId));
    const hasReplyText = client.replyText.getValue() !== '';
    const exchangeMessages = buildExchangeMessages(exchange, userId, hasReplyText);
    return [
      ...storedMessages,
      ...exchangeMessages.filter(({ localId }) => !storedIds.has(localId)),
    ];
  }, [history.messages, isFirstUse, exchange, client, userId]);

  return { ...history, messages };
}
