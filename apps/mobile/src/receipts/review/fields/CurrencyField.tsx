import type { ReceiptDetails } from '@wardroom/contracts/receipts';
import { SelectField, Sheet, Text } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getIssueMessage } from '../issue-message';
import { CurrencyList } from './CurrencyList';

interface CurrencyFieldProps {
  control: Control<ReceiptDetails>;
}

export function CurrencyField({ control }: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'currency',
    rules: { deps: ['total', 'tax', 'items'] },
  });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('receipts.fields.currency');

  function selectCurrency(code: string): void {
    field.onChange(code);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={label}
        placeholder={t('receipts.review.choose')}
        value={field.value}
        error={getIssueMessage(fieldState.error)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} label={label}>
        <Text role="heading" variant="title">
          {label}
        </Text>
        <CurrencyList selectedCode={field.value} onSelect={selectCurrency} />
      </Sheet>
    </>
  );
}
