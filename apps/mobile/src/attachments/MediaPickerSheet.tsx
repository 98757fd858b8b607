import { ATTACHMENT_MAX_BYTES, PICK_MAX_COUNT } from '@wardroom/contracts/attachments';
import { IconTile, MenuSheet, type IconGlyph, type MenuItem, type Tone } from '@wardroom/design';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFileSize } from './format';
import { CompressionSheet } from './picker/CompressionSheet';
import type { MediaSource } from './picker/pick-attachments';
import { PickFailureSheet } from './picker/PickFailureSheet';
import { useMediaPicker, type MediaPickerOptions } from './picker/use-media-picker';

interface MediaPickerSheetProps extends MediaPickerOptions {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Adds a "Remove photo" item. */
  onRemove?: () => void;
}

/** Keep it mounted while it is closed: it reports progress and failures after the menu closes. */
export function MediaPickerSheet({
  isOpen,
  onClose,
  title,
  onRemove,
  ...options
}: MediaPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const picker = useMediaPicker(options);
  const { accepts } = options;
  const limits = { limit: formatFileSize(ATTACHMENT_MAX_BYTES), maxCount: PICK_MAX_COUNT };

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
        message={
          accepts === 'photo' ? undefined : t(`attachments.picker.limits.${accepts}`, limits)
        }
        items={[
          createSourceItem('photoCamera', Camera, 'accent'),
          accepts === 'any' && createSourceItem('videoCamera', Video, 'warning'),
          createSourceItem('library', Images, 'accentSecondary'),
          accepts !== 'photo' && createSourceItem('files', FileText, 'success'),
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
