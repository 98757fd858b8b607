import { IconButton, IconTile, ListRow, radius } from '@wardroom/design';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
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
    <ListRow
      title={getAttachmentLabel(attachment)}
      subtitle={formatFileSize(attachment.sizeBytes)}
      leading={
        uri ? (
          <Image source={{ uri }} style={styles.thumbnail} />
        ) : (
          <IconTile icon={FileText} size={THUMBNAIL_SIZE} />
        )
      }
      trailing={
        <IconButton
          icon={X}
          color="muted"
          label={t('chat.composer.removeAttachment')}
          onPress={onRemove}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.field },
});
