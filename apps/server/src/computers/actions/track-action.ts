import { SECOND_MS } from '@wardroom/contracts/common';
import type { ActionOutcome } from '@wardroom/contracts/computers';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { addMilliseconds } from '../../clock';
import type { ServerContext } from '../../context';
import { lockComputer, updateComputer } from '../computer-rows';
import type { ComputersContext } from '../context';
import { enqueueActionCheck, JOB_LEASE_MS } from '../jobs';
import type { ComputerStatus } from '../providers/provider';
import { getResultOrNull } from '../providers/provider-error';
import { toLiveStatusColumns } from '../status-columns';
import { computerActions, computers, providerLinks, type ComputerActionRow } from '../tables';
import { getActionOutcome } from './outcome';

const CHECK_INTERVAL_MS = SECOND_MS;

interface ActionResult {
  outcome: Exclude<ActionOutcome, 'pending'>;
  failureReason: string | null;
  liveStatus: ComputerStatus | null;
}

function matchPendingAction(actionId: string): SQL | undefined {
  return and(eq(computerActions.id, actionId), eq(computerActions.outcome, 'pending'));
}

export async function scheduleActionCheck(
  { database, clock }: ServerContext,
  actionId: string,
  providerTaskId: string | null,
): Promise<void> {
  await database
    .update(computerActions)
    .set({ providerTaskId, nextCheckAt: addMilliseconds(clock.now(), CHECK_INTERVAL_MS) })
    .where(matchPendingAction(actionId));
  await enqueueActionCheck(database, actionId, CHECK_INTERVAL_MS);
}

export function finishAction(
  { database, clock }: ServerContext,
  action: ComputerActionRow,
  { outcome, failureReason, liveStatus }: ActionResult,
): Promise<void> {
  const now = clock.now();
  return database.transaction(async transaction => {
    const computer = await lockComputer(transaction, action.computerId);
    const [finishedAction] = await transaction
      .update(computerActions)
      .set({ outcome, failureReason, finishedAt: now, nextCheckAt: null })
      .where(matchPendingAction(action.id))
      .returning();
    if (!computer || !finishedAction) return;

    const changes = toLiveStatusColumns(computer, liveStatus, now);
    if (outcome === 'timed_out') {
      changes.state = 'error';
      changes.errorReason = `${action.kind}_timed_out`;
    }
    await updateComputer(transaction, computer, changes, now);
  });
}

/**
 * Checks a pending action once, if a check is due. The timeout is applied after a check, so that an
 * action that finished while the server was down is not reported as timed out.
 */
export async function checkAction(context: ComputersContext, actionId: string): Promise<void> {
  const { database, clock, providers } = context;
  const [action] = await database
    .update(computerActions)
    .set({ nextCheckAt: addMilliseconds(clock.now(), JOB_LEASE_MS) })
    .where(and(matchPendingAction(actionId), lte(computerActions.nextCheckAt, clock.now())))
    .returning();
  if (!action) return;
  const [target] = await database
    .select({ computer: computers, link: providerLinks })
    .from(computers)
    .innerJoin(providerLinks, eq(providerLinks.teamId, computers.teamId))
    .where(eq(computers.id, action.computerId));
  if (!target) return;

  const { kind, providerTaskId, startedAt } = action;
  const provider = providers.getProvider(target.link);
  // The task comes first, so that the status is at least as new as the task's result.
  const task = providerTaskId
    ? await getResultOrNull(provider.getTaskStatus(providerTaskId))
    : null;
  const liveStatus = await getResultOrNull(provider.getStatus(target.computer));

  const elapsedMs = clock.now().getTime() - startedAt.getTime();
  const outcome = getActionOutcome({ kind, elapsedMs, task, liveStatus });
  if (outcome === 'pending') return scheduleActionCheck(context, actionId, providerTaskId);
  const failureReason = task?.status === 'failed' ? task.failureReason : null;
  await finishAction(context, action, { outcome, failureReason, liveStatus });
}
