import { useNavigation } from '@react-navigation/native';
import type { Attachment } from '@wardroom/contracts/attachments';
import { Column, Icon, Row, spacing, Text } from '@wardroom/design';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AttachmentContent } from '../../attachments/AttachmentContent';
import { getContentWidth } from '../../attachments/content/thumbnail-size';
import type { LocalAttachment } from '../../database/stored-attachment';
import { useStoreSelector } from '../../state/use-store-selector';
import { runInBackground } from '../engine/context';
import { cancelMessage } from '../engine/unsent-messages';
import type { LocalMessage } from '../local-message';
import { MessageStatus } from '../messages/MessageStatus';
import { MessageText } from '../messages/MessageText';
import { useChatEngine } from '../use-chat-engine';

interface MessageContentProps {
  message: LocalMessage;
  senderName: string;
  isOutgoing: boolean;
  onLongPress: () => void;
}

export function isUncaptionedPicture({ localAttachment, attachment, body }: LocalMessage): boolean {
  const kind = (localAttachment ?? attachment)?.kind;
  return body === '' && (kind === 'image' || kind === 'video');
}

/** What a bubble shows below its sender's name. */
export function MessageContent(props: MessageContentProps): ReactElement {
  const { message } = props;
  const attachment = message.localAttachment ?? message.attachment;
  if (message.state === 'deleted') return <DeletedMessage {...props} />;
  if (attachment) return <AttachmentMessage {...props} attachment={attachment} />;
  return <MessageText {...props} />;
}

function DeletedMessage({ message }: MessageContentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Icon glyph={Ban} size={14} color="muted" />
      <Text variant="message" color="muted" style={styles.deletedText}>
        {t('chat.messages.deleted')}
      </Text>
      <MessageStatus message={message} isOutgoing={false} />
    </Row>
  );
}

function AttachmentMessage({
  attachment,
  ...props
}: MessageContentProps & { attachment: Attachment | LocalAttachment }): ReactElement {
  const { message, isOutgoing, onLongPress } = props;
  const navigation = useNavigation();
  const engine = useChatEngine();
  const uploadProgress = useStoreSelector(
    engine.uploadProgress,
    progress => progress[message.localId],
  );
  const hasCaption = message.body !== '';
  const isOverPicture = attachment.kind !== 'document';
  return (
    <Column gap="xs" style={[styles.attachment, { width: getContentWidth(attachment) }]}>
      <AttachmentContent
        attachment={attachment}
        onOpenMedia={attachmentId =>
          navigation.navigate('MediaViewer', {
            conversationId: message.conversationId,
            attachmentId,
          })
        }
        isOutgoing={isOutgoing}
        messageStatus={
          hasCaption ? undefined : <MessageStatus {...props} isOverPicture={isOverPicture} />
        }
        uploadProgress={uploadProgress}
        onCancelUpload={() => runInBackground(engine, cancelMessage(engine, message))}
        onLongPress={onLongPress}
      />
      {hasCaption && <MessageText {...props} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  deletedText: { flexShrink: 1 },
  attachment: { maxWidth: '100%', paddingVertical: spacing.xs },
});
