import { darkColors } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import type { AttachmentReference } from '../attachments/attachment-paths';
import { useAttachmentUri } from '../attachments/use-attachment-uri';
import { useShareAttachment } from '../attachments/use-share-attachment';
import { useIsAttachmentDeleted } from '../attachments/viewer/use-is-attachment-deleted';
import { ViewerContent } from '../attachments/viewer/ViewerContent';
import { ViewerHeader } from '../attachments/viewer/ViewerHeader';
import { ViewerNotice } from '../attachments/viewer/ViewerNotice';
import type { ScreenProps } from './routes';

export function MediaViewerScreen({ route, navigation }: ScreenProps<'MediaViewer'>): ReactElement {
  const { attachmentId, name, mime, heading = { title: name } } = route.params;
  const kind = mime.startsWith('video/') ? 'video' : 'image';
  const attachment: AttachmentReference = { id: attachmentId, kind };
  const isDeleted = useIsAttachmentDeleted(attachmentId);
  const { status } = useAttachmentUri(isDeleted ? null : attachment);
  const { shareAttachment } = useShareAttachment();
  const [isHeaderVisible, setIsHeaderVisible] = useState(true);
  const toggleHeader = (): void => setIsHeaderVisible(isVisible => !isVisible);
  const closeViewer = (): void => navigation.goBack();

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      {isHeaderVisible && (
        <ViewerHeader
          {...heading}
          canShare={status === 'ready'}
          onShare={() => shareAttachment({ ...attachment, name, mime })}
          onClose={closeViewer}
        />
      )}
      {isDeleted ? (
        <ViewerNotice reason="missing" />
      ) : (
        <ViewerContent attachment={attachment} onSingleTap={toggleHeader} onDismiss={closeViewer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: darkColors.black },
});
