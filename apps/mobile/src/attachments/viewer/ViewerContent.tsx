import {
  darkColors,
  Icon,
  MAX_COMPACT_FONT_SCALE,
  radius,
  Row,
  spacing,
  Text,
} from '@wardroom/design';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AttachmentReference } from '../attachment-paths';
import { useAttachmentUri } from '../use-attachment-uri';
import { DownloadProgress } from './DownloadProgress';
import type { ZoomGestureProps } from './use-zoom-gesture';
import { VIEWER_BAR_HEIGHT } from './ViewerHeader';
import { ViewerNotice } from './ViewerNotice';
import { ViewerVideo } from './ViewerVideo';
import { ZoomableImage } from './ZoomableImage';

interface ViewerContentProps extends ZoomGestureProps {
  attachment: AttachmentReference;
}

/** Shows a photo's cached thumbnail in place of an original that cannot be downloaded. */
function OfflinePreview({ attachment, ...gestureProps }: ViewerContentProps): ReactElement {
  const { t } = useTranslation();
  const bottom = useSafeAreaInsets().bottom + VIEWER_BAR_HEIGHT;
  const { uri } = useAttachmentUri(attachment.kind === 'image' ? attachment : null, 'thumbnail');
  if (!uri) return <ViewerNotice reason="offline" />;
  return (
    <>
      <ZoomableImage uri={uri} {...gestureProps} />
      <Row gap="sm" aria-live="polite" style={[styles.badge, { bottom }]}>
        <Icon glyph={WifiOff} size={16} color="white" />
        <Text variant="caption" color="white" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {t('attachments.viewer.offlinePreview')}
        </Text>
      </Row>
    </>
  );
}

export function ViewerContent({ attachment, ...gestureProps }: ViewerContentProps): ReactElement {
  const { uri, status, isMissing, retryDownload } = useAttachmentUri(attachment);
  if (uri && attachment.kind === 'video') return <ViewerVideo uri={uri} />;
  if (uri) return <ZoomableImage uri={uri} {...gestureProps} />;
  if (isMissing) return <ViewerNotice reason="missing" />;
  if (status === 'offline') return <OfflinePreview attachment={attachment} {...gestureProps} />;
  if (status === 'failed') return <ViewerNotice reason="failed" onRetry={retryDownload} />;
  return <DownloadProgress attachment={attachment} />;
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: darkColors.surfaceRaised,
  },
});
