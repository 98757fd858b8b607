import type { FlashListRef } from '@shopify/flash-list';
import { Column, spacing } from '@wardroom/design';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { requestPermissionOnce } from '../../notifications/permission';
import { useServices } from '../../services/context';
import { QueryFallback } from '../../shell/QueryFallback';
import { useOpenAlerts } from '../alerts/use-alerts';
import { ConnectionBanners, useIsDisconnected } from '../ConnectionBanners';
import { useComputerListSelector } from '../use-computer-list';
import { useComputerPolling } from '../use-polling';
import { ComputerCards } from './ComputerCards';
import { NoComputersState, NoLinkState, NoMatchesState } from './EmptyStates';
import { selectListLayout, type ComputerListRow, type StateFilter } from './list-rows';
import { ListSkeleton } from './ListSkeleton';
import { StateFilters } from './StateFilters';
import { TeamBar, type TeamSwitcherProps } from './TeamBar';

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
  const alerts = useOpenAlerts().filter(({ teamId }) => teamId === team.id);
  const [filter, setFilter] = useState<StateFilter>('all');
  const query = useComputerListSelector(
    team.id,
    list => selectListLayout(list, alerts, { searchText, filter }),
    0,
  );
  const list = query.data;
  const isDisconnected = useIsDisconnected(query);
  useComputerPolling();

  // Alerts are on by default, and cannot notify without the permission.
  const services = useServices();
  const hasComputers = list?.hasComputers ?? false;
  useEffect(() => {
    if (hasComputers) requestPermissionOnce(services).catch(services.capabilities.reportError);
  }, [hasComputers, services]);

  const listRef = useRef<FlashListRef<ComputerListRow>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [searchText]);

  function resetFilters(): void {
    setFilter('all');
    onClearSearch();
  }

  function renderContent(): ReactElement {
    if (!list) return <QueryFallback query={query} skeleton={<ListSkeleton />} />;
    if (list.links.length === 0) return <NoLinkState team={team} />;
    return (
      <ComputerCards
        ref={listRef}
        teamId={team.id}
        rows={list.rows}
        isDisconnected={isDisconnected}
        header={
          <Column gap="md" style={styles.header}>
            <ConnectionBanners query={query} links={list.links} role={list.role} teamId={team.id} />
            {hasComputers && (
              <StateFilters
                teamId={team.id}
                searchText={searchText}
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
            <NoComputersState query={query} />
          )
        }
      />
    );
  }

  return (
    <>
      <TeamBar {...switcherProps} links={list?.links ?? []} isDisconnected={isDisconnected} />
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
