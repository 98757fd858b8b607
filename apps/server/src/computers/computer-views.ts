import type { PublicProfile } from '@wardroom/contracts/common';
import type { Computer, ComputerAction } from '@wardroom/contracts/computers';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import { publicProfileColumns, users } from '../account/tables';
import { AppError } from '../app-error';
import type { Executor } from '../database/connection';
import { computerActions, computers } from './tables';

// PostgreSQL builds these objects, because Drizzle's mapping of each column would block the event
// loop for about 25 ms for every list of 1,000 computers.

function buildJsonObject<Shape>(fields: Record<keyof Shape, Column | SQL>): SQL<Shape> {
  const pairs = Object.entries(fields).map(([key, value]) => sql`${key}::text, ${value}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

function formatIsoTime(column: Column): SQL {
  return sql`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** The row keeps its metrics during an action, in case the action fails. */
function selectWhileRunning(column: Column): SQL {
  return sql`CASE WHEN ${computers.state} = 'running' THEN ${column} END`;
}

/** Needs `users` joined on the actor. */
export const actionJson = buildJsonObject<ComputerAction>({
  id: computerActions.id,
  kind: computerActions.kind,
  actor: buildJsonObject<PublicProfile>(publicProfileColumns),
  startedAt: formatIsoTime(computerActions.startedAt),
  finishedAt: formatIsoTime(computerActions.finishedAt),
  outcome: computerActions.outcome,
  failureReason: computerActions.failureReason,
});

/** A subquery, because for a join PostgreSQL may read every team's actions into a hash table. */
const lastActionJson = sql`(
  SELECT ${actionJson} FROM ${computerActions}
  JOIN ${users} ON ${users.id} = ${computerActions.actorId}
  WHERE ${computerActions.id} = ${computers.lastActionId}
)`;

const computerJson = buildJsonObject<Computer>({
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
  lastAction: lastActionJson,
  revision: computers.revision,
  updatedAt: formatIsoTime(computers.updatedAt),
});

export async function loadComputers(executor: Executor, condition: SQL): Promise<Computer[]> {
  const rows = await executor.select({ computer: computerJson }).from(computers).where(condition);
  return rows.map(row => row.computer);
}

export async function loadComputer(executor: Executor, computerId: string): Promise<Computer> {
  const [computer] = await loadComputers(executor, eq(computers.id, computerId));
  if (!computer) throw new AppError('not_found', `computer ${computerId} does not exist`);
  return computer;
}
