import {
  Column,
  controlSize,
  Icon,
  IconTile,
  MAX_COMPACT_FONT_SCALE,
  Row,
  spacing,
  Text,
  Touchable,
} from '@wardroom/design';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDocumentDetails, formatFileSize, formatTransferredSize } from '../format';
import { useDownloadProgress } from '../use-attachment-uri';
import { useShareAttachment } from '../use-share-attachment';
import { CancelUploadButton } from './CancelUploadButton';
import type { AttachmentContentProps } from './content-props';
import { getDocumentIcon } from './document-icon';
import { ProgressRing } from './ProgressRing';

const TILE_SIZE = controlSize.touchTarget;

/** A tap opens the system share sheet, which previews, saves or opens the file in another app. */
export function DocumentRow({
  attachment,
  isOutgoing,
  messageStatus,
  uploadProgress,
  onCancelUpload,
  onLongPress,
}: AttachmentContentProps): ReactElement {
  const { t } = useTranslation();
  const { shareAttachment, isDownloading } = useShareAttachment();
  const downloadProgress = useDownloadProgress(attachment);
  const { name, sizeBytes } = attachment;
  const size = formatFileSize(sizeBytes);
  const progress = isDownloading ? downloadProgress : uploadProgress;
  const ringColor = isOutgoing ? 'white' : 'accent';

  return (
    <Row gap="md">
      {uploadProgress !== undefined && (
        <CancelUploadButton uploadProgress={uploadProgress} onPress={onCancelUpload} />
      )}
      <Touchable
        aria-label={t('attachments.openDocument', { name, size })}
        aria-busy={progress !== undefined}
        onPress={progress === undefined ? () => shareAttachment(attachment) : undefined}
        onLongPress={onLongPress}
        style={styles.button}
      >
        {progress === undefined && <IconTile icon={getDocumentIcon(name)} size={TILE_SIZE} />}
        {isDownloading && (
          <ProgressRing fraction={downloadProgress} size={TILE_SIZE} color={ringColor}>
            <Icon glyph={ArrowDown} size={18} color={ringColor} />
          </ProgressRing>
        )}
        <Column isFlexible>
          <Text weight="semibold" color={isOutgoing ? 'white' : 'text'} numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.details}>
            <Text
              variant="caption"
              color={isOutgoing ? 'white' : 'muted'}
              isTabular
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {progress === undefined
                ? formatDocumentDetails(name, sizeBytes)
                : formatTransferredSize(progress, sizeBytes)}
            </Text>
            {progress === undefined && <View style={styles.status}>{messageStatus}</View>}
          </View>
        </Column>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TILE_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  status: { flexGrow: 1 },
});
