import { MenuSheet } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatEngine } from '../ChatProvider';
import { canChangeMessage, type LocalMessage } from '../local-message';
import {
  createDeletionItem,
  DeleteMessagesSheet,
  type MessageDeletion,
} from './DeleteMessagesSheet';

interface DeleteMediaSheetProps {
  /** The sheet is open while it is set. */
  message: LocalMessage | null;
  onDeleted: () => void;
  onClose: () => void;
}

/** Asks for whom to delete one photo or video, then for a confirmation. */
export function DeleteMediaSheet({
  message,
  onDeleted,
  onClose,
}: DeleteMediaSheetProps): ReactElement {
  const { t } = useTranslation();
  const { userId, services } = useChatEngine();
  const [deletion, setDeletion] = useState<MessageDeletion | null>(null);
  const canChange =
    message !== null && canChangeMessage(message, userId, services.serverClock.now());
  const messages = message ? [message] : [];
  return (
    <>
      <MenuSheet
        isOpen={message !== null}
        title={t(
          message?.attachment?.kind === 'video'
            ? 'chat.actions.deleteVideo'
            : 'chat.actions.deletePhoto',
        )}
        message={message?.body && t('chat.actions.deletesCaption')}
        items={[
          createDeletionItem('deleteForMe', messages, setDeletion),
          canChange && createDeletionItem('deleteForEveryone', messages, setDeletion),
        ]}
        onClose={onClose}
      />
      <DeleteMessagesSheet
        deletion={deletion}
        onDeleted={onDeleted}
        onClose={() => setDeletion(null)}
      />
    </>
  );
}
