import { SECOND_MS } from '@wardroom/contracts/common';
import type { ActionOutcome } from '@wardroom/contracts/computers';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { addMilliseconds } from '../../../infrastructure/clock';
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

/** The interval runs from `requestedAt`, so that the provider's response time does not add to it. */
export async function scheduleActionCheck(
  { database, clock }: ServerContext,
  { id, providerTaskId }: ComputerActionRow,
  requestedAt: Date,
): Promise<void> {
  const now = clock.now();
  const delayMs = Math.max(0, requestedAt.getTime() + CHECK_INTERVAL_MS - now.getTime());
  await database
    .update(computerActions)
    .set({ providerTaskId, nextCheckAt: addMilliseconds(now, delayMs) })
    .where(matchPendingAction(id));
  await enqueueActionCheck(database, id, delayMs);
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

/** Takes the lease on the action's next check. Resolves to undefined when no check is due. */
export async function claimActionCheck(
  { database, clock }: ServerContext,
  actionId: string,
): Promise<ComputerActionRow | undefined> {
  const now = clock.now();
  const [action] = await database
    .update(computerActions)
    .set({ nextCheckAt: addMilliseconds(now, JOB_LEASE_MS) })
    .where(and(matchPendingAction(actionId), lte(computerActions.nextCheckAt, now)))
    .returning();
  return action;
}

/**
 * Checks a claimed action once. The timeout is applied after a check, so that an action that
 * finished while the server was down is not reported as timed out.
 */
export async function checkAction(
  context: ComputersContext,
  action: ComputerActionRow,
): Promise<void> {
  const { database, clock, providers } = context;
  const requestedAt = clock.now();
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
  if (outcome === 'pending') return scheduleActionCheck(context, action, requestedAt);
  const failureReason = task?.status === 'failed' ? task.failureReason : null;
  await finishAction(context, action, { outcome, failureReason, liveStatus });
}
