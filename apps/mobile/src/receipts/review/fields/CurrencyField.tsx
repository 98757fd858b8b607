import type { ReceiptDetails } from '@wardroom/contracts/receipts';
import { SelectField, Sheet, Text } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SearchableOptions } from '../../../shell/SearchableOptions';
import { CurrencyTile } from '../../CurrencyTile';
import { rankCurrencies } from '../../subtotals';
import { useSubtotals } from '../../use-receipts';
import { getIssueMessage } from '../issue-message';
import { searchCurrencies } from './currency-search';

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

interface CurrencyListProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

function CurrencyList({ selectedCode, onSelect }: CurrencyListProps): ReactElement {
  const { t } = useTranslation();
  const usedCodes = rankCurrencies(useSubtotals() ?? []);
  return (
    <SearchableOptions
      searchLabel={t('receipts.currencies.search')}
      noMatchesText={t('receipts.currencies.noMatches')}
      searchOptions={searchText =>
        searchCurrencies(searchText, usedCodes).map(({ code, name }) => ({
          value: code,
          title: code,
          subtitle: name,
          leading: <CurrencyTile currency={code} />,
        }))
      }
      selectedValue={selectedCode}
      onSelect={onSelect}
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
