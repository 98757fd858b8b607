import { useMutation } from '@tanstack/react-query';
import { deleteMessageEndpoint, hideMessageEndpoint } from '@wardroom/contracts/chat';
import type { MenuItem } from '@wardroom/design';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryMessageByServerId } from '../../database/chat/queries';
import { i18n } from '../../i18n/i18n';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { useChatEngine } from '../ChatProvider';
import { updateConversation } from '../engine/update-conversation';
import { toLocalMessage, type LocalMessage } from '../local-message';

const ENDPOINTS = { deleteForMe: hideMessageEndpoint, deleteForEveryone: deleteMessageEndpoint };
const TOMBSTONE_STATES = { deleteForMe: 'hidden', deleteForEveryone: 'deleted' } as const;

export interface MessageDeletion {
  kind: keyof typeof ENDPOINTS;
  /** More than one for an album. */
  messageIds: string[];
}

export function createDeletionItem(
  kind: MessageDeletion['kind'],
  messages: LocalMessage[],
  onSelect: (deletion: MessageDeletion) => void,
): MenuItem {
  return {
    label: i18n.t(`chat.actions.${kind}.label`, { count: messages.length }),
    icon: Trash,
    isDestructive: true,
    onPress: () =>
      onSelect({ kind, messageIds: messages.flatMap(({ serverId }) => serverId ?? []) }),
  };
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
  const { api, capabilities, database } = engine.services;

  async function deleteMessage(kind: MessageDeletion['kind'], messageId: string): Promise<void> {
    try {
      const tombstone = await api.request(ENDPOINTS[kind], { params: { messageId } });
      const messages = [toLocalMessage(tombstone)];
      await updateConversation(engine, tombstone.conversationId, () => ({ messages }));
    } catch (error) {
      // When only the response was lost, the socket may have delivered the tombstone.
      const [record] = await queryMessageByServerId(database, messageId).fetch();
      if (record?.value.state !== TOMBSTONE_STATES[kind]) throw error;
    }
  }

  const mutation = useMutation({
    async mutationFn({ kind, messageIds }: MessageDeletion) {
      for (const messageId of messageIds) await deleteMessage(kind, messageId);
    },
    onSuccess: () => capabilities.playHaptic('success'),
  });
  const kind = deletion?.kind ?? 'deleteForMe';
  const count = deletion?.messageIds.length ?? 1;

  // False for a request that succeeds after its sheet was dismissed.
  const isDeleted = mutation.isSuccess && mutation.variables === deletion;
  const finishDeletion = useEffectEvent(() => {
    onClose();
    onDeleted?.();
  });
  useEffect(() => {
    if (isDeleted) finishDeletion();
  }, [isDeleted]);

  return (
    <ConfirmMutationSheet
      isOpen={deletion !== null}
      isDestructive
      icon={Trash}
      title={t(`chat.actions.${kind}.title`, { count })}
      message={t(`chat.actions.${kind}.message`, { count })}
      confirmLabel={t(`chat.actions.${kind}.label`, { count })}
      mutation={mutation}
      onConfirm={() => deletion && mutation.mutate(deletion)}
      onClose={onClose}
    />
  );
}
