import { useMutation } from '@tanstack/react-query';
import { deleteMessageEndpoint, hideMessageEndpoint } from '@wardroom/contracts/chat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { useChatEngine } from '../ChatProvider';
import { updateConversation } from '../engine/update-conversation';
import { toLocalMessage } from '../local-message';

const ENDPOINTS = { deleteForMe: hideMessageEndpoint, deleteForEveryone: deleteMessageEndpoint };

export interface MessageDeletion {
  kind: keyof typeof ENDPOINTS;
  /** More than one for an album. */
  messageIds: string[];
}

interface DeleteMessagesSheetProps {
  /** The sheet is open while it is set. */
  deletion: MessageDeletion | null;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteMessagesSheet({
  deletion,
  onDeleted,
  onClose,
}: DeleteMessagesSheetProps): ReactElement {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const { api, capabilities } = engine.services;
  const mutation = useMutation({
    async mutationFn({ kind, messageIds }: MessageDeletion) {
      for (const messageId of messageIds) {
        const tombstone = await api.request(ENDPOINTS[kind], { params: { messageId } });
        const messages = [toLocalMessage(tombstone)];
        await updateConversation(engine, tombstone.conversationId, () => ({ messages }));
      }
    },
    onSuccess: () => capabilities.playHaptic('success'),
  });
  const kind = deletion?.kind ?? 'deleteForMe';
  const count = deletion?.messageIds.length ?? 1;

  function finishDeletion(): void {
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmMutationSheet
      isOpen={deletion !== null}
      isDestructive
      icon={Trash}
      title={t(`chat.actions.${kind}.title`, { count })}
      message={t(`chat.actions.${kind}.message`, { count })}
      confirmLabel={t(`chat.actions.${kind}.label`, { count })}
      mutation={mutation}
      onConfirm={() => deletion && mutation.mutate(deletion, { onSuccess: finishDeletion })}
      onClose={onClose}
    />
  );
}
