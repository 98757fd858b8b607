import type { FlashListRef } from '@shopify/flash-list';
import type { Computer } from '@wardroom/contracts/computers';
import { Column, spacing } from '@wardroom/design';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../shell/QueryFallback';
import { StaleComputersBanner, useIsStale } from '../link/StaleComputersBanner';
import { useComputerList } from '../use-computer-list';
import { useComputerPolling } from '../use-polling';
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
  useComputerPolling();
  const [filter, setFilter] = useState<StateFilter>('all');
  const { link = null, computers = [], role = team.role } = query.data ?? {};
  const isStale = useIsStale(query, link);
  const searchResults = filterByName(computers, searchText);
  const hasComputers = computers.length > 0;

  const listRef = useRef<FlashListRef<Computer>>(null);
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
        teamId={team.id}
        computers={filterByState(searchResults, filter)}
        isStale={isStale}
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
              isRefreshing={query.isFetching}
              onRefresh={() => void query.refetch()}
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
