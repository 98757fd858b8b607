import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { fontFamilies, IconTile, useColors } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { getDisplayName } from '../../account/display-name';
import { useAccount } from '../../account/use-account';
import { getDocumentIcon } from '../../attachments/content/document-icon';
import { formatFileSize } from '../../attachments/format';
import { UserAvatar } from '../../attachments/UserAvatar';
import { formatTimeOrDay } from '../../i18n/format-time';
import { useNow } from '../../shell/use-now';
import { getConversationTitle } from '../conversation-text';
import { ConversationAvatar } from '../ConversationAvatar';
import { PreviewRow, PreviewText, ROW_AVATAR_SIZE } from '../list/PreviewRow';
import { findSender, type ConversationDetails } from '../local-conversation';
import type { LocalMessage } from '../local-message';
import { highlightTerms, trimToFirstMatch } from './highlight';

interface MessageResultRowProps {
  conversation: ConversationDetails;
  message: LocalMessage;
  terms: string[];
  /** In the search of one conversation, the sender is the row's title. */
  isTitledBySender: boolean;
}

export function MessageResultRow({
  conversation,
  message,
  terms,
  isTitledBySender,
}: MessageResultRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useAccount().id;
  const { conversationId, senderId, body, createdAtMs } = message;
  const file = message.attachment ?? message.localAttachment;
  const sender = findSender(conversation, senderId);
  const senderName = senderId === userId ? t('common.you') : getDisplayName(sender);
  const text = <HighlightedText text={body} terms={terms} />;
  const rowProps = {
    time: formatTimeOrDay(createdAtMs, useNow(MINUTE_MS)),
    onPress: () =>
      navigation.navigate('Conversation', { conversationId, messageAtMs: createdAtMs }),
  };

  if (file?.kind === 'document') {
    return (
      <PreviewRow
        {...rowProps}
        leading={<IconTile icon={getDocumentIcon(file.name)} size={ROW_AVATAR_SIZE} />}
        title={<HighlightedText text={file.name} terms={terms} />}
      >
        <PreviewText lineCount={2}>
          {senderName} · {body ? text : formatFileSize(file.sizeBytes)}
        </PreviewText>
      </PreviewRow>
    );
  }
  const avatar =
    isTitledBySender && sender ? (
      <UserAvatar profile={sender} size={ROW_AVATAR_SIZE} />
    ) : (
      <ConversationAvatar conversation={conversation} size={ROW_AVATAR_SIZE} />
    );
  const title = isTitledBySender ? senderName : getConversationTitle(conversation, userId);
  return (
    <PreviewRow {...rowProps} leading={avatar} title={title}>
      <PreviewText lineCount={2}>
        {title !== senderName && t('chat.preview.withSender', { sender: senderName, text: '' })}
        {text}
      </PreviewText>
    </PreviewRow>
  );
}

/** Render it inside a `Text`, whose size the matches inherit. */
function HighlightedText({ text, terms }: { text: string; terms: string[] }): ReactNode {
  const matchStyle = { color: useColors().accent, fontFamily: fontFamilies.semibold };
  return trimToFirstMatch(highlightTerms(text, terms)).map((segment, index) => (
    <Text key={index} style={segment.isMatch && matchStyle}>
      {segment.text}
    </Text>
  ));
}
