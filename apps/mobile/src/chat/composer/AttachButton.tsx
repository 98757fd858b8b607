import { PICK_MAX_COUNT } from '@wardroom/contracts/attachments';
import { IconButton } from '@wardroom/design';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalAttachment } from '../../database/stored-attachment';
import { MediaPickerSheet } from '../../attachments/MediaPickerSheet';

interface AttachButtonProps {
  pickedCount: number;
  onPicked: (attachments: LocalAttachment[]) => void;
}

export const AttachButton = memo(function AttachButton({
  pickedCount,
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
        maxCount={PICK_MAX_COUNT - pickedCount}
        onPicked={onPicked}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
});
