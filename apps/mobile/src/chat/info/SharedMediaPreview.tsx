import { useNavigation } from '@react-navigation/native';
import { Card, Column, Row, SectionHeader, TextButton } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TILE_MARGIN, SharedDocument, SharedMediaTile } from './SharedAttachments';
import {
  KINDS_BY_GROUP,
  useAttachmentCount,
  useAttachmentMessages,
} from './use-attachment-messages';

const TILE_COUNT = 4;

/** The latest photos and videos, or else the latest document. It is absent until something is shared. */
export function SharedMediaPreview({
  conversationId,
}: {
  conversationId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAttachmentCount(conversationId);
  const mediaMessages =
    useAttachmentMessages(conversationId, KINDS_BY_GROUP.media, TILE_COUNT) ?? [];
  const [latestDocument] = useAttachmentMessages(conversationId, KINDS_BY_GROUP.documents, 1) ?? [];
  const initialGroup = mediaMessages.length > 0 ? 'media' : 'documents';
  if (count === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeader
        title={t('conversations.media.title')}
        accessory={
          <TextButton
            label={t('conversations.media.seeAll', { count })}
            onPress={() => navigation.navigate('SharedMedia', { conversationId, initialGroup })}
          />
        }
      />
      {mediaMessages.length === 0 && latestDocument ? (
        <Card>
          <SharedDocument message={latestDocument} />
        </Card>
      ) : (
        <Row style={styles.tiles}>
          {mediaMessages.map(message => (
            <View key={message.localId} style={styles.tile}>
              <SharedMediaTile message={message} />
            </View>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { margin: -TILE_MARGIN },
  tile: { width: `${100 / TILE_COUNT}%` },
});
