import { normalizeSearchText } from '@wardroom/contracts/common';
import type { Alert, Computer, ComputerList } from '@wardroom/contracts/computers';
import { getAlertComputerId } from '../alerts/alert-text';

const FILTER_PREDICATES = {
  all: () => true,
  running: ({ state }) => state === 'running',
  idle: ({ idleSince }) => idleSince !== null,
  stopped: ({ state }) => state === 'stopped',
  error: ({ state }) => state === 'error',
} satisfies Record<string, (computer: Computer) => boolean>;

export type StateFilter = keyof typeof FILTER_PREDICATES;
export const STATE_FILTERS = Object.keys(FILTER_PREDICATES) as StateFilter[];

/** `sparklineBatchIds` are the comma-separated ids of the computers that share one request. */
export type ComputerListRow = Alert | { id: string; sparklineBatchIds: string };

/** It holds no computer's values, so that an update of one renders only that computer's card. */
interface ListLayout extends Pick<ComputerList, 'links' | 'role'> {
  hasComputers: boolean;
  rows: ComputerListRow[];
}

const SPARKLINE_BATCH_SIZE = 20;

export function filterByState(computers: Computer[], filter: StateFilter): Computer[] {
  return computers.filter(FILTER_PREDICATES[filter]);
}

/** Matches the name of a computer or of its link. */
export function searchComputers(
  { computers, links }: ComputerList,
  searchText: string,
): Computer[] {
  const term = normalizeSearchText(searchText);
  if (!term) return computers;
  const matchesName = ({ name }: { name: string }): boolean =>
    normalizeSearchText(name).includes(term);
  const linkIds = links.filter(matchesName).map(({ id }) => id);
  return computers.filter(computer => linkIds.includes(computer.linkId) || matchesName(computer));
}

/** The ids of the computers that are in the error state, or unresolved in one of `alerts`. */
export function getProblemIds(computers: Computer[], alerts: Alert[]): Set<string> {
  const problems = [
    ...computers.filter(({ state }) => state === 'error'),
    ...alerts.flatMap(alert => alert.computers).filter(({ isResolved }) => !isResolved),
  ];
  return new Set(problems.map(({ id }) => id));
}

/**
 * Alerts, then computers with a problem, then the rest in their given order. An alert about one
 * computer replaces that computer's row. A search or filter keeps only the alerts of its results.
 */
export function buildListRows(
  computers: Computer[],
  alerts: Alert[],
  isFiltered: boolean,
): (Alert | Computer)[] {
  const computerIds = new Set(computers.map(({ id }) => id));
  const replacedIds = new Set(alerts.map(getAlertComputerId));
  const problemIds = getProblemIds(computers, alerts);
  const remainingComputers = computers.filter(({ id }) => !replacedIds.has(id));
  return [
    ...alerts.filter(alert => !isFiltered || alert.computers.some(({ id }) => computerIds.has(id))),
    ...remainingComputers.filter(({ id }) => problemIds.has(id)),
    ...remainingComputers.filter(({ id }) => !problemIds.has(id)),
  ];
}

function groupSparklineIds(computers: Computer[]): Map<string, string> {
  const batchIdsById = new Map<string, string>();
  for (let offset = 0; offset < computers.length; offset += SPARKLINE_BATCH_SIZE) {
    const ids = computers.slice(offset, offset + SPARKLINE_BATCH_SIZE).map(({ id }) => id);
    const batchIds = ids.join(',');
    for (const id of ids) batchIdsById.set(id, batchIds);
  }
  return batchIdsById;
}

export function selectListLayout(
  list: ComputerList,
  alerts: Alert[],
  { searchText, filter }: { searchText: string; filter: StateFilter },
): ListLayout {
  const { computers, links, role } = list;
  const results = filterByState(searchComputers(list, searchText), filter);
  const batchIdsById = groupSparklineIds(computers);
  const rows = buildListRows(results, alerts, results.length < computers.length).map(row =>
    'raisedAt' in row ? row : { id: row.id, sparklineBatchIds: batchIdsById.get(row.id) ?? row.id },
  );
  return { links, role, hasComputers: computers.length > 0, rows };
}
