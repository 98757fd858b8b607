import { Q } from '@nozbe/watermelondb';
import { useMutation, useQuery } from '@tanstack/react-query';
import { getMessageEndpoint } from '@wardroom/contracts/chat';
import {
  Column,
  createThemedStyles,
  spacing,
  Spinner,
  Text,
  Touchable,
  type TouchableProps,
} from '@wardroom/design';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { getDisplayName } from '../../account/display-name';
import { ApiError, hasErrorCode } from '../../api/api-error';
import { useAttachmentUri } from '../../attachments/use-attachment-uri';
import { getMessageCollection } from '../../database/chat/queries';
import { useQueryValues } from '../../database/use-query-values';
import { useShowError } from '../../shell/use-show-error';
import { useChatEngine } from '../ChatProvider';
import { summarizeMessage } from '../conversation-text';
import { updateConversation } from '../engine/update-conversation';
import { findSender, isFromBlockedUser, type ConversationDetails } from '../local-conversation';
import { applyPendingChanges, toLocalMessage, type LocalMessage } from '../local-message';

interface QuoteProps extends Pick<TouchableProps, 'onLongPress' | 'style'> {
  conversation: ConversationDetails;
  messageId: string;
  /** The first two are inside a bubble, and the others above the composer. */
  variant: 'incoming' | 'outgoing' | 'reply' | 'edit';
  onPress?: (original: LocalMessage) => Promise<void>;
}

interface QuoteFrameProps extends Pick<TouchableProps, 'onPress' | 'onLongPress' | 'style'> {
  title: string;
  text: string;
  isOutgoing?: boolean;
  trailing?: ReactElement | false;
}

const THUMBNAIL_SIZE = 36;

/** The original is read from the database, where sync keeps it current, and is fetched if missing. */
function useOriginalMessage(
  conversationId: string,
  messageId: string,
): LocalMessage | 'loading' | 'offline' | 'unavailable' {
  const engine = useChatEngine();
  const { api, database } = engine.services;
  const query = useMemo(
    () => getMessageCollection(database).query(Q.where('server_id', messageId)),
    [database, messageId],
  );
  const storedMessages = useQueryValues(query);
  const { error, isPaused } = useQuery({
    queryKey: ['quotedMessage', conversationId, messageId],
    enabled: storedMessages?.length === 0,
    async queryFn() {
      const message = await api.request(getMessageEndpoint, { params: { messageId } });
      if (message.conversationId !== conversationId)
        throw new ApiError('not_found', `message ${messageId} is in another conversation`);
      await updateConversation(engine, conversationId, () => ({
        messages: [toLocalMessage(message)],
      }));
      return null;
    },
  });

  const original = storedMessages?.find(({ serverId }) => serverId === messageId);
  if (original) {
    const isVisible = original.state !== 'hidden' && original.conversationId === conversationId;
    return isVisible ? applyPendingChanges(original) : 'unavailable';
  }
  if (!error && !isPaused) return 'loading';
  return hasErrorCode(error, 'not_found') ? 'unavailable' : 'offline';
}

/** A reference to another message, which shows only what the reader may still see of it. */
export function Quote({
  conversation,
  messageId,
  variant,
  onPress,
  ...touchableProps
}: QuoteProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useChatEngine();
  const result = useOriginalMessage(conversation.id, messageId);
  const original = typeof result === 'string' ? undefined : result;
  const isBlocked = original && isFromBlockedUser(conversation, original);
  const attachment = !isBlocked && original?.attachment?.hasThumbnail ? original.attachment : null;
  const { uri } = useAttachmentUri(attachment, 'thumbnail');
  const jump = useMutation({ mutationFn: onPress, onError: useShowError() });
  const styles = useStyles();

  function getTitle(): string {
    if (variant === 'edit') return t('chat.quote.editing');
    const sender = original && findSender(conversation, original.senderId);
    if (!sender) return t('chat.quote.title');
    if (sender.id === userId)
      return t(variant === 'reply' ? 'chat.quote.replyingToSelf' : 'common.you');
    const name = getDisplayName(sender);
    return variant === 'reply' ? t('chat.quote.replyingTo', { name }) : name;
  }

  function getText(): string {
    if (typeof result === 'string') return t(`chat.quote.${result}`);
    return isBlocked ? t('chat.preview.blocked') : summarizeMessage(result);
  }

  return (
    <QuoteFrame
      {...touchableProps}
      title={getTitle()}
      text={getText()}
      isOutgoing={variant === 'outgoing'}
      onPress={original && onPress && (() => jump.mutate(original))}
      trailing={
        jump.isPending ? (
          <Spinner />
        ) : (
          uri !== undefined && <Image source={{ uri }} style={styles.thumbnail} />
        )
      }
    />
  );
}

/** Two single lines, so that a row keeps its height while its quote loads. */
function QuoteFrame({
  title,
  text,
  isOutgoing,
  trailing,
  style,
  ...touchableProps
}: QuoteFrameProps): ReactElement {
  const styles = useStyles();
  const frameStyle = [styles.frame, isOutgoing && styles.outgoingFrame, style];
  const content = (
    <>
      <View style={[styles.bar, isOutgoing && styles.outgoingBar]} />
      <Column style={styles.text}>
        <Text
          variant="caption"
          weight="semibold"
          color={isOutgoing ? 'white' : 'text'}
          numberOfLines={1}
        >
          {title}
        </Text>
        <Text variant="caption" color={isOutgoing ? 'white' : 'muted'} numberOfLines={1}>
          {text}
        </Text>
      </Column>
      {trailing}
    </>
  );
  if (!touchableProps.onPress) return <View style={frameStyle}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={frameStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: 6,
    overflow: 'hidden',
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
  // White text on it keeps a contrast of 4.5:1 in both themes.
  outgoingFrame: { backgroundColor: `${colors.white}1F` },
  bar: { width: 3, alignSelf: 'stretch', backgroundColor: colors.accent },
  outgoingBar: { backgroundColor: colors.white },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: 6, paddingRight: spacing.xs },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: spacing.xs },
}));
