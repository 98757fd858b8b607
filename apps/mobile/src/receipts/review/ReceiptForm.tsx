import { useNavigation } from '@react-navigation/native';
import { isConfirmed, type Receipt } from '@wardroom/contracts/receipts';
import { IconButton, Screen, ScreenBody } from '@wardroom/design';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '../../shell/DiscardChangesGuard';
import { ScreenHeader } from '../../shell/ScreenHeader';
import { DeleteReceiptSheet } from '../DeleteReceiptSheet';
import { ReceiptFields } from './fields/ReceiptFields';
import { LineItemsField } from './line-items/LineItemsField';
import { MismatchBanner } from './line-items/MismatchBanner';
import { ReadResultCard } from './ReadResultCard';
import { SaveFooter } from './SaveFooter';
import { useReceiptForm } from './use-receipt-form';
import { useSaveReceipt } from './use-save-receipt';

interface ReceiptFormProps {
  /** Read once, so that a late read result or a sync never replaces what the user has typed. */
  initialReceipt: Receipt;
  readError: Error | null;
  onRead: () => void;
}

export function ReceiptForm({ initialReceipt, readError, onRead }: ReceiptFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [receipt] = useState(initialReceipt);
  const isEdit = isConfirmed(receipt);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const form = useReceiptForm(receipt);
  const saveReceipt = useSaveReceipt(receipt);
  const { isDirty, isSubmitted, errors } = form.formState;
  const submitForm = form.handleSubmit(details => saveReceipt.mutate(details));

  useEffect(() => {
    if (saveReceipt.isSuccess) navigation.goBack();
  }, [saveReceipt.isSuccess, navigation]);

  return (
    <Screen>
      <ScreenHeader title={t(isEdit ? 'receipts.review.editTitle' : 'receipts.review.title')}>
        {!isEdit && (
          <IconButton
            icon={Trash}
            color="muted"
            label={t('receipts.deletion.action')}
            onPress={() => setIsDeleteOpen(true)}
          />
        )}
      </ScreenHeader>
      <ScreenBody>
        <ReadResultCard
          receipt={receipt}
          readError={readError}
          onRead={isDirty ? undefined : onRead}
        />
        <ReceiptFields control={form.control} />
        <LineItemsField control={form.control} />
        <MismatchBanner control={form.control} />
      </ScreenBody>
      <SaveFooter
        isInvalid={isSubmitted && Object.keys(errors).length > 0}
        isSaving={saveReceipt.isPending}
        error={saveReceipt.error}
        onSave={() => void submitForm()}
      />
      <DeleteReceiptSheet
        receipt={receipt}
        isOpen={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
      />
      <DiscardChangesGuard hasChanges={isDirty && !isDeleteOpen && !saveReceipt.isSuccess} />
    </Screen>
  );
}
