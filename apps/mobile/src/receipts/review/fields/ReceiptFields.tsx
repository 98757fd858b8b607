import { MERCHANT_LENGTH, NOTE_LENGTH, type ReceiptDetails } from '@wardroom/contracts/receipts';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../shell/FormTextField';
import { AmountField } from './AmountField';
import { CategoryField } from './CategoryField';
import { CurrencyField } from './CurrencyField';
import { DateField } from './DateField';
import { FieldPair } from './FieldPair';

interface ReceiptFieldsProps {
  control: Control<ReceiptDetails>;
}

const DATE_FIELD_MIN_WIDTH = 156;

export function ReceiptFields({ control }: ReceiptFieldsProps): ReactElement {
  const { t } = useTranslation();
  const currency = useWatch({ control, name: 'currency' });
  return (
    <>
      <FormTextField
        control={control}
        name="merchant"
        label={t('receipts.fields.merchant')}
        invalidMessage={t('receipts.issues.tooLong', MERCHANT_LENGTH)}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <FieldPair minFieldWidth={DATE_FIELD_MIN_WIDTH}>
        <DateField control={control} />
        <CurrencyField control={control} />
      </FieldPair>
      <FieldPair>
        <AmountField
          control={control}
          name="total"
          dependentName="tax"
          label={t('receipts.fields.total')}
          currency={currency}
        />
        <AmountField
          control={control}
          name="tax"
          label={t('receipts.fields.tax')}
          placeholder="0"
          currency={currency}
        />
      </FieldPair>
      <CategoryField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('receipts.fields.note')}
        placeholder={t('receipts.review.notePlaceholder')}
        invalidMessage={t('receipts.issues.tooLong', NOTE_LENGTH)}
        multiline
      />
    </>
  );
}
