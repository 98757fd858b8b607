import type { PublicProfile } from '@wardroom/contracts/common';
import type { Computer, ComputerAction } from '@wardroom/contracts/computers';
import { eq, type SQL } from 'drizzle-orm';
import { publicProfileColumns, users } from '../account/tables';
import { AppError } from '../app-error';
import type { Executor } from '../database/connection';
import { computerActions, computers, type ComputerActionRow } from './tables';

// A list has up to thousands of rows, so it selects only the columns that the response holds.
const computerColumns = {
  id: computers.id,
  teamId: computers.teamId,
  providerComputerId: computers.providerComputerId,
  name: computers.name,
  state: computers.state,
  errorReason: computers.errorReason,
  vcpus: computers.vcpus,
  memoryGb: computers.memoryGb,
  cpuPct: computers.cpuPct,
  memPct: computers.memPct,
  uptimeSeconds: computers.uptimeSeconds,
  revision: computers.revision,
  updatedAt: computers.updatedAt,
};

export const actionColumns = {
  id: computerActions.id,
  kind: computerActions.kind,
  outcome: computerActions.outcome,
  failureReason: computerActions.failureReason,
  startedAt: computerActions.startedAt,
  finishedAt: computerActions.finishedAt,
};

export function toComputerAction(
  action: Pick<ComputerActionRow, keyof typeof actionColumns>,
  actor: PublicProfile,
): ComputerAction {
  return {
    ...action,
    actor,
    startedAt: action.startedAt.toISOString(),
    finishedAt: action.finishedAt?.toISOString() ?? null,
  };
}

export async function loadComputers(executor: Executor, condition: SQL): Promise<Computer[]> {
  const rows = await executor
    .select({ computer: computerColumns, action: actionColumns, actor: publicProfileColumns })
    .from(computers)
    .leftJoin(computerActions, eq(computerActions.id, computers.lastActionId))
    .leftJoin(users, eq(users.id, computerActions.actorId))
    .where(condition);

  return rows.map(({ computer, action, actor }) => {
    // The row keeps its metrics during an action, in case the action fails.
    const isRunning = computer.state === 'running';
    return {
      id: computer.id,
      teamId: computer.teamId,
      name: computer.name ?? `#${computer.providerComputerId}`,
      state: computer.state,
      errorReason: computer.errorReason,
      vcpus: computer.vcpus,
      memoryGb: computer.memoryGb,
      cpuPct: isRunning ? computer.cpuPct : null,
      memPct: isRunning ? computer.memPct : null,
      uptimeSeconds: isRunning ? computer.uptimeSeconds : null,
      lastAction: action && actor && toComputerAction(action, actor),
      revision: computer.revision,
      updatedAt: computer.updatedAt.toISOString(),
    };
  });
}

export async function loadComputer(executor: Executor, computerId: string): Promise<Computer> {
  const [computer] = await loadComputers(executor, eq(computers.id, computerId));
  if (!computer) throw new AppError('not_found', `computer ${computerId} does not exist`);
  return computer;
}
