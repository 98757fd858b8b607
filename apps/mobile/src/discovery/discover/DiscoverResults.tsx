import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { PublicProfile } from '@wardroom/contracts/common';
import { EmptyState } from '@wardroom/design';
import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDirectConversation } from '../../chat/use-open-direct-conversation';
import { QueryFallback } from '../../shell/QueryFallback';
import { PeopleList } from '../person/PeopleList';
import { PersonRow } from '../person/PersonRow';
import { RowButton } from '../person/RowButton';
import { PendingChip } from '../requests/PendingChip';
import { useContacts } from '../use-contacts';
import { useRequests } from '../use-requests';

interface DiscoverResultsProps {
  query: UseInfiniteQueryResult<PublicProfile[]>;
  search: string;
  onSelectPerson: (profile: PublicProfile) => void;
  onSendRequest: (profile: PublicProfile) => void;
}

export function DiscoverResults({
  query,
  search,
  onSelectPerson,
  onSendRequest,
}: DiscoverResultsProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: openConversation } = useOpenDirectConversation();
  const contactIds = new Set(useContacts().data?.map(contact => contact.id));
  const requestedIds = new Set(useRequests().data?.outgoing.map(request => request.peer.id));

  function renderAction(profile: PublicProfile): ReactElement {
    const { id, displayName: name } = profile;
    if (contactIds.has(id)) {
      return (
        <RowButton
          label={t('discovery.discover.message')}
          accessibilityLabel={t('discovery.discover.messageLabel', { name })}
          tone="muted"
          onPress={() => openConversation(id)}
        />
      );
    }
    if (requestedIds.has(id)) return <PendingChip />;
    return (
      <RowButton
        label={t('discovery.send.title')}
        accessibilityLabel={t('discovery.discover.requestLabel', { name })}
        tone="accent"
        onPress={() => onSendRequest(profile)}
      />
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  if (!query.data) return <QueryFallback query={query} />;
  if (query.data.length === 0) {
    // Placeholder data is the previous search's, so it says nothing about the whole directory.
    const state = search || query.isPlaceholderData ? 'noMatches' : 'empty';
    return (
      <EmptyState
        icon={state === 'empty' ? Compass : SearchX}
        title={t(`discovery.discover.${state}.title`)}
        message={t(`discovery.discover.${state}.message`)}
      />
    );
  }
  return (
    <PeopleList
      // Each search starts at the top of its list.
      key={search}
      data={query.data}
      renderItem={({ item: profile }) => (
        <PersonRow profile={profile} onPress={() => onSelectPerson(profile)}>
          {renderAction(profile)}
        </PersonRow>
      )}
      footnote={t('discovery.discover.footnote')}
      isLoadingMore={query.isFetchingNextPage}
      onEndReached={loadNextPage}
      onRefresh={query.refetch}
    />
  );
}
