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

interface CurrencySelectProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

export function CurrencyField({ control }: CurrencyFieldProps): ReactElement {
  const { field, fieldState } = useController({
    control,
    name: 'currency',
    rules: { deps: ['total', 'tax', 'items'] },
  });
  return (
    <CurrencySelect
      value={field.value}
      error={getIssueMessage(fieldState.error)}
      onChange={field.onChange}
    />
  );
}

export function CurrencySelect({ value, error, onChange }: CurrencySelectProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('receipts.fields.currency');

  function selectCurrency(code: string): void {
    onChange(code);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={label}
        placeholder={t('receipts.review.choose')}
        value={value}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} label={label}>
        <Text role="heading" variant="title">
          {label}
        </Text>
        <CurrencyList selectedCode={value} onSelect={selectCurrency} />
      </Sheet>
    </>
  );
}
