import { useNavigation } from '@react-navigation/native';
import { createThemedStyles, radius, Touchable } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { formatSentTime } from '../format';
import { useAttachmentUri } from '../use-attachment-uri';
import type { AttachmentContentProps } from './content-props';
import { getThumbnailSize } from './thumbnail-size';
import { ThumbnailOverlay } from './ThumbnailOverlay';
import { ThumbnailPlaceholder } from './ThumbnailPlaceholder';

export function MediaThumbnail(props: AttachmentContentProps): ReactElement {
  const { attachment, senderName, sentAtMs, onLongPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { hasThumbnail, name, mime } = attachment;
  const { uri, status, retry } = useAttachmentUri(hasThumbnail ? attachment : null, 'thumbnail');
  const size = getThumbnailSize(attachment);
  const isVideo = attachment.kind === 'video';
  const hasNotice = status === 'failed' || status === 'offline';

  function openViewer(attachmentId: string): void {
    if (status === 'failed') retry();
    const heading = { title: senderName, subtitle: formatSentTime(sentAtMs, Date.now()) };
    navigation.navigate('MediaViewer', { attachmentId, name, mime, heading });
  }

  return (
    <View style={[styles.frame, size]}>
      <Touchable
        aria-label={t(isVideo ? 'attachments.playVideo' : 'attachments.openPhoto')}
        // An unsent attachment has no id for the viewer, so a tap offers the message's actions.
        onPress={'id' in attachment ? () => openViewer(attachment.id) : onLongPress}
        onLongPress={onLongPress}
        style={StyleSheet.absoluteFill}
      >
        {status === 'ready' && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
        {status !== 'ready' && hasThumbnail && (
          <ThumbnailPlaceholder status={status} height={size.height} />
        )}
      </Touchable>
      <ThumbnailOverlay {...props} hasPlayIcon={isVideo && !hasNotice} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceRaised,
  },
}));
