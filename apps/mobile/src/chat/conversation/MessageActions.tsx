import type { Attachment } from '@wardroom/contracts/attachments';
import type { MenuItem } from '@wardroom/design';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyText } from '../../shell/use-copy-text';
import { useShowError } from '../../shell/use-show-error';
import { useChatEngine } from '../ChatProvider';
import { cancelMessage } from '../engine/unsent-messages';
import type { ConversationDetails } from '../local-conversation';
import { canChangeMessage, isUnsent, type LocalMessage } from '../local-message';
import { listRowMessages } from '../messages/message-items';
import {
  createDeletionItem,
  DeleteMessagesSheet,
  type MessageDeletion,
} from './DeleteMessagesSheet';
import { MessageMenu } from './MessageMenu';
import {
  AVATAR_INDENT,
  findShownSender,
  MessageBubble,
  type RowHandlers,
  type SelectedRow,
} from './MessageRow';
import { ReactionPicker } from './Reactions';

/** More items for the menu of a sent message. An album has several `attachments`. */
export type GetMenuItems = (
  message: LocalMessage,
  attachments: Attachment[],
) => (MenuItem | false)[];

interface MessageActionsProps {
  conversation: ConversationDetails;
  /** The menu is open while it is set. Its message has its pending changes applied. */
  row: SelectedRow | undefined;
  handlers: RowHandlers;
  getExtraItems: GetMenuItems;
  onEdit: (message: LocalMessage) => void;
  onClose: () => void;
}

export function MessageActions({
  conversation,
  row,
  handlers,
  getExtraItems,
  onEdit,
  onClose,
}: MessageActionsProps): ReactElement {
  const { t } = useTranslation();
  const engine = useChatEngine();
  const { userId, services } = engine;
  const copyText = useCopyText();
  const showError = useShowError();
  const [deletion, setDeletion] = useState<MessageDeletion | null>(null);
  const isOutgoing = row?.message.senderId === userId;
  const canRespond = row?.message.state === 'sent' && handlers.startReply !== undefined;

  function createItems(selected: SelectedRow): MenuItem[] {
    const { message } = selected;
    const messages = listRowMessages(selected);
    const attachments = messages.flatMap(({ attachment }) => attachment ?? []);
    const isSent = message.state === 'sent';
    const canChange = messages.every(item =>
      canChangeMessage(item, userId, services.serverClock.now()),
    );
    const items = [
      canRespond && {
        label: t('chat.actions.reply'),
        icon: Reply,
        onPress: () => handlers.startReply?.(message),
      },
      canRespond &&
        canChange && {
          label: t('chat.actions.edit'),
          icon: Pencil,
          onPress: () => onEdit(message),
        },
      message.body !== '' && {
        label: t('chat.actions.copy'),
        icon: Copy,
        onPress: () => copyText(message.body),
      },
      ...(isSent ? getExtraItems(message, attachments) : []),
      !isUnsent(message) && createDeletionItem('deleteForMe', messages, setDeletion),
      canChange && createDeletionItem('deleteForEveryone', messages, setDeletion),
      isUnsent(message) && {
        label: t('chat.actions.deleteUnsent', { count: messages.length }),
        icon: Trash,
        isDestructive: true,
        onPress: () =>
          void Promise.all(messages.map(item => cancelMessage(engine, item))).catch(showError),
      },
    ];
    return items.filter(item => item !== false);
  }

  return (
    <>
      {row && (
        <MessageMenu
          bubble={
            <MessageBubble
              {...row}
              conversation={conversation}
              handlers={handlers}
              onLongPress={onClose}
            />
          }
          windowY={row.windowY}
          indent={findShownSender(conversation, row.message, userId) ? AVATAR_INDENT : 0}
          isOutgoing={isOutgoing}
          reactionPicker={canRespond && <ReactionPicker message={row.message} onClose={onClose} />}
          items={createItems(row)}
          onClose={onClose}
        />
      )}
      <DeleteMessagesSheet deletion={deletion} onClose={() => setDeletion(null)} />
    </>
  );
}
