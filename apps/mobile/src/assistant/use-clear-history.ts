import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { clearAssistantHistoryEndpoint } from '@wardroom/contracts/assistant';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { useChatEngine } from '../chat/use-chat-engine';

export function useClearHistory(conversationId: string): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { services, sync } = useChatEngine();
  const showToast = useShowToast();
  return useMutation({
    async mutationFn() {
      await services.api.request(clearAssistantHistoryEndpoint);
      await sync.syncConversation(conversationId);
    },
    onSuccess() {
      services.capabilities.playHaptic('success');
      showToast(t('assistant.clearHistory.done'));
    },
  });
}
