import type { ReactElement } from 'react';
import type { AttachmentReference } from '../attachment-paths';
import { useAttachmentUri } from '../use-attachment-uri';
import { DownloadProgress } from './DownloadProgress';
import { OfflinePreview } from './OfflinePreview';
import type { ZoomGestureProps } from './use-zoom-gesture';
import { ViewerNotice } from './ViewerNotice';
import { ViewerVideo } from './ViewerVideo';
import { ZoomableImage } from './ZoomableImage';

interface ViewerContentProps extends ZoomGestureProps {
  attachment: AttachmentReference;
}

export function ViewerContent({ attachment, ...gestureProps }: ViewerContentProps): ReactElement {
  const { uri, status, isMissing, retry } = useAttachmentUri(attachment);
  if (uri && attachment.kind === 'video') return <ViewerVideo uri={uri} />;
  if (uri) return <ZoomableImage uri={uri} {...gestureProps} />;
  if (isMissing) return <ViewerNotice reason="missing" />;
  if (status === 'offline') return <OfflinePreview attachment={attachment} {...gestureProps} />;
  if (status === 'failed') return <ViewerNotice reason="failed" onRetry={retry} />;
  return <DownloadProgress attachment={attachment} />;
}
