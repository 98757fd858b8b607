import type { PublicProfile } from '@wardroom/contracts/common';
import { Column, getIdentityTone, Row, Text, Touchable } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDisplayName } from '../../account/display-name';
import { UserAvatar } from '../../attachments/UserAvatar';
import { Bubble } from '../messages/Bubble';
import type { GroupedMessage } from '../messages/message-items';
import { useChatEngine } from '../use-chat-engine';
import { isUncaptionedPicture, MessageContent } from './MessageContent';
import { FailureNotice } from './MessageNotices';

interface MessageRowProps extends GroupedMessage {
  senderName: string;
  /** Set for another person's message in a group. */
  sender?: PublicProfile;
  onSelectMessage: (localId: string) => void;
  onSelectSender: (sender: PublicProfile) => void;
}

const AVATAR_SIZE = 30;
const AVATAR_HIT_SLOP = 7;

export function MessageRow({
  message,
  isFirstInGroup,
  isLastInGroup,
  senderName,
  sender,
  onSelectMessage,
  onSelectSender,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const { services, userId } = useChatEngine();
  const isOutgoing = message.senderId === userId;
  const hasSenderName = sender && isFirstInGroup;

  function selectMessage(): void {
    services.capabilities.playHaptic('impact');
    onSelectMessage(message.localId);
  }

  return (
    <Row gap="sm" align="flex-end">
      {sender && (
        <View style={styles.avatar}>
          {isLastInGroup && (
            <Touchable
              aria-label={t('chat.messages.senderProfile', { name: getDisplayName(sender) })}
              disabled={sender.displayName === ''}
              hitSlop={AVATAR_HIT_SLOP}
              onPress={() => onSelectSender(sender)}
            >
              <UserAvatar profile={sender} size={AVATAR_SIZE} />
            </Touchable>
          )}
        </View>
      )}
      <Column isFlexible>
        <Bubble
          isOutgoing={isOutgoing}
          isOutlined={message.state === 'deleted'}
          hasTail={isLastInGroup}
          isPictureOnly={!hasSenderName && isUncaptionedPicture(message)}
          onLongPress={selectMessage}
        >
          {hasSenderName && (
            <Text
              variant="caption"
              weight="semibold"
              color={getIdentityTone(sender.id)}
              numberOfLines={1}
            >
              {getDisplayName(sender)}
            </Text>
          )}
          <MessageContent
            message={message}
            senderName={senderName}
            isOutgoing={isOutgoing}
            onLongPress={selectMessage}
          />
        </Bubble>
        {message.state === 'failed' && <FailureNotice message={message} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ avatar: { width: AVATAR_SIZE } });
