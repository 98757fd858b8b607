import { GIF_MIME } from '@wardroom/contracts/attachments';
import { radius } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../i18n/i18n';
import { getAttachmentDirectory } from './attachment-paths';
import type { AttachmentContentProps } from './content/content-props';
import { DocumentRow } from './content/DocumentRow';
import { MediaTile } from './content/MediaTile';
import { getThumbnailSize } from './content/thumbnail-size';
import { ThumbnailOverlay } from './content/ThumbnailOverlay';
import { formatFileSize, formatTransferredSize, formatVideoDuration } from './format';

function getBadgeText({ attachment, uploadProgress }: AttachmentContentProps): string | undefined {
  const { kind, mime, sizeBytes, durationSec } = attachment;
  if (uploadProgress !== undefined) return formatTransferredSize(uploadProgress, sizeBytes);
  if (mime === GIF_MIME) return i18n.t('attachments.gif');
  if (kind !== 'video') return undefined;
  const size = formatFileSize(sizeBytes);
  return durationSec === null ? size : `${formatVideoDuration(durationSec)} · ${size}`;
}

/** What a message bubble shows for its attachment. */
export function AttachmentContent(props: AttachmentContentProps): ReactElement {
  const { attachment, uploadProgress, onOpenMedia, onLongPress } = props;
  // The key keeps a recycled list row from showing the previous attachment's picture or download.
  const key = getAttachmentDirectory(attachment);
  if (attachment.kind === 'document') return <DocumentRow key={key} {...props} />;
  return (
    <View key={key} style={[styles.frame, getThumbnailSize(attachment)]}>
      <MediaTile
        attachment={attachment}
        isLarge
        isCovered={uploadProgress !== undefined}
        // An unsent attachment has no id for the viewer, so a tap offers the message's actions.
        onPress={'id' in attachment ? () => onOpenMedia(attachment.id) : onLongPress}
        onLongPress={onLongPress}
        style={StyleSheet.absoluteFill}
      />
      <ThumbnailOverlay {...props} badgeText={getBadgeText(props)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%', overflow: 'hidden', borderRadius: radius.field },
});
