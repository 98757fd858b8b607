import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteMessageEndpoint, hideMessageEndpoint } from '@wardroom/contracts/chat';
import { updateConversation } from '../engine/update-conversation';
import { toLocalMessage } from '../local-message';
import { useChatEngine } from '../use-chat-engine';

const ENDPOINTS = { deleteForMe: hideMessageEndpoint, deleteForEveryone: deleteMessageEndpoint };

export interface MessageDeletion {
  kind: keyof typeof ENDPOINTS;
  messageId: string;
}

export function useDeleteMessage(): UseMutationResult<void, Error, MessageDeletion> {
  const engine = useChatEngine();
  const { api, capabilities } = engine.services;
  return useMutation({
    async mutationFn({ kind, messageId }: MessageDeletion) {
      const tombstone = await api.request(ENDPOINTS[kind], { params: { messageId } });
      const messages = [toLocalMessage(tombstone)];
      await updateConversation(engine, tombstone.conversationId, () => ({ messages }));
    },
    onSuccess: () => capabilities.playHaptic('success'),
  });
}
