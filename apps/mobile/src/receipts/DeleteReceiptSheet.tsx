import { useMutation } from '@tanstack/react-query';
import type { Receipt } from '@wardroom/contracts/receipts';
import { useShowToast } from '@wardroom/design';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/context';
import { ConfirmMutationSheet } from '../shell/ConfirmMutationSheet';
import { useScanQueue } from './scan/use-scans';
import { deleteReceipt } from './sync/receipt-store';

interface DeleteReceiptSheetProps {
  receipt: Receipt;
  isOpen: boolean;
  onClose: () => void;
  /** Called before the stored receipt disappears. */
  onDeleted: () => void;
}

export function DeleteReceiptSheet({
  receipt,
  isOpen,
  onClose,
  onDeleted,
}: DeleteReceiptSheetProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const scanQueue = useScanQueue();
  const showToast = useShowToast();
  const { id, merchant } = receipt;
  const deletion = useMutation({
    mutationFn: () =>
      deleteReceipt(services, id, () => {
        scanQueue.removeScan(id);
        showToast(t('receipts.deletion.done'));
        onDeleted();
      }),
  });

  return (
    <ConfirmMutationSheet
      isOpen={isOpen}
      isDestructive
      icon={Trash}
      title={
        merchant
          ? t('receipts.deletion.titleWithMerchant', { merchant })
          : t('receipts.deletion.title')
      }
      message={t('receipts.deletion.message')}
      confirmLabel={t('receipts.deletion.action')}
      mutation={deletion}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
