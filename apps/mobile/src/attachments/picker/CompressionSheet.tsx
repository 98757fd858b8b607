import { Button, Column, Meter, Row, Sheet, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatProgress } from '../format';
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
    <Sheet isOpen={progress !== null} onClose={onCancel} label={title}>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{t('attachments.picker.compressionMessage', { count })}</Text>
      </Column>
      <Row gap="md">
        <Column isFlexible>
          <Meter percent={fraction * 100} />
        </Column>
        <Text variant="caption" weight="semibold" isTabular>
          {formatProgress(fraction)}
        </Text>
      </Row>
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
