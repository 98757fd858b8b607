import { ListRow, SearchField, spacing, Text, type ListRowProps } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { VirtualList } from './VirtualList';

type Option = Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> & { value: string };

interface SearchableOptionsProps {
  searchLabel: string;
  noMatchesText: string;
  searchOptions: (searchText: string) => Option[];
  selectedValue: string;
  onSelect: (value: string) => void;
}

/** A fixed height keeps the sheet still while the results change. */
const SCREEN_HEIGHT_FRACTION = 0.5;

/** A sheet's content for choosing one of many values. */
export function SearchableOptions({
  searchLabel,
  noMatchesText,
  searchOptions,
  selectedValue,
  onSelect,
}: SearchableOptionsProps): ReactElement {
  const { t } = useTranslation();
  const height = useSafeAreaFrame().height * SCREEN_HEIGHT_FRACTION;
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={searchLabel}
        clearLabel={t('common.clearSearch')}
      />
      <View style={{ height }}>
        <VirtualList
          data={searchOptions(searchText)}
          keyExtractor={({ value }) => value}
          renderItem={({ item: { value, ...rowProps } }) => (
            <ListRow
              {...rowProps}
              role="radio"
              aria-checked={value === selectedValue}
              hasCheckmark={value === selectedValue}
              onPress={() => onSelect(value)}
            />
          )}
          ListEmptyComponent={
            <Text color="muted" align="center" style={styles.noMatches}>
              {noMatchesText}
            </Text>
          }
          nestedScrollEnabled
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ noMatches: { paddingTop: spacing.xl } });
