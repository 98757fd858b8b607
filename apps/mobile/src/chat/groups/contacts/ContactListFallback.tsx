import type { UseQueryResult } from '@tanstack/react-query';
import { EmptyState } from '@wardroom/design';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DiscoverPeopleButton } from '../../../discovery/DiscoverPeopleButton';
import { QueryFallback } from '../../../shell/QueryFallback';

interface ContactListFallbackProps {
  query: UseQueryResult;
  searchText: string;
}

/** Replaces the rows until the contacts have loaded, and when none of them matches the search. */
export function ContactListFallback({ query, searchText }: ContactListFallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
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
  );
}

const styles = StyleSheet.create({ container: { minHeight: 440 } });
