import { useQuery } from '@tanstack/react-query';
import { getMessageEndpoint } from '@wardroom/contracts/chat';
import { useMemo } from 'react';
import { ApiError, hasErrorCode } from '../../api/api-error';
import { queryMessageByServerId } from '../../database/chat/queries';
import { useQueryValues } from '../../database/use-query-values';
import { useChatEngine } from '../ChatProvider';
import { updateConversation } from '../engine/update-conversation';
import { applyPendingChanges, toLocalMessage, type LocalMessage } from '../local-message';

/** The message is read from the database, where sync keeps it current, and is fetched if missing. */
export function useQuotedMessage(
  conversationId: string,
  messageId: string,
): LocalMessage | 'loading' | 'offline' | 'unavailable' {
  const engine = useChatEngine();
  const { api, database } = engine.services;
  const query = useMemo(() => queryMessageByServerId(database, messageId), [database, messageId]);
  const storedMessages = useQueryValues(query);
  const { error, isPaused } = useQuery({
    queryKey: ['quotedMessage', conversationId, messageId],
    enabled: storedMessages?.length === 0,
    async queryFn() {
      const message = await api.request(getMessageEndpoint, { params: { messageId } });
      if (message.conversationId !== conversationId)
        throw new ApiError('not_found', `message ${messageId} is in another conversation`);
      await updateConversation(engine, conversationId, () => ({
        messages: [toLocalMessage(message)],
      }));
      return null;
    },
  });

  const original = storedMessages?.find(({ serverId }) => serverId === messageId);
  if (original) {
    const isVisible = original.state !== 'hidden' && original.conversationId === conversationId;
    return isVisible ? applyPendingChanges(original) : 'unavailable';
  }
  if (!error && !isPaused) return 'loading';
  return hasErrorCode(error, 'not_found') ? 'unavailable' : 'offline';
}
