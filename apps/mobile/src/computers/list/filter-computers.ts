import { normalizeSearchText } from '@wardroom/contracts/common';
import type { Computer } from '@wardroom/contracts/computers';

export const STATE_FILTERS = ['all', 'running', 'stopped', 'error'] as const;
export type StateFilter = (typeof STATE_FILTERS)[number];

export function filterByState(computers: Computer[], filter: StateFilter): Computer[] {
  return filter === 'all' ? computers : computers.filter(computer => computer.state === filter);
}

export function filterByName(computers: Computer[], searchText: string): Computer[] {
  const term = normalizeSearchText(searchText);
  return term
    ? computers.filter(computer => normalizeSearchText(computer.name).includes(term))
    : computers;
}
