import { useNavigation } from '@react-navigation/native';
import { Column, Icon, Row, spacing, Text } from '@wardroom/design';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AttachmentContent } from '../../attachments/AttachmentContent';
import type { AttachmentContentProps } from '../../attachments/content/content-props';
import { CONTENT_MAX_WIDTH, getThumbnailSize } from '../../attachments/content/thumbnail-size';
import { MediaGrid } from '../../attachments/MediaGrid';
import { getLongPressActionProps } from '../../shell/long-press-action';
import { useStoreSelector } from '../../state/use-store-selector';
import { useChatEngine } from '../ChatProvider';
import type { UploadProgress } from '../engine/uploader';
import { hasMedia, needsUpload, type LocalMessage } from '../local-message';
import { listRowMessages, type RowContent } from '../messages/message-items';
import { MessageStatus } from '../messages/MessageStatus';
import { MessageText } from '../messages/MessageText';

type ShownAttachment = AttachmentContentProps['attachment'];

interface MessageContentProps extends RowContent {
  isOutgoing: boolean;
  onLongPress: () => void;
  onCancelUpload: () => void;
}

function getShownAttachment({ localAttachment, attachment }: LocalMessage): ShownAttachment | null {
  return localAttachment ?? attachment;
}

/** A caption and a quote wrap to this width. */
export function getAttachmentWidth({ message, album }: RowContent): number | undefined {
  const attachment = getShownAttachment(message);
  if (!attachment) return undefined;
  return album || !hasMedia(message) ? CONTENT_MAX_WIDTH : getThumbnailSize(attachment).width;
}

/** The mean over `messages`. Undefined unless one of them is uploading. */
function getMeanProgress(messages: LocalMessage[], progress: UploadProgress): number | undefined {
  if (!messages.some(({ localId }) => localId in progress)) return undefined;
  const fractions = messages.map(message =>
    needsUpload(message) ? (progress[message.localId] ?? 0) : 1,
  );
  return fractions.reduce((sum, fraction) => sum + fraction) / messages.length;
}

/** What a bubble shows below its sender's name and its quote. */
export function MessageContent(props: MessageContentProps): ReactElement {
  const attachment = getShownAttachment(props.message);
  if (props.message.state === 'deleted') return <DeletedMessage {...props} />;
  if (attachment) return <AttachmentMessage {...props} attachment={attachment} />;
  return <MessageText {...props} />;
}

function DeletedMessage({ message, album, onLongPress }: MessageContentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Icon glyph={Ban} size={14} color="muted" />
      <Text
        variant="message"
        color="muted"
        {...getLongPressActionProps(t('chat.actions.open'), onLongPress)}
        style={styles.deletedText}
      >
        {t('chat.messages.deleted', { count: album?.length ?? 1 })}
      </Text>
      <MessageStatus message={message} isOutgoing={false} />
    </Row>
  );
}

function AttachmentMessage({
  attachment,
  ...props
}: MessageContentProps & { attachment: ShownAttachment }): ReactElement {
  const { message, album, isOutgoing, onLongPress, onCancelUpload } = props;
  const navigation = useNavigation();
  const uploadProgress = useStoreSelector(useChatEngine().uploadProgress, progress =>
    getMeanProgress(listRowMessages(props), progress),
  );
  const hasCaption = message.body !== '';

  function openViewer(attachmentId: string): void {
    const { conversationId, localId, senderId } =
      album?.find(item => item.attachment?.id === attachmentId) ?? message;
    navigation.navigate('MediaViewer', { conversationId, localId, senderId });
  }

  const contentProps = {
    messageStatus: hasCaption ? undefined : (
      <MessageStatus {...props} isOverMedia={hasMedia(message)} />
    ),
    uploadProgress,
    onOpenMedia: openViewer,
    onCancelUpload,
    onLongPress,
  };
  return (
    <Column gap="xs" style={[styles.attachment, { width: getAttachmentWidth(props) }]}>
      {album ? (
        <MediaGrid
          {...contentProps}
          attachments={album.flatMap(item => getShownAttachment(item) ?? [])}
        />
      ) : (
        <AttachmentContent {...contentProps} attachment={attachment} isOutgoing={isOutgoing} />
      )}
      {hasCaption && <MessageText {...props} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  deletedText: { flexShrink: 1 },
  attachment: { maxWidth: '100%', paddingVertical: spacing.xs },
});
