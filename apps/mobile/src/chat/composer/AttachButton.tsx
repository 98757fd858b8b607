import { IconButton } from '@wardroom/design';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalAttachment } from '../../database/stored-attachment';
import { MediaPickerSheet } from '../../attachments/MediaPickerSheet';

interface AttachButtonProps {
  onPicked: (attachment: LocalAttachment) => void;
}

export const AttachButton = memo(function AttachButton({
  onPicked,
}: AttachButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('chat.composer.attach');
  return (
    <>
      <IconButton icon={Plus} variant="raised" label={label} onPress={() => setIsOpen(true)} />
      <MediaPickerSheet
        isOpen={isOpen}
        title={label}
        accepts="any"
        onPicked={([attachment]) => onPicked(attachment)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
});
