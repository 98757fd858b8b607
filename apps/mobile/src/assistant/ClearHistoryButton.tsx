import { IconButton } from '@wardroom/design';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalConversation } from '../chat/local-conversation';
import { ConfirmMutationSheet } from '../shell/ConfirmMutationSheet';
import { useClearHistory } from './use-clear-history';

interface ClearHistoryButtonProps {
  conversation: LocalConversation;
}

export function ClearHistoryButton({ conversation }: ClearHistoryButtonProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useClearHistory(conversation.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t('assistant.clearHistory.action');
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <>
      {conversation.lastMessage && (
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
