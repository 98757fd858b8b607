import type { Computer } from '@wardroom/contracts/computers';
import { Pill, PillRow } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { filterByState, STATE_FILTERS, type StateFilter } from './list-rows';

interface StateFiltersProps {
  computers: Computer[];
  selectedFilter: StateFilter;
  onSelect: (filter: StateFilter) => void;
}

export function StateFilters({
  computers,
  selectedFilter,
  onSelect,
}: StateFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PillRow>
      {STATE_FILTERS.map(filter => {
        const total = filterByState(computers, filter).length;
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
