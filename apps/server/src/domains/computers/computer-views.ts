import type { PublicProfile } from '@wardroom/contracts/common';
import type { Computer, ComputerAction, StopWarning } from '@wardroom/contracts/computers';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import { publicProfileColumns, users } from '../account/tables';
import type { ServerContext } from '../context';
import { startRequests } from './reservations/tables';
import { loadReservations, loadStartRequests } from './reservations/views';
import { loadSchedules } from './schedules/views';
import { computerActions, computers, type ComputerActionRow, type ComputerRow } from './tables';

export const computerName = sql<string>`coalesce(${computers.name}, '#' || ${computers.providerComputerId})`;

export function getComputerName({ name, providerComputerId }: ComputerRow): string {
  return name ?? `#${providerComputerId}`;
}

const naturalCollator = new Intl.Collator('en', { numeric: true });

/** Natural order: `render-2` precedes `render-10`. */
export function compareByName(
  first: { id: string; name: string },
  second: { id: string; name: string },
): number {
  return naturalCollator.compare(first.name, second.name) || first.id.localeCompare(second.id);
}

export function toComputerAction(action: ComputerActionRow, actor: PublicProfile): ComputerAction {
  return {
    id: action.id,
    kind: action.kind,
    actor,
    startedAt: action.startedAt.toISOString(),
    finishedAt: action.finishedAt?.toISOString() ?? null,
    outcome: action.outcome,
    failureReason: action.failureReason,
    isForced: action.isForced,
    isScheduled: action.isScheduled,
    isUnconfirmed: action.isUnconfirmed,
    isRequestedOnly: action.isRequestedOnly,
  };
}

/** Omits hidden computers. */
export async function loadComputers(context: ServerContext, condition: SQL): Promise<Computer[]> {
  const rows = await context.database
    .select({
      id: computers.id,
      teamId: computers.teamId,
      linkId: computers.linkId,
      name: computerName,
      state: computers.state,
      errorReason: computers.errorReason,
      stateChangedAt: computers.stateChangedAt,
      lock: computers.lock,
      vcpus: computers.vcpus,
      memoryGb: computers.memoryGb,
      cpuPct: computers.cpuPct,
      memPct: computers.memPct,
      uptimeSeconds: computers.uptimeSeconds,
      idleSince: computers.idleSince,
      forceStopUntil: computers.forceStopUntil,
      isSilenced: computers.isSilenced,
      revision: computers.revision,
      updatedAt: computers.updatedAt,
      stopWarnings: sql<StopWarning[]>`${computers.details} -> 'stopWarnings'`,
      action: computerActions,
      actor: publicProfileColumns,
    })
    .from(computers)
    .leftJoin(computerActions, eq(computerActions.id, computers.lastActionId))
    .leftJoin(users, eq(users.id, computerActions.actorId))
    .where(and(condition, isNull(computers.hiddenAt)));
  // Read after the computers, so that no revision is newer than these values.
  const [reservations, schedules, requestEntries] = await Promise.all([
    loadReservations(context, condition),
    loadSchedules(context, condition),
    loadStartRequests(context, condition, eq(startRequests.state, 'pending')),
  ]);
  const pendingRequests = new Map(requestEntries);
  // Spreading `row` would double the time that a long list takes to build and to encode.
  return rows.map(row => ({
    id: row.id,
    teamId: row.teamId,
    linkId: row.linkId,
    name: row.name,
    state: row.state,
    errorReason: row.errorReason,
    lock: row.lock,
    vcpus: row.vcpus,
    memoryGb: row.memoryGb,
    cpuPct: row.cpuPct,
    memPct: row.memPct,
    uptimeSeconds: row.uptimeSeconds,
    isSilenced: row.isSilenced,
    revision: row.revision,
    stateChangedAt: row.stateChangedAt?.toISOString() ?? null,
    idleSince: row.idleSince?.toISOString() ?? null,
    forceStopUntil: row.forceStopUntil?.toISOString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
    stopWarnings: row.stopWarnings,
    lastAction: row.action && row.actor && toComputerAction(row.action, row.actor),
    reservation: reservations.get(row.id) ?? null,
    startRequest: pendingRequests.get(row.id) ?? null,
    schedule: schedules.get(row.id) ?? null,
  }));
}

export async function loadComputer(context: ServerContext, computerId: string): Promise<Computer> {
  const [computer] = await loadComputers(context, eq(computers.id, computerId));
  if (!computer) throw new AppError('not_found', `computer ${computerId} does not exist`);
  return computer;
}
