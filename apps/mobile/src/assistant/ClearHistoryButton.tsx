import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { clearAssistantHistoryEndpoint } from '@wardroom/contracts/assistant';
import { IconButton, useShowToast } from '@wardroom/design';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatEngine } from '../chat';
import { ConfirmMutationSheet } from '../shell/ConfirmMutationSheet';
import { useHasAssistantHistory } from './use-assistant-conversation';

interface ClearHistoryButtonProps {
  conversationId: string;
}

function useClearHistory(conversationId: string): UseMutationResult<void, Error, void> {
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

export function ClearHistoryButton({ conversationId }: ClearHistoryButtonProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useClearHistory(conversationId);
  const hasHistory = useHasAssistantHistory();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('assistant.clearHistory.action');
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <>
      {hasHistory && (
        <IconButton icon={Trash} label={label} onPress={() => setIsConfirming(true)} />
      )}
      <ConfirmMutationSheet
        isOpen={isConfirming}
        isDestructive
        icon={Trash}
        title={t('assistant.clearHistory.title')}
        message={t('assistant.clearHistory.message')}
        confirmLabel={label}
        mutation={mutation}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
