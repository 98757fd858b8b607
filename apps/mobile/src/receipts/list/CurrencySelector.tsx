import { findCurrency } from '@wardroom/contracts/receipts';
import { DropdownButton, MenuSheet } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencyTile } from '../CurrencyTile';

interface CurrencySelectorProps {
  currencies: string[];
  currency: string;
  onSelect: (currency: string) => void;
}

export function CurrencySelector({
  currencies,
  currency,
  onSelect,
}: CurrencySelectorProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DropdownButton
        label={currency}
        accessibilityLabel={t('receipts.summary.currencyButton', { currency })}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('receipts.summary.currencyTitle')}
        message={t('receipts.summary.currencyMessage')}
        items={currencies.map(code => ({
          leading: <CurrencyTile currency={code} />,
          label: code,
          description: findCurrency(code)?.name,
          isSelected: code === currency,
          onPress: () => onSelect(code),
        }))}
      />
    </>
  );
}
