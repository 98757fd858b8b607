import { useNavigation } from '@react-navigation/native';
import type { Receipt } from '@wardroom/contracts/receipts';
import { useShowToast } from '@wardroom/design';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../shell/ConfirmMutationSheet';
import { useDeleteReceipt } from './use-delete-receipt';

interface DeleteReceiptSheetProps {
  receipt: Receipt;
  isOpen: boolean;
  onClose: () => void;
}

/** Leaves the receipt's screen after the deletion. */
export function DeleteReceiptSheet({
  receipt,
  isOpen,
  onClose,
}: DeleteReceiptSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { id, merchant } = receipt;
  const deleteReceipt = useDeleteReceipt(id, () => {
    showToast(t('receipts.deletion.done'));
    if (navigation.isFocused()) navigation.goBack();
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
      mutation={deleteReceipt}
      onConfirm={deleteReceipt.mutate}
      onClose={onClose}
    />
  );
}
