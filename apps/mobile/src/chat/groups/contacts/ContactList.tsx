import { normalizeSearchText, type PublicProfile } from '@wardroom/contracts/common';
import { Column, EmptyState, SearchField, SectionHeader, spacing } from '@wardroom/design';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscoverPeopleButton } from '../../../discovery/DiscoverPeopleButton';
import { useContacts } from '../../../discovery/use-relationships';
import { QueryFallback } from '../../../shell/QueryFallback';
import { StaleDataBanner } from '../../../shell/StaleDataBanner';
import { VirtualList } from '../../../shell/VirtualList';

export interface ContactListProps {
  renderContact: (contact: PublicProfile) => ReactElement;
  excludedIds?: string[];
  /** Shown above the search field. */
  header?: ReactNode;
  /** Shown below the search field while that is empty. */
  shortcuts?: ReactNode;
  titleAccessory?: ReactNode;
  /** Stays below the list. */
  footer?: ReactNode;
  /** Follows Discover people when there is no contact to list. */
  emptyAction: ReactNode;
}

/** Space between the keyboard and the focused field, for a footer and the first match. */
const FOCUSED_FIELD_OFFSET = 190;

export function ContactList({
  renderContact,
  excludedIds = [],
  header,
  shortcuts,
  titleAccessory,
  footer,
  emptyAction,
}: ContactListProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const query = useContacts();
  const [searchText, setSearchText] = useState('');
  const normalizedText = normalizeSearchText(searchText);
  const contacts = (query.data ?? []).filter(({ id }) => !excludedIds.includes(id));
  const matches = contacts.filter(({ displayName }) =>
    normalizeSearchText(displayName).includes(normalizedText),
  );

  if (query.data && contacts.length === 0) {
    const state = query.data.length > 0 ? 'allExcluded' : 'empty';
    return (
      <EmptyState
        icon={Users}
        title={t(`groups.contacts.${state}.title`)}
        message={t(`groups.contacts.${state}.message`)}
      >
        <DiscoverPeopleButton />
        {emptyAction}
      </EmptyState>
    );
  }
  return (
    <>
      <VirtualList
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View style={styles.row}>{renderContact(item)}</View>}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            {header}
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('groups.contacts.search')}
              clearLabel={t('common.clearSearch')}
            />
            {query.data && <StaleDataBanner query={query} />}
            {matches.length > 0 && normalizedText === '' && shortcuts}
            {matches.length > 0 && (
              <SectionHeader title={t('groups.contacts.title')} accessory={titleAccessory} />
            )}
          </Column>
        }
        ListEmptyComponent={
          <View style={styles.fallback}>
            {query.data ? (
              <EmptyState
                icon={SearchX}
                title={t('groups.contacts.noMatches.title')}
                message={t('groups.contacts.noMatches.message', { searchText })}
              >
                <DiscoverPeopleButton />
              </EmptyState>
            ) : (
              <QueryFallback query={query} />
            )}
          </View>
        }
        renderScrollComponent={ContactScrollView}
        contentContainerStyle={{ paddingBottom }}
      />
      {footer}
    </>
  );
}

function ContactScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={FOCUSED_FIELD_OFFSET} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  fallback: { minHeight: 440 },
  row: { paddingHorizontal: spacing.lg },
});
