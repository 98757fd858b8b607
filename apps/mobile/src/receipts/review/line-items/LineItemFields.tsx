import { LINE_ITEM_DESCRIPTION_LENGTH, type LineItem } from '@wardroom/contracts/receipts';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shell/FormTextField';
import { AmountField } from '../fields/AmountField';
import { FieldPair } from '../fields/FieldPair';

interface LineItemFieldsProps {
  form: UseFormReturn<LineItem>;
  currency: string;
}

export function LineItemFields({
  form: { control, setFocus },
  currency,
}: LineItemFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
}
