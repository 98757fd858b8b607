import { isWithinDeletionWindow } from '@wardroom/contracts/chat';
import { ConfirmSheet, MenuSheet, useShowToast, type MenuItem } from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOptionalErrorMessage } from '../../i18n/error-message';
import { summarizeMessage } from '../conversation-text';
import { runInBackground } from '../engine/context';
import { cancelMessage } from '../engine/unsent-messages';
import { isUnsent, type LocalMessage } from '../local-message';
import { useChatEngine } from '../use-chat-engine';
import { useDeleteMessage, type MessageDeletion } from './use-delete-message';

interface MessageActionsProps {
  /** The menu is open while it is set. */
  message: LocalMessage | undefined;
  onClose: () => void;
}

export function MessageActions({ message, onClose }: MessageActionsProps): ReactElement {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const showToast = useShowToast();
  const deleteMessage = useDeleteMessage();
  const [deletion, setDeletion] = useState<MessageDeletion | null>(null);
  const deletionKind = deletion?.kind ?? 'deleteForMe';

  function copyText(text: string): void {
    engine.services.capabilities.copyText(text);
    showToast(t('chat.actions.copied'));
  }

  function closeConfirmation(): void {
    setDeletion(null);
    deleteMessage.reset();
  }

  function createDeletionItem(kind: MessageDeletion['kind'], messageId: string): MenuItem {
    return {
      label: t(`chat.actions.${kind}.label`),
      icon: Trash,
      isDestructive: true,
      onPress: () => setDeletion({ kind, messageId }),
    };
  }

  function createItems(selected: LocalMessage): (MenuItem | false)[] {
    const { body, serverId, senderId, state, createdAtMs } = selected;
    const canDeleteForEveryone =
      senderId === engine.userId &&
      state === 'sent' &&
      isWithinDeletionWindow(createdAtMs, engine.estimateServerTimeMs());
    return [
      body !== '' && { label: t('chat.actions.copy'), icon: Copy, onPress: () => copyText(body) },
      serverId !== null && createDeletionItem('deleteForMe', serverId),
      serverId !== null &&
        canDeleteForEveryone &&
        createDeletionItem('deleteForEveryone', serverId),
      isUnsent(selected) && {
        label: t('chat.actions.cancel'),
        description: t('chat.actions.cancelDescription'),
        icon: Trash,
        isDestructive: true,
        onPress: () => runInBackground(engine, cancelMessage(engine, selected)),
      },
    ];
  }

  return (
    <>
      <MenuSheet
        isOpen={message !== undefined}
        title={t('chat.actions.title')}
        message={message && summarizeMessage(message)}
        items={message ? createItems(message) : []}
        onClose={onClose}
      />
      <ConfirmSheet
        isOpen={deletion !== null}
        isDestructive
        icon={Trash}
        title={t(`chat.actions.${deletionKind}.title`)}
        message={t(`chat.actions.${deletionKind}.message`)}
        confirmLabel={t(`chat.actions.${deletionKind}.label`)}
        cancelLabel={t('common.cancel')}
        isLoading={deleteMessage.isPending}
        error={getOptionalErrorMessage(deleteMessage.error)}
        onConfirm={() =>
          deletion && deleteMessage.mutate(deletion, { onSuccess: closeConfirmation })
        }
        onClose={closeConfirmation}
      />
    </>
  );
}
