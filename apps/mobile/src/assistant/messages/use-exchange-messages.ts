import { useMemo } from 'react';
import { useAccount } from '../../account/use-account';
import type { LocalMessage } from '../../chat';
import { useStore } from '../../state/store';
import { useAssistantClient } from '../AssistantProvider';
import { isInProgress, type Exchange } from '../exchange';
import { useAssistantConversation } from '../use-assistant-conversation';

type ExchangeMessage = Pick<
  LocalMessage,
  'senderId' | 'clientId' | 'body' | 'state' | 'createdAtMs'
>;

/** The reply is `pending` and has no body, because `StreamingReply` shows its text. */
function buildMessages(exchange: Exchange, userId: string, replyText: string): ExchangeMessage[] {
  const fields = { ...exchange.question, createdAtMs: exchange.askedAtMs };
  const state = exchange.status === 'sending' ? 'pending' : 'sent';
  const question: ExchangeMessage = { ...fields, senderId: userId, state };
  if (!isInProgress(exchange) && replyText === '') return [question];
  return [question, { ...fields, senderId: null, body: '', state: 'pending' }];
}

/** The exchange that another device has started, once its question is stored. */
function useRemoteExchange(activeClientId: string | undefined): Exchange | undefined {
  return useAssistantConversation(({ lastMessage }): Exchange | undefined => {
    if (!lastMessage || lastMessage.clientId !== activeClientId) return undefined;
    const { clientId, body, createdAtMs } = lastMessage;
    return { question: { clientId, body }, askedAtMs: createdAtMs, status: 'streaming' };
  });
}

/** The latest question and its reply, for the time until the chat engine has stored them. */
export function useExchangeMessages(activeClientId: string | undefined): ExchangeMessage[] {
  const userId = useAccount().id;
  const client = useAssistantClient();
  const ownExchange = useStore(client.exchange);
  const remoteExchange = useRemoteExchange(isInProgress(ownExchange) ? undefined : activeClientId);
  const exchange = remoteExchange ?? ownExchange;
  return useMemo(
    () => (exchange ? buildMessages(exchange, userId, client.replyText.getValue()) : []),
    [exchange, userId, client],
  );
}
