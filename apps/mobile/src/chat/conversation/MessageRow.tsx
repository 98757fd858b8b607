import type { PublicProfile } from '@wardroom/contracts/common';
import { getIdentityTone, spacing, Text, Touchable } from '@wardroom/design';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDisplayName } from '../../account/display-name';
import { UserAvatar } from '../../attachments/UserAvatar';
import { useChatEngine } from '../ChatProvider';
import { findSender, type ConversationDetails } from '../local-conversation';
import { applyPendingChanges, hasMedia, type LocalMessage } from '../local-message';
import { Bubble } from '../messages/Bubble';
import { listRowMessages, type GroupedMessage } from '../messages/message-items';
import { Quote } from '../messages/Quote';
import { getAttachmentWidth, MessageContent } from './MessageContent';
import { ChangeFailureNotice, FailureNotice } from './MessageNotices';
import { ReactionPills } from './Reactions';
import { SwipeToReply } from './SwipeToReply';

export interface SelectedRow extends GroupedMessage {
  /** The top of the bubble, in the window. */
  windowY: number;
}

/** A row's callbacks. The object is stable, so that it re-renders no row. */
export interface RowHandlers {
  openMenu: (row: SelectedRow) => void;
  showSender: (sender: PublicProfile) => void;
  showReactions: (localId: string) => void;
  showOriginal: (message: LocalMessage) => Promise<void>;
  /** Undefined when the user cannot write in the conversation. */
  startReply: ((message: LocalMessage) => void) | undefined;
  /** Cancels the messages, and returns their caption to the composer. */
  cancelUpload: (messages: LocalMessage[]) => void;
}

interface MessageRowProps extends GroupedMessage {
  conversation: ConversationDetails;
  handlers: RowHandlers;
}

const AVATAR_SIZE = 30;
const AVATAR_HIT_SLOP = 7;
export const AVATAR_INDENT = AVATAR_SIZE + spacing.sm;

/** The sender to name beside a message: another user, in a group. */
export function findShownSender(
  conversation: ConversationDetails,
  { senderId }: LocalMessage,
  userId: string,
): PublicProfile | undefined {
  if (conversation.kind !== 'group' || senderId === null || senderId === userId) return undefined;
  return findSender(conversation, senderId) ?? { id: senderId, displayName: '', avatarId: null };
}

export function MessageRow({ conversation, handlers, ...item }: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { services, userId } = useChatEngine();
  const bubbleRef = useRef<View>(null);
  const message = applyPendingChanges(item.message);
  const sender = findShownSender(conversation, message, userId);
  const startReply = message.state === 'sent' ? handlers.startReply : undefined;

  function openMenu(): void {
    services.capabilities.playHaptic('impact');
    handlers.openMenu({ ...item, windowY: bubbleRef.current?.getBoundingClientRect().y ?? 0 });
  }

  return (
    <SwipeToReply onReply={startReply && (() => startReply(message))}>
      <View ref={bubbleRef} collapsable={false} style={sender && styles.indented}>
        {sender && item.isLastInGroup && (
          <Touchable
            aria-label={t('chat.messages.senderProfile', { name: getDisplayName(sender) })}
            disabled={sender.displayName === ''}
            hitSlop={AVATAR_HIT_SLOP}
            onPress={() => handlers.showSender(sender)}
            style={styles.avatar}
          >
            <UserAvatar profile={sender} size={AVATAR_SIZE} />
          </Touchable>
        )}
        <MessageBubble
          {...item}
          message={message}
          conversation={conversation}
          handlers={handlers}
          onLongPress={openMenu}
        />
      </View>
      {message.reactions && (
        <View style={sender && styles.indented}>
          <ReactionPills
            reactions={message.reactions}
            isOutgoing={message.senderId === userId}
            onPress={() => handlers.showReactions(message.localId)}
          />
        </View>
      )}
      {message.state === 'failed' && conversation.sendPermission !== 'removed' && (
        <FailureNotice {...item} />
      )}
      {message.changeFailureCode !== undefined && <ChangeFailureNotice message={message} />}
    </SwipeToReply>
  );
}

/** The menu draws a second copy of it. `message` has its pending changes applied. */
export function MessageBubble({
  conversation,
  handlers,
  onLongPress,
  isFirstInGroup,
  isLastInGroup,
  ...content
}: MessageRowProps & { onLongPress: () => void }): ReactElement {
  const { userId } = useChatEngine();
  const { message } = content;
  const isOutgoing = message.senderId === userId;
  const sender = isFirstInGroup ? findShownSender(conversation, message, userId) : undefined;
  return (
    <Bubble
      isOutgoing={isOutgoing}
      isOutlined={message.state === 'deleted'}
      hasTail={isLastInGroup}
      isMediaOnly={hasMedia(message) && message.body === '' && !sender && !message.replyToId}
      onLongPress={onLongPress}
    >
      {sender && (
        <Text
          variant="caption"
          weight="semibold"
          color={getIdentityTone(sender.id)}
          numberOfLines={1}
        >
          {getDisplayName(sender)}
        </Text>
      )}
      {message.replyToId !== undefined && (
        <Quote
          conversation={conversation}
          messageId={message.replyToId}
          variant={isOutgoing ? 'outgoing' : 'incoming'}
          onPress={handlers.showOriginal}
          onLongPress={onLongPress}
          style={[styles.quote, { maxWidth: getAttachmentWidth(content) }]}
        />
      )}
      <MessageContent
        {...content}
        isOutgoing={isOutgoing}
        onLongPress={onLongPress}
        onCancelUpload={() => handlers.cancelUpload(listRowMessages(content))}
      />
    </Bubble>
  );
}

const styles = StyleSheet.create({
  indented: { paddingLeft: AVATAR_INDENT },
  avatar: { position: 'absolute', left: 0, bottom: 0 },
  quote: { marginTop: spacing.xs, marginBottom: 6 },
});
