import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { MAX_COMPACT_FONT_SCALE, radius, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DocumentRow } from '../../attachments/content/DocumentRow';
import { MediaTile } from '../../attachments/content/MediaTile';
import { formatTimeOrDay } from '../../i18n/format-time';
import { useNow } from '../../shell/use-now';
import type { LocalMessage } from '../local-message';

interface SharedAttachmentProps {
  message: LocalMessage;
}

export const TILE_MARGIN = 3;

/** The returned function opens the conversation at `message`. */
function useShowInConversation({ conversationId, createdAtMs }: LocalMessage): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Conversation', { conversationId, messageAtMs: createdAtMs });
}

/** A square that fills its parent's width. */
export function SharedMediaTile({ message }: SharedAttachmentProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showInConversation = useShowInConversation(message);
  const { conversationId, localId, senderId, attachment } = message;
  if (!attachment) return null;
  return (
    <MediaTile
      attachment={attachment}
      onPress={() => navigation.navigate('MediaViewer', { conversationId, localId, senderId })}
      longPressLabel={t('conversations.media.showInChat')}
      onLongPress={showInConversation}
      style={styles.tile}
    />
  );
}

export function SharedDocument({ message }: SharedAttachmentProps): ReactElement | null {
  const { t } = useTranslation();
  const showInConversation = useShowInConversation(message);
  const time = formatTimeOrDay(message.createdAtMs, useNow(MINUTE_MS));
  if (!message.attachment) return null;
  return (
    <DocumentRow
      // The key keeps a recycled row from showing another file's download.
      key={message.localId}
      attachment={message.attachment}
      isOutgoing={false}
      messageStatus={
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          align="right"
        >
          {time}
        </Text>
      }
      longPressLabel={t('conversations.media.showInChat')}
      onLongPress={showInConversation}
    />
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, margin: TILE_MARGIN, borderRadius: radius.field },
});
