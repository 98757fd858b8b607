import { ATTACHMENT_MAX_BYTES, PICK_MAX_COUNT } from '@wardroom/contracts/attachments';
import { Banner, Button, IntroIcon, ListGroup, ListRow, Sheet, Text } from '@wardroom/design';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileX from 'lucide-react-native/icons/file-x';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import { formatFileSize, formatRejectedFileSize, getAttachmentLabel } from '../format';
import type { MediaSource, PickFailure } from './pick-attachments';

interface PickFailureSheetProps {
  failure: PickFailure | null;
  onPickFromSource: (source: MediaSource) => void;
  onClose: () => void;
}

/** A closed sheet renders no content, so these values are never shown. */
const CLOSED_FAILURE: PickFailure = { reason: 'unreadable', nextSource: 'library', files: [] };

export function PickFailureSheet({
  failure,
  onPickFromSource,
  onClose,
}: PickFailureSheetProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices().capabilities;
  const showError = useShowError();
  const { reason, nextSource, files } = failure ?? CLOSED_FAILURE;
  const isCameraFailure = reason === 'cameraDenied' || reason === 'cameraUnavailable';
  const title = t(`attachments.pickerFailures.${reason}.title`, {
    count: Math.max(files.length, 1),
  });
  const limit = formatFileSize(ATTACHMENT_MAX_BYTES);

  function openAppSettings(): void {
    onClose();
    links.openAppSettings().catch(showError);
  }

  const footer = (
    <>
      {reason !== 'tooMany' && (
        <Button
          label={t(`attachments.picker.${isCameraFailure ? 'chooseFromLibrary' : 'chooseAnother'}`)}
          onPress={() => onPickFromSource(nextSource)}
        />
      )}
      <Button
        label={t(reason === 'tooMany' ? 'common.close' : 'common.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet isOpen={failure !== null} onClose={onClose} label={title} footer={footer}>
      <IntroIcon icon={isCameraFailure ? CameraOff : FileX} tone="accent" />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted">
        {t(`attachments.pickerFailures.${reason}.message`, { limit, maxCount: PICK_MAX_COUNT })}
      </Text>
      {files.map(file => (
        <Banner
          key={file.uri}
          tone="danger"
          icon={TriangleAlert}
          title={getAttachmentLabel(file)}
          message={t('attachments.picker.notAdded', {
            size: formatRejectedFileSize(file.sizeBytes),
          })}
        />
      ))}
      {reason === 'cameraDenied' && (
        <ListGroup>
          <ListRow
            icon={Settings}
            title={t('attachments.picker.openSettings')}
            hasChevron
            onPress={openAppSettings}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
