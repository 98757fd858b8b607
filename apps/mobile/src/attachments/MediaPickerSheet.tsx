import { ATTACHMENT_MAX_BYTES } from '@wardroom/contracts/attachments';
import { IconTile, MenuSheet, type IconGlyph, type MenuItem, type Tone } from '@wardroom/design';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFileSize } from './format';
import type { LocalAttachment } from './local-attachment';
import { CompressionSheet } from './picker/CompressionSheet';
import type { AcceptedMedia, MediaSource } from './picker/pick-attachment';
import { PickFailureSheet } from './picker/PickFailureSheet';
import { useMediaPicker } from './picker/use-media-picker';

interface MediaPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  accepts: AcceptedMedia;
  /** The receiver owns the file, and calls `deleteLocalAttachment` when it is done with it. */
  onPicked: (attachment: LocalAttachment) => void;
  /** Adds a "Remove photo" item. */
  onRemove?: () => void;
}

/** Keep it mounted while it is closed: it reports progress and failures after the menu closes. */
export function MediaPickerSheet({
  isOpen,
  onClose,
  title,
  accepts,
  onPicked,
  onRemove,
}: MediaPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const picker = useMediaPicker(accepts, onPicked);
  const acceptsAnyFile = accepts === 'any';
  const limit = formatFileSize(ATTACHMENT_MAX_BYTES);

  function createSourceItem(source: MediaSource, icon: IconGlyph, tone: Tone): MenuItem {
    return {
      label: t(`attachments.sources.${source}`),
      leading: <IconTile icon={icon} tone={tone} />,
      onPress: () => picker.pickFromSource(source),
    };
  }

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={title}
        message={acceptsAnyFile ? t('attachments.picker.limit', { limit }) : undefined}
        items={[
          createSourceItem('photoCamera', Camera, 'accent'),
          acceptsAnyFile && createSourceItem('videoCamera', Video, 'warning'),
          createSourceItem('library', Images, 'accentSecondary'),
          acceptsAnyFile && createSourceItem('files', FileText, 'success'),
          onRemove !== undefined && {
            label: t('attachments.picker.removePhoto'),
            leading: <IconTile icon={Trash} tone="danger" />,
            isDestructive: true,
            onPress: onRemove,
          },
        ]}
      />
      <CompressionSheet progress={picker.compressionProgress} onCancel={picker.cancelCompression} />
      <PickFailureSheet
        failure={picker.failure}
        onPickFromSource={picker.pickFromSource}
        onClose={picker.dismissFailure}
      />
    </>
  );
}
