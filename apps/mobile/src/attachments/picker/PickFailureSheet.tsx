import { ATTACHMENT_MAX_BYTES } from '@wardroom/contracts/attachments';
import { Banner, ConfirmSheet, ListGroup, ListRow } from '@wardroom/design';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileX from 'lucide-react-native/icons/file-x';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getAttachmentLabel } from '../../chat/conversation-text';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import { formatFileSize, formatRejectedFileSize } from '../format';
import type { MediaSource, PickFailure } from './pick-attachment';

interface PickFailureSheetProps {
  failure: PickFailure | null;
  onPickFromSource: (source: MediaSource) => void;
  onClose: () => void;
}

/** A closed sheet renders no content, so these values are never shown. */
const CLOSED_FAILURE: PickFailure = { reason: 'unreadable', nextSource: 'library' };

export function PickFailureSheet({
  failure,
  onPickFromSource,
  onClose,
}: PickFailureSheetProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices().capabilities;
  const showError = useShowError();
  const { reason, nextSource, file } = failure ?? CLOSED_FAILURE;
  const isCameraFailure = reason === 'cameraDenied' || reason === 'cameraUnavailable';
  const limit = formatFileSize(ATTACHMENT_MAX_BYTES);

  function openAppSettings(): void {
    onClose();
    links.openAppSettings().catch(showError);
  }

  return (
    <ConfirmSheet
      isOpen={failure !== null}
      onClose={onClose}
      onConfirm={() => onPickFromSource(nextSource)}
      icon={isCameraFailure ? CameraOff : FileX}
      title={t(`attachments.pickerFailures.${reason}.title`)}
      message={t(`attachments.pickerFailures.${reason}.message`, { limit })}
      confirmLabel={t(
        `attachments.picker.${isCameraFailure ? 'chooseFromLibrary' : 'chooseAnother'}`,
      )}
      cancelLabel={t('common.cancel')}
    >
      {file && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={getAttachmentLabel(file)}
          message={formatRejectedFileSize(file.sizeBytes)}
        />
      )}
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
    </ConfirmSheet>
  );
}
