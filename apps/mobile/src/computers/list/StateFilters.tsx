import { Pill, PillRow } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useComputerListSelector } from '../use-computer-list';
import { filterByState, searchComputers, STATE_FILTERS, type StateFilter } from './list-rows';

interface StateFiltersProps {
  teamId: string;
  searchText: string;
  selectedFilter: StateFilter;
  onSelect: (filter: StateFilter) => void;
}

export function StateFilters({
  teamId,
  searchText,
  selectedFilter,
  onSelect,
}: StateFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { data: counts } = useComputerListSelector(teamId, list => {
    const computers = searchComputers(list, searchText);
    return STATE_FILTERS.map(filter => filterByState(computers, filter).length);
  });
  return (
    <PillRow>
      {STATE_FILTERS.map((filter, index) => {
        const total = counts?.[index] ?? 0;
        const isSelected = filter === selectedFilter;
        if ((filter === 'idle' || filter === 'error') && total === 0 && !isSelected) return null;
        return (
          <Pill
            key={filter}
            label={t(`computers.list.filters.${filter}`, { total })}
            isSelected={isSelected}
            onPress={() => onSelect(filter)}
          />
        );
      })}
    </PillRow>
  );
}
