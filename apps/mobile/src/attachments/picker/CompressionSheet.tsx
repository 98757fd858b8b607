import { Button, Sheet, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../ProgressBar';
import type { PickProgress } from './pick-attachments';

interface CompressionSheetProps {
  /** Null closes the sheet. */
  progress: PickProgress | null;
  onCancel: () => void;
}

export function CompressionSheet({ progress, onCancel }: CompressionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { fraction = 0, fileCount: count = 1 } = progress ?? {};
  const title = t('attachments.picker.compressionTitle', { count });
  return (
    // Only the button cancels, because that discards a recording.
    <Sheet isOpen={progress !== null} onClose={() => undefined} label={title}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <ProgressBar label={title} fraction={fraction} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
