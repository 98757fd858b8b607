import {
  Column,
  controlSize,
  IconTile,
  MAX_COMPACT_FONT_SCALE,
  Row,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import { getLongPressActionProps } from '../../shell/long-press-action';
import { cancelDownload } from '../attachment-cache';
import { shortenFileName } from '../file-name';
import { formatDocumentDetails, formatTransferredSize } from '../format';
import { useDownloadProgress } from '../use-attachment-uri';
import { useOpenAttachment } from '../use-open-attachment';
import { CancelTransferButton } from './CancelTransferButton';
import type { AttachmentContentProps } from './content-props';
import { getDocumentIcon } from './document-icon';

interface DocumentRowProps extends Omit<AttachmentContentProps, 'onOpenMedia' | 'onCancelUpload'> {
  /** Names `onLongPress` for screen readers, when it does not open the message's menu. */
  longPressLabel?: string;
  onCancelUpload?: () => void;
}

const TILE_SIZE = controlSize.touchTarget;

/** A tap downloads the file and opens it in the system's preview. */
export function DocumentRow({
  attachment,
  isOutgoing,
  messageStatus,
  uploadProgress,
  longPressLabel,
  onCancelUpload,
  onLongPress,
}: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { openAttachment, isDownloading } = useOpenAttachment('previewFile');
  const downloadProgress = useDownloadProgress(attachment);
  const { name, sizeBytes } = attachment;
  const isLargeText = useIsLargeText();
  const progress = isDownloading ? downloadProgress : uploadProgress;

  return (
    <Row gap="md">
      {uploadProgress !== undefined && onCancelUpload && (
        <CancelTransferButton
          direction="upload"
          fraction={uploadProgress}
          onPress={onCancelUpload}
        />
      )}
      {isDownloading && (
        <CancelTransferButton
          direction="download"
          fraction={downloadProgress}
          onPress={() => void cancelDownload(services, attachment)}
        />
      )}
      <Touchable
        aria-busy={progress !== undefined}
        onPress={progress === undefined ? () => openAttachment(attachment) : undefined}
        onLongPress={onLongPress}
        {...getLongPressActionProps(longPressLabel ?? t('chat.actions.open'), onLongPress)}
        style={styles.button}
      >
        {progress === undefined && !isLargeText && (
          <IconTile icon={getDocumentIcon(name)} size={TILE_SIZE} />
        )}
        <Column isFlexible>
          <Text weight="semibold" color={isOutgoing ? 'white' : 'text'}>
            {shortenFileName(name)}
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
