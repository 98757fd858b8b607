import type { PublicProfile } from '@wardroom/contracts/common';
import type { Computer, ComputerAction } from '@wardroom/contracts/computers';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import { users } from '../account/tables';
import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';
import { computerActions, computers } from './tables';

// These queries return the driver's rows, because Drizzle's mapping of each column would block the
// event loop for about 25 ms for every list of 1,000 computers.

type ActionFields = Omit<ComputerAction, 'id' | 'actor'> &
  Omit<PublicProfile, 'id'> & { actionId: string; actorId: string };
type ComputerFields = Omit<Computer, 'lastAction'>;
type ComputerViewRow = ComputerFields & (ActionFields | { actionId: null });

function buildColumnList<Fields>(columns: Record<keyof Fields, Column | SQL>): SQL {
  const aliasedColumns = Object.entries(columns).map(
    ([alias, column]) => sql`${column} AS ${sql.identifier(alias)}`,
  );
  return sql.join(aliasedColumns, sql`, `);
}

function formatIsoTime(column: Column): SQL {
  return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The row keeps its metrics during an action, in case the action fails. */
function selectWhileRunning(column: Column): SQL {
  return sql`CASE WHEN ${computers.state} = 'running' THEN ${column} END`;
}

const actionColumns = buildColumnList<ActionFields>({
  actionId: computerActions.id,
  kind: computerActions.kind,
  actorId: users.id,
  displayName: users.displayName,
  avatarId: users.avatarId,
  startedAt: formatIsoTime(computerActions.startedAt),
  finishedAt: formatIsoTime(computerActions.finishedAt),
  outcome: computerActions.outcome,
  failureReason: computerActions.failureReason,
});

const computerColumns = buildColumnList<ComputerFields>({
  id: computers.id,
  teamId: computers.teamId,
  name: sql`coalesce(${computers.name}, '#' || ${computers.providerComputerId})`,
  state: computers.state,
  errorReason: computers.errorReason,
  vcpus: computers.vcpus,
  memoryGb: computers.memoryGb,
  cpuPct: selectWhileRunning(computers.cpuPct),
  memPct: selectWhileRunning(computers.memPct),
  uptimeSeconds: selectWhileRunning(computers.uptimeSeconds),
  revision: computers.revision,
  updatedAt: formatIsoTime(computers.updatedAt),
});

function selectActions(condition: SQL): SQL {
  return sql`
    SELECT ${actionColumns} FROM ${computerActions}
    JOIN ${users} ON ${users.id} = ${computerActions.actorId}
    WHERE ${condition}`;
}

function toComputerAction(row: ActionFields): ComputerAction {
  const { actionId, kind, startedAt, finishedAt, outcome, failureReason } = row;
  const actor = { id: row.actorId, displayName: row.displayName, avatarId: row.avatarId };
  return { id: actionId, kind, actor, startedAt, finishedAt, outcome, failureReason };
}

function toComputer(row: ComputerViewRow): Computer {
  return {
    id: row.id,
    teamId: row.teamId,
    name: row.name,
    state: row.state,
    errorReason: row.errorReason,
    vcpus: row.vcpus,
    memoryGb: row.memoryGb,
    cpuPct: row.cpuPct,
    memPct: row.memPct,
    uptimeSeconds: row.uptimeSeconds,
    lastAction: row.actionId === null ? null : toComputerAction(row),
    revision: row.revision,
    updatedAt: row.updatedAt,
  };
}

/** Newest first. */
export async function loadRecentActions(
  executor: Executor,
  computerId: string,
  maxCount: number,
): Promise<ComputerAction[]> {
  const { rows } = await executor.execute<ActionFields>(sql`
    ${selectActions(eq(computerActions.computerId, computerId))}
    ORDER BY ${computerActions.startedAt} DESC LIMIT ${maxCount}`);
  return rows.map(toComputerAction);
}

export async function loadComputers(executor: Executor, condition: SQL): Promise<Computer[]> {
  // Without the limit, PostgreSQL may read every team's actions into a hash table for the join.
  const lastAction = sql`${selectActions(eq(computerActions.id, computers.lastActionId))} LIMIT 1`;
  const { rows } = await executor.execute<ComputerViewRow>(sql`
    SELECT ${computerColumns}, last_action.* FROM ${computers}
    LEFT JOIN LATERAL (${lastAction}) AS last_action ON true
    WHERE ${condition}`);
  return rows.map(toComputer);
}

export async function loadComputer(executor: Executor, computerId: string): Promise<Computer> {
  const [computer] = await loadComputers(executor, eq(computers.id, computerId));
  if (!computer) throw new AppError('not_found', `computer ${computerId} does not exist`);
  return computer;
}
