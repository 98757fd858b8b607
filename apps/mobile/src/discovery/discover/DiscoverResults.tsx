import { useNavigation } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { PublicProfile } from '@wardroom/contracts/common';
import { Button, EmptyState } from '@wardroom/design';
import Compass from 'lucide-react-native/icons/compass';
import QrCode from 'lucide-react-native/icons/qr-code';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../shell/QueryFallback';
import { PeopleList } from '../list/PeopleList';
import { PersonRow } from '../list/PersonRow';
import { RowButton } from '../list/RowButton';
import { PendingChip } from '../requests/RequestCards';
import type { GetPersonAction } from './use-get-person-action';

interface DiscoverResultsProps {
  query: UseInfiniteQueryResult<PublicProfile[]>;
  search: string;
  isDirectoryEmpty: boolean;
  getPersonAction: GetPersonAction;
  /** Shown when no one is discoverable. */
  emptyAction: ReactElement;
  onSelectPerson: (profile: PublicProfile) => void;
}

export function DiscoverResults({
  query,
  search,
  isDirectoryEmpty,
  getPersonAction,
  emptyAction,
  onSelectPerson,
}: DiscoverResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderPerson(profile: PublicProfile): ReactElement {
    const action = getPersonAction(profile);
    return (
      <PersonRow profile={profile} onPress={() => onSelectPerson(profile)}>
        {action ? <RowButton {...action} /> : <PendingChip />}
      </PersonRow>
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    const state = isDirectoryEmpty ? 'empty' : 'noMatches';
    return (
      <EmptyState
        icon={state === 'empty' ? Compass : SearchX}
        title={t(`discovery.discover.${state}.title`)}
        message={t(`discovery.discover.${state}.message`)}
      >
        {state === 'empty' && emptyAction}
        <Button
          icon={QrCode}
          label={t('discovery.contactLink.title')}
          variant="secondary"
          onPress={() => navigation.navigate('MyContactLink')}
        />
      </EmptyState>
    );
  }
  return (
    <PeopleList
      // Each search starts at the top of its list.
      key={search}
      data={query.data}
      renderItem={({ item }) => renderPerson(item)}
      footnote={t('discovery.discover.footnote')}
      isLoadingMore={query.isFetchingNextPage}
      onEndReached={loadNextPage}
      onRefresh={query.refetch}
    />
  );
}
