import { useIsFocused } from '@react-navigation/native';
import {
  Column,
  FontScaleLimit,
  IconButton,
  Row,
  SearchField,
  spacing,
  TAB_HEADER_HEIGHT,
  TabHeader,
  TextButton,
  useBackButton,
} from '@wardroom/design';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface SearchableTabHeaderProps {
  title: string;
  /** Labels the search button and the field. */
  searchLabel: string;
  canSearch?: boolean;
  searchText: string;
  onChangeSearchText: (text: string) => void;
  /** Further icon buttons. */
  children?: ReactNode;
}

/** A tab's header, which a search field replaces while the user searches. */
export function SearchableTabHeader({
  title,
  searchLabel,
  canSearch = true,
  searchText,
  onChangeSearchText,
  children,
}: SearchableTabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isSearching, setIsSearching] = useState(false);

  function cancelSearch(): void {
    setIsSearching(false);
    onChangeSearchText('');
  }

  useBackButton(isSearching && isFocused, cancelSearch);

  if (!isSearching) {
    return (
      <TabHeader title={title}>
        {canSearch && (
          <IconButton
            icon={Search}
            variant="raised"
            label={searchLabel}
            onPress={() => setIsSearching(true)}
          />
        )}
        {children}
      </TabHeader>
    );
  }
  return (
    <Row gap="lg" style={styles.search}>
      <Column isFlexible>
        <SearchField
          autoFocus
          value={searchText}
          onChangeText={onChangeSearchText}
          placeholder={searchLabel}
          clearLabel={t('common.clearSearch')}
        />
      </Column>
      <FontScaleLimit>
        <TextButton label={t('common.cancel')} onPress={cancelSearch} />
      </FontScaleLimit>
    </Row>
  );
}

const styles = StyleSheet.create({
  search: {
    minHeight: TAB_HEADER_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
