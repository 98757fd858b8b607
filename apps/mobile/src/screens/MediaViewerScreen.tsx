import { darkColors } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import type { AttachmentReference } from '../attachments/attachment-paths';
import { useAttachmentUri } from '../attachments/use-attachment-uri';
import { useShareAttachment } from '../attachments/use-share-attachment';
import { DownloadProgress } from '../attachments/viewer/DownloadProgress';
import { ViewerHeader } from '../attachments/viewer/ViewerHeader';
import { ViewerNotice } from '../attachments/viewer/ViewerNotice';
import { ViewerVideo } from '../attachments/viewer/ViewerVideo';
import { ZoomableImage } from '../attachments/viewer/ZoomableImage';
import type { ScreenProps } from '../navigation/routes';

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactElement {
  const { attachmentId, name, mime } = route.params;
  const kind = mime.startsWith('video/') ? 'video' : 'image';
  const attachment: AttachmentReference = { id: attachmentId, kind };
  const { uri, status, isMissing, retry } = useAttachmentUri(attachment);
  const { shareAttachment } = useShareAttachment();
  const [isHeaderVisible, setIsHeaderVisible] = useState(true);
  const toggleHeader = (): void => setIsHeaderVisible(isVisible => !isVisible);
  const closeViewer = (): void => navigation.goBack();

  function renderContent(): ReactElement {
    if (uri && kind === 'video') return <ViewerVideo uri={uri} />;
    if (uri) return <ZoomableImage uri={uri} onSingleTap={toggleHeader} onDismiss={closeViewer} />;
    if (isMissing) return <ViewerNotice reason="missing" />;
    if (status === 'offline') return <ViewerNotice reason="offline" />;
    if (status === 'failed') return <ViewerNotice reason="failed" onRetry={retry} />;
    return <DownloadProgress attachment={attachment} />;
  }

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      {isHeaderVisible && (
        <ViewerHeader
          title={name}
          canShare={status === 'ready'}
          onShare={() => shareAttachment({ ...attachment, name, mime })}
          onClose={closeViewer}
        />
      )}
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.black },
});
