import { canControlComputers } from '@wardroom/contracts/computers';
import { Chip, Column, Icon, Row, spacing } from '@wardroom/design';
import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../shell/QueryFallback';
import { DataAge } from '../DataAge';
import { StaleComputersBanner, useIsStale } from '../link/StaleComputersBanner';
import { useComputerList } from '../queries';
import { ComputerCards } from './ComputerCards';
import { NoComputersState, NoLinkState, NoMatchesState } from './EmptyStates';
import { filterByName, filterByState, type StateFilter } from './filter-computers';
import { ListSkeleton } from './ListSkeleton';
import { StateFilters } from './StateFilters';
import { TeamSwitcher, type TeamSwitcherProps } from './TeamSwitcher';

interface TeamComputersProps extends TeamSwitcherProps {
  searchText: string;
  onClearSearch: () => void;
}

export function TeamComputers({
  searchText,
  onClearSearch,
  ...switcherProps
}: TeamComputersProps): ReactElement {
  const { t } = useTranslation();
  const { team } = switcherProps;
  const query = useComputerList(team.id);
  const [filter, setFilter] = useState<StateFilter>('all');
  const { link, computers = [] } = query.data ?? {};
  const isStale = useIsStale(query, link);
  const searchResults = filterByName(computers, searchText);
  const visibleComputers = filterByState(searchResults, filter);

  function resetFilters(): void {
    setFilter('all');
    onClearSearch();
  }

  function renderContent(): ReactElement {
    if (!query.data) return <QueryFallback query={query} skeleton={<ListSkeleton />} />;
    if (!link) return <NoLinkState team={team} />;
    if (computers.length === 0)
      return <NoComputersState teamId={team.id} isRefreshing={link.isRefreshing} />;
    if (visibleComputers.length === 0) return <NoMatchesState onReset={resetFilters} />;
    return <ComputerCards computers={visibleComputers} team={team} link={link} isStale={isStale} />;
  }

  return (
    <>
      <Column gap="md" style={styles.controls}>
        <Row gap="sm" justify="space-between" style={styles.teamRow}>
          <Row gap="sm" style={styles.team}>
            <TeamSwitcher {...switcherProps} />
            {!canControlComputers(team.role) && (
              <Chip
                label={t('computers.list.viewOnly')}
                leading={<Icon glyph={Eye} size={13} color="muted" />}
              />
            )}
          </Row>
          {link && !isStale && <DataAge link={link} />}
        </Row>
        {link && isStale && (
          <StaleComputersBanner query={query} link={link} role={team.role} teamId={team.id} />
        )}
        {computers.length > 0 && (
          <StateFilters computers={searchResults} selectedFilter={filter} onSelect={setFilter} />
        )}
      </Column>
      {renderContent()}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  teamRow: { flexWrap: 'wrap', rowGap: 0 },
  team: { flexShrink: 1, minHeight: 26 },
});
