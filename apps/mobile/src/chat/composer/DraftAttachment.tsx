import {
  Column,
  IconButton,
  IconTile,
  MAX_COMPACT_FONT_SCALE,
  radius,
  Row,
  spacing,
  Text,
} from '@wardroom/design';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { getDocumentIcon } from '../../attachments/content/document-icon';
import { formatFileSize } from '../../attachments/format';
import type { LocalAttachment } from '../../attachments/local-attachment';
import { useAttachmentUri } from '../../attachments/use-attachment-uri';
import { getAttachmentLabel } from '../conversation-text';

interface DraftAttachmentProps {
  attachment: LocalAttachment;
  onRemove: () => void;
}

const THUMBNAIL_SIZE = 56;

export function DraftAttachment({ attachment, onRemove }: DraftAttachmentProps): ReactElement {
  const { t } = useTranslation();
  const { uri } = useAttachmentUri(attachment.hasThumbnail ? attachment : null, 'thumbnail');
  return (
    <Row gap="md" style={styles.row}>
      {uri ? (
        <Image source={{ uri }} style={styles.thumbnail} />
      ) : (
        <IconTile icon={getDocumentIcon(attachment.name)} size={THUMBNAIL_SIZE} />
      )}
      <Column isFlexible>
        <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {getAttachmentLabel(attachment)}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatFileSize(attachment.sizeBytes)}
        </Text>
      </Column>
      <IconButton
        icon={X}
        color="muted"
        label={t('chat.composer.removeAttachment')}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.field },
});
