import { useMemo } from 'react';
import { useAccount } from '../../account/use-account';
import type { LocalMessage } from '../../chat';
import { buildExchangeMessages, isInProgress, type Exchange } from '../exchange';
import { useAssistantClient } from '../AssistantProvider';

type AppendExchange = (storedMessages: LocalMessage[]) => LocalMessage[];

/** Returns the function that appends those messages of `exchange` that are not stored yet. */
export function useAppendExchange(exchange: Exchange | null): AppendExchange {
  const userId = useAccount().id;
  const { replyText } = useAssistantClient();
  const exchangeMessages = useMemo(
    () => (exchange ? buildExchangeMessages(exchange, userId, replyText.getValue() !== '') : []),
    [exchange, userId, replyText],
  );

  return storedMessages => {
    const firstStoredMs = storedMessages[0]?.createdAtMs ?? 0;
    const isBeforeFirstPage = exchange !== null && exchange.askedAtMs < firstStoredMs;
    if (isBeforeFirstPage && !isInProgress(exchange)) return storedMessages;
    const storedIds = new Set(storedMessages.map(({ localId }) => localId));
    return [
      ...storedMessages,
      ...exchangeMessages.filter(({ localId }) => !storedIds.has(localId)),
    ];
  };
}
