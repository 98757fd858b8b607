import { IconButton } from '@wardroom/design';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../shell/ConfirmMutationSheet';
import { useHasAssistantHistory } from './use-assistant-conversation';
import { useClearHistory } from './use-clear-history';

interface ClearHistoryButtonProps {
  conversationId: string;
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
