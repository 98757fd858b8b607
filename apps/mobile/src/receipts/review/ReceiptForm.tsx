import { isConfirmed, type Receipt } from '@wardroom/contracts/receipts';
import { IconButton, Screen, ScreenBody } from '@wardroom/design';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormGuard } from '../../shell/FormGuard';
import { ScreenHeader } from '../../shell/ScreenHeader';
import { DeleteReceiptSheet } from '../DeleteReceiptSheet';
import { ReceiptPages } from '../ReceiptPages';
import type { FormChanges } from '../unsaved-changes';
import { DuplicateBanner } from './DuplicateBanner';
import { ReceiptFields } from './fields/ReceiptFields';
import { LineItemsField } from './line-items/LineItemsField';
import { MismatchBanner } from './line-items/MismatchBanner';
import { ReadStatusBanner } from './ReadStatusBanner';
import { SaveFooter } from './SaveFooter';
import { useReceiptForm } from './use-receipt-form';
import { useSaveReceipt } from './use-save-receipt';

/** Counts from 1. */
export interface ReviewPosition {
  current: number;
  total: number;
}

interface ReceiptFormProps {
  receipt: Receipt;
  initialChanges: FormChanges;
  isReading: boolean;
  position: ReviewPosition;
  onFinished: () => void;
}

export function ReceiptForm({
  receipt,
  initialChanges,
  isReading,
  position,
  onFinished,
}: ReceiptFormProps): ReactElement {
  const { t } = useTranslation();
  const [isEdit] = useState(isConfirmed(receipt));
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const { form, hasChanges, selectChanges, deleteChanges } = useReceiptForm(
    receipt,
    initialChanges,
  );
  const saveReceipt = useSaveReceipt(receipt.id, isEdit);
  const { isSubmitted, errors } = form.formState;
  const submitForm = form.handleSubmit(details =>
    saveReceipt.mutate(selectChanges(details), { onSuccess: deleteChanges }),
  );

  function getSubtitle(): string | undefined {
    if (position.total > 1) return t('receipts.review.position', { ...position });
    return receipt.state === 'review' ? t('receipts.review.checkDetails') : undefined;
  }

  return (
    <Screen>
      <FormGuard
        hasChanges={hasChanges && !isDeleteOpen}
        mutation={saveReceipt}
        onSaved={onFinished}
        onDiscarded={deleteChanges}
      >
        <ScreenHeader
          title={t(isEdit ? 'receipts.review.editTitle' : 'receipts.review.title')}
          subtitle={getSubtitle()}
        >
          {!isEdit && (
            <IconButton
              icon={Trash}
              label={t('receipts.deletion.action')}
              onPress={() => setIsDeleteOpen(true)}
            />
          )}
        </ScreenHeader>
        <ScreenBody>
          <ReceiptPages receipt={receipt} />
          <ReadStatusBanner receipt={receipt} isReading={isReading} />
          <DuplicateBanner receiptId={receipt.id} control={form.control} />
          <ReceiptFields control={form.control} />
          <LineItemsField control={form.control} />
          <MismatchBanner control={form.control} />
        </ScreenBody>
        <SaveFooter
          isInvalid={isSubmitted && Object.keys(errors).length > 0}
          isSaving={saveReceipt.isPending}
          error={saveReceipt.error}
          onSave={() => void submitForm()}
          onSkip={position.current < position.total ? onFinished : undefined}
        />
      </FormGuard>
      <DeleteReceiptSheet
        receipt={receipt}
        isOpen={isDeleteOpen}
        onClose={() => setIsDeleteOpen(false)}
        onDeleted={onFinished}
      />
    </Screen>
  );
}
