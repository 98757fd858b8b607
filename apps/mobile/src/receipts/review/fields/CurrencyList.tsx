import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchableOptions } from '../../../shell/SearchableOptions';
import { CurrencyTile } from '../../CurrencyTile';
import { rankCurrencies } from '../../subtotals';
import { useSubtotals } from '../../use-receipts';
import { searchCurrencies } from './currency-search';

interface CurrencyListProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

export function CurrencyList({ selectedCode, onSelect }: CurrencyListProps): ReactElement {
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
