import { isConfirmed } from '@wardroom/contracts/receipts';
import { Button, IconButton, Row, Screen, ScreenBody, ScreenFooter } from '@wardroom/design';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from './routes';
import { DeleteReceiptSheet } from '../receipts/DeleteReceiptSheet';
import { useShareReceiptCsv } from '../receipts/export/use-export-receipts';
import { ReceiptFallback } from '../receipts/ReceiptFallback';
import { ReceiptSummary } from '../receipts/ReceiptSummary';
import { useReceipt } from '../receipts/use-receipts';
import { ScreenHeader } from '../shell/ScreenHeader';

export function ReceiptDetailScreen({
  route,
  navigation,
}: ScreenProps<'ReceiptDetail'>): ReactElement {
  const { t } = useTranslation();
  const receipt = useReceipt(route.params.receiptId);
  const shareReceiptCsv = useShareReceiptCsv();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  if (!receipt || !isConfirmed(receipt))
    return <ReceiptFallback isMissing={receipt !== undefined} />;

  return (
    <Screen>
      <ScreenHeader title={t('receipts.detail.title')}>
        <IconButton
          icon={Trash}
          label={t('receipts.deletion.action')}
          onPress={() => setIsDeleteOpen(true)}
        />
      </ScreenHeader>
      <ScreenBody>
        <ReceiptSummary receipt={receipt} />
      </ScreenBody>
      <ScreenFooter>
        <Row gap="md" style={styles.actions}>
          <Button
            icon={Share}
            label={t('receipts.detail.export')}
            variant="secondary"
            onPress={() => shareReceiptCsv(receipt)}
            style={styles.action}
          />
          <Button
            icon={Pencil}
            label={t('receipts.detail.edit')}
            onPress={() => navigation.navigate('ReviewReceipt', route.params)}
            style={styles.action}
          />
        </Row>
      </ScreenFooter>
      <DeleteReceiptSheet
        receipt={receipt}
        isOpen={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
        onDeleted={() => navigation.isFocused() && navigation.goBack()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '40%' },
});
