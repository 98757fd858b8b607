import { ACTION_TIMEOUT_MS } from '@wardroom/contracts/computers';
import { and, eq, gt } from 'drizzle-orm';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { Executor } from '../../../infrastructure/database/connection';
import { matchAnyId } from '../../../infrastructure/database/rows';
import type { ServerContext } from '../../context';
import { findLinkedComputer } from '../computer-rows';
import type { ComputersContext } from '../context';
import { publishRevision, runWithComputerLock } from '../locked-computer';
import { getActionCheckIntervalMs } from '../polling-intervals';
import { PROVIDER_ADAPTERS } from '../providers/adapters';
import { PROVIDER_TIMEOUT_MS } from '../providers/http-client';
import { getResultOrNull } from '../providers/provider-error';
import {
  computerActions,
  computers,
  type ComputerActionRow,
  type ProviderLinkRow,
} from '../tables';
import { finishAction, matchPendingAction } from './finish-action';
import { getActionOutcome } from './outcome';

/** Exceeds the timeouts of the two consecutive provider requests of an action or of a check. */
export const ACTION_LEASE_MS = 3 * PROVIDER_TIMEOUT_MS;

/** The interval runs from `requestedAt`, so that the provider's response time does not add to it. */
export async function scheduleActionCheck(
  { database }: ServerContext,
  link: ProviderLinkRow,
  { id, providerTaskId, startedAt }: ComputerActionRow,
  requestedAt: Date,
): Promise<void> {
  const pendingCount = await database.$count(
    computers,
    and(eq(computers.linkId, link.id), computers.isActionPending),
  );
  const nextCheckMs = Math.min(
    requestedAt.getTime() + getActionCheckIntervalMs(link, pendingCount),
    startedAt.getTime() + ACTION_TIMEOUT_MS,
  );
  await database
    .update(computerActions)
    .set({ providerTaskId, nextCheckAt: new Date(nextCheckMs) })
    .where(matchPendingAction(id));
}

/** For computers that a listing shows in their final state, and whose next check is later than a lease. */
export async function expediteActionChecks(
  executor: Executor,
  computerIds: string[],
  now: Date,
): Promise<void> {
  if (computerIds.length === 0) return;
  const isNotClaimed = gt(computerActions.nextCheckAt, addMilliseconds(now, ACTION_LEASE_MS));
  await executor
    .update(computerActions)
    .set({ nextCheckAt: now })
    .where(and(matchAnyId(computerActions.computerId, computerIds), isNotClaimed));
}

export function markUnconfirmed(context: ServerContext, action: ComputerActionRow): Promise<void> {
  return runWithComputerLock(context, action.computerId, async locked => {
    await locked.transaction
      .update(computerActions)
      .set({ isUnconfirmed: true })
      .where(matchPendingAction(action.id));
    await publishRevision(locked);
  });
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
  const target = await findLinkedComputer(database, action.computerId);
  if (!target) return;

  const { computer, link } = target;
  const { kind, providerTaskId, startedAt } = action;
  // The instance that sent the request died before it stored the response.
  if (!providerTaskId && !action.isUnconfirmed) await markUnconfirmed(context, action);
  // The task comes first, so that the status is at least as new as the task's result.
  const task = providerTaskId
    ? await getResultOrNull(
        providers.callProvider(link, provider => provider.getTaskStatus(providerTaskId)),
      )
    : null;
  const liveStatus = await getResultOrNull(
    providers.callProvider(link, provider => provider.getStatus(computer)),
  );

  const elapsedMs = clock.now().getTime() - startedAt.getTime();
  const outcome = getActionOutcome({ kind, elapsedMs, task, liveStatus });
  if (outcome === 'pending') return scheduleActionCheck(context, link, action, requestedAt);
  await finishAction(context, action, {
    outcome,
    failureReason: task?.status === 'failed' ? task.failureReason : null,
    isRequestedOnly:
      kind === 'restart' &&
      outcome === 'succeeded' &&
      !PROVIDER_ADAPTERS[link.kind].canProveRestart,
    liveStatus,
  });
}
