import { isWithinChangeWindow } from '@wardroom/contracts/chat';
import { MenuSheet, type MenuItem } from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { summarizeMessage } from '../conversation-text';
import { runInBackground } from '../engine/context';
import { cancelMessage } from '../engine/unsent-messages';
import { isUnsent, type LocalMessage } from '../local-message';
import { useCopyText } from '../messages/use-copy-text';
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
  const copyText = useCopyText();
  const deleteMessage = useDeleteMessage();
  const [deletion, setDeletion] = useState<MessageDeletion | null>(null);
  const deletionKind = deletion?.kind ?? 'deleteForMe';
  const closeConfirmation = (): void => setDeletion(null);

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
      isWithinChangeWindow(createdAtMs, engine.services.serverClock.now());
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
      <ConfirmMutationSheet
        isOpen={deletion !== null}
        isDestructive
        icon={Trash}
        title={t(`chat.actions.${deletionKind}.title`)}
        message={t(`chat.actions.${deletionKind}.message`)}
        confirmLabel={t(`chat.actions.${deletionKind}.label`)}
        mutation={deleteMessage}
        onConfirm={() =>
          deletion && deleteMessage.mutate(deletion, { onSuccess: closeConfirmation })
        }
        onClose={closeConfirmation}
      />
    </>
  );
}
