import { Button, Row, Sheet, Spinner, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface CompressionSheetProps {
  isOpen: boolean;
  onCancel: () => void;
}

export function CompressionSheet({ isOpen, onCancel }: CompressionSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t('attachments.picker.preparingTitle');
  return (
    <Sheet isOpen={isOpen} onClose={onCancel} label={title}>
      <Row gap="md">
        <Spinner size={24} color="accent" />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </Row>
      <Text color="muted">{t('attachments.picker.preparingMessage')}</Text>
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
