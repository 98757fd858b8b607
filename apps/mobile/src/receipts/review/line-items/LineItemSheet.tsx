import { zodResolver } from '@hookform/resolvers/zod';
import {
  createLineItemSchema,
  LINE_ITEM_DESCRIPTION_LENGTH,
  type LineItem,
} from '@wardroom/contracts/receipts';
import { Button, Row, Sheet, Text, TextButton } from '@wardroom/design';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shell/FormTextField';
import { AmountField } from '../fields/AmountField';
import { FieldPair } from '../fields/FieldPair';

interface LineItemSheetProps {
  isOpen: boolean;
  currency: string;
  /** Omitted for a new item, as is `onRemove`. */
  item?: LineItem;
  onSubmit: (item: LineItem) => void;
  onRemove?: () => void;
  onClose: () => void;
}

const NEW_ITEM: LineItem = { description: '', quantity: '1', amount: '' };

export function LineItemSheet({
  isOpen,
  currency,
  item,
  onSubmit,
  onRemove,
  onClose,
}: LineItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const title = t(item ? 'receipts.items.edit' : 'receipts.items.add');
  const form = useForm<LineItem>({
    resolver: (...parameters) => zodResolver(createLineItemSchema(currency))(...parameters),
    defaultValues: NEW_ITEM,
  });
  const { control, formState, reset, setFocus } = form;

  useEffect(() => {
    if (isOpen) reset(item ?? NEW_ITEM);
  }, [isOpen, item, reset]);

  function submitItem(): void {
    void form.handleSubmit(validItem => {
      onSubmit(validItem);
      onClose();
    })();
  }

  function removeItem(): void {
    onRemove?.();
    onClose();
  }

  return (
    // Dismissing the sheet keeps what was typed. Only Cancel discards it.
    <Sheet
      isOpen={isOpen}
      onClose={formState.isDirty ? submitItem : onClose}
      label={title}
      footer={<Button label={t('common.done')} onPress={submitItem} />}
    >
      <Row justify="space-between">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <TextButton label={t('common.cancel')} onPress={onClose} />
      </Row>
      <FormTextField
        control={control}
        name="description"
        label={t('receipts.fields.description')}
        invalidMessage={t('receipts.issues.description', LINE_ITEM_DESCRIPTION_LENGTH)}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('quantity')}
      />
      <FieldPair>
        <AmountField
          control={control}
          name="quantity"
          label={t('receipts.fields.quantity')}
          needsPunctuation
        />
        <AmountField
          control={control}
          name="amount"
          label={t('receipts.fields.amount')}
          currency={currency}
          hint={t('receipts.items.amountHint')}
          needsPunctuation
        />
      </FieldPair>
      {onRemove && (
        <Row justify="center">
          <TextButton label={t('receipts.items.remove')} tone="danger" onPress={removeItem} />
        </Row>
      )}
    </Sheet>
  );
}
