import type { FlashListRef } from '@shopify/flash-list';
import { Column, spacing } from '@wardroom/design';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../shell/QueryFallback';
import { StaleComputersBanner, useIsStale } from '../link/StaleComputersBanner';
import { useComputerList } from '../use-computer-list';
import { useLatestComputers } from '../use-latest-computers';
import { useRequestListing } from '../use-request-listing';
import { ComputerCards } from './ComputerCards';
import { NoComputersState, NoLinkState, NoMatchesState } from './EmptyStates';
import { filterByName, filterByState, type StateFilter } from './filter-computers';
import { ListSkeleton } from './ListSkeleton';
import { StateFilters } from './StateFilters';
import { TeamBar } from './TeamBar';
import type { TeamSwitcherProps } from './TeamSwitcher';

interface TeamComputersProps extends TeamSwitcherProps {
  searchText: string;
  onClearSearch: () => void;
}

export function TeamComputers({
  searchText,
  onClearSearch,
  ...switcherProps
}: TeamComputersProps): ReactElement {
  const { team } = switcherProps;
  const query = useComputerList(team.id);
  const requestListing = useRequestListing(team.id);
  const [filter, setFilter] = useState<StateFilter>('all');
  const { link = null, computers = [], role = team.role } = query.data ?? {};
  const isStale = useIsStale(query, link);
  const searchResults = filterByName(computers, searchText);
  const visibleIds = useLatestComputers(searchResults, latestComputers =>
    filterByState(latestComputers, filter).map(({ id }) => id),
  );
  const hasComputers = computers.length > 0;

  const listRef = useRef<FlashListRef<string>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [searchText]);

  function resetFilters(): void {
    setFilter('all');
    onClearSearch();
  }

  function renderContent(): ReactElement {
    if (!query.data) return <QueryFallback query={query} skeleton={<ListSkeleton />} />;
    if (!link) return <NoLinkState team={team} />;
    return (
      <ComputerCards
        ref={listRef}
        computerIds={visibleIds}
        role={role}
        link={link}
        teamName={team.name}
        isStale={isStale}
        onRefresh={requestListing}
        header={
          <Column gap="md" style={styles.header}>
            {isStale && (
              <StaleComputersBanner query={query} link={link} role={role} teamId={team.id} />
            )}
            {hasComputers && (
              <StateFilters
                computers={searchResults}
                selectedFilter={filter}
                onSelect={setFilter}
              />
            )}
          </Column>
        }
        emptyState={
          hasComputers ? (
            <NoMatchesState onReset={resetFilters} />
          ) : (
            <NoComputersState
              isRefreshing={link.isRefreshing && !isStale}
              onRefresh={() => void requestListing()}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <TeamBar {...switcherProps} role={role} link={link} isStale={isStale} />
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
