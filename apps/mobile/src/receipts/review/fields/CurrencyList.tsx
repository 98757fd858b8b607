import { ListRow, SearchField, spacing, Text } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { VirtualList } from '../../../shell/VirtualList';
import { CurrencyTile } from '../../CurrencyTile';
import { rankCurrencies } from '../../subtotals';
import { useSubtotals } from '../../use-receipts';
import { searchCurrencies } from './currency-search';

interface CurrencyListProps {
  selectedCode: string;
  onSelect: (code: string) => void;
}

/** A fixed height keeps the sheet still while the results change. */
const SCREEN_HEIGHT_FRACTION = 0.5;

export function CurrencyList({ selectedCode, onSelect }: CurrencyListProps): ReactElement {
  const { t } = useTranslation();
  const height = useSafeAreaFrame().height * SCREEN_HEIGHT_FRACTION;
  const [searchText, setSearchText] = useState('');
  const usedCodes = rankCurrencies(useSubtotals() ?? []);
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('receipts.currencies.search')}
        clearLabel={t('common.clearSearch')}
      />
      <View style={{ height }}>
        <VirtualList
          data={searchCurrencies(searchText, usedCodes)}
          keyExtractor={currency => currency.code}
          renderItem={({ item: { code, name } }) => (
            <ListRow
              role="radio"
              aria-checked={code === selectedCode}
              leading={<CurrencyTile currency={code} />}
              title={code}
              subtitle={name}
              hasCheckmark={code === selectedCode}
              onPress={() => onSelect(code)}
            />
          )}
          ListEmptyComponent={
            <Text color="muted" align="center" style={styles.noMatches}>
              {t('receipts.currencies.noMatches')}
            </Text>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          nestedScrollEnabled
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ noMatches: { paddingTop: spacing.xl } });
