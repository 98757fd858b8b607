import { useMutation } from '@tanstack/react-query';
import {
  Column,
  createThemedStyles,
  spacing,
  Spinner,
  Text,
  Touchable,
  type TouchableProps,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { getDisplayName } from '../../account/display-name';
import { useAttachmentUri } from '../../attachments/use-attachment-uri';
import { useShowError } from '../../shell/use-show-error';
import { useChatEngine } from '../ChatProvider';
import { summarizeMessage } from '../conversation-text';
import { findSender, isFromBlockedUser, type ConversationDetails } from '../local-conversation';
import type { LocalMessage } from '../local-message';
import { useQuotedMessage } from './use-quoted-message';

interface QuoteProps extends Pick<TouchableProps, 'onLongPress' | 'style'> {
  conversation: ConversationDetails;
  messageId: string;
  /** The first two are inside a bubble, and the others above the composer. */
  variant: 'incoming' | 'outgoing' | 'reply' | 'edit';
  onPress?: (original: LocalMessage) => Promise<void>;
}

const THUMBNAIL_SIZE = 36;

/** A reference to another message, which shows only what the reader may still see of it. */
export function Quote({
  conversation,
  messageId,
  variant,
  onPress,
  onLongPress,
  style,
}: QuoteProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useChatEngine();
  const result = useQuotedMessage(conversation.id, messageId);
  const original = typeof result === 'string' ? undefined : result;
  const isBlocked = original && isFromBlockedUser(conversation, original);
  const attachment = !isBlocked && original?.attachment?.hasThumbnail ? original.attachment : null;
  const { uri } = useAttachmentUri(attachment, 'thumbnail');
  const jump = useMutation({ mutationFn: onPress, onError: useShowError() });
  const styles = useStyles();
  const isOutgoing = variant === 'outgoing';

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

  const frameStyle = [styles.frame, isOutgoing && styles.outgoingFrame, style];
  // Two single lines, so that a row keeps its height while its quote loads.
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
          {getTitle()}
        </Text>
        <Text variant="caption" color={isOutgoing ? 'white' : 'muted'} numberOfLines={1}>
          {getText()}
        </Text>
      </Column>
      {jump.isPending && <Spinner />}
      {!jump.isPending && uri !== undefined && <Image source={{ uri }} style={styles.thumbnail} />}
    </>
  );
  if (!original || !onPress) return <View style={frameStyle}>{content}</View>;
  return (
    <Touchable onPress={() => jump.mutate(original)} onLongPress={onLongPress} style={frameStyle}>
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
