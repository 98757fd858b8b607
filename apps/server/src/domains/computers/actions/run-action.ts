import {
  ACTION_TRANSITIONS,
  isActionAllowed,
  type ActionKind,
  type Computer,
} from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { ServerContext } from '../../context';
import type { Executor } from '../../../infrastructure/database/connection';
import { getFirstRow } from '../../../infrastructure/database/rows';
import {
  lockComputer,
  requireControlAccess,
  updateComputer,
  type ComputerRequest,
} from '../computer-rows';
import { loadComputer } from '../computer-views';
import type { ComputersContext } from '../context';
import { notifyComputersChanged } from '../events';
import { JOB_LEASE_MS } from '../jobs';
import { toFailingLinkStatus } from '../links/link-status';
import { catchProviderError, getResultOrNull, ProviderError } from '../providers/provider-error';
import {
  computerActions,
  providerLinks,
  type ComputerActionRow,
  type ProviderLinkRow,
} from '../tables';
import { finishAction, scheduleActionCheck } from './track-action';

/** A compare-and-set on the computer's state: of concurrent actions, one succeeds. */
function beginAction(
  { database, clock }: ServerContext,
  { computerId, userId }: ComputerRequest,
  kind: ActionKind,
): Promise<ComputerActionRow> {
  return database.transaction(async transaction => {
    const computer = await lockComputer(transaction, computerId);
    if (!computer) throw new AppError('not_found', `computer ${computerId} does not exist`);
    if (!isActionAllowed(kind, computer.state))
      throw new AppError('invalid_computer_state', `cannot ${kind} in state ${computer.state}`);

    const now = clock.now();
    const action = await transaction
      .insert(computerActions)
      .values({
        computerId,
        actorId: userId,
        kind,
        outcome: 'pending',
        startedAt: now,
        // If this process dies during the provider request, the sweep starts the tracking.
        nextCheckAt: addMilliseconds(now, JOB_LEASE_MS),
      })
      .returning()
      .then(getFirstRow);
    const changes = { state: ACTION_TRANSITIONS[kind].during, lastActionId: action.id };
    await updateComputer(transaction, computer, changes, now);
    await recordAuditEvent(transaction, {
      action: `computer.${kind}_requested`,
      actorId: userId,
      subjectId: computerId,
      teamId: computer.teamId,
      createdAt: now,
    });
    return action;
  });
}

async function markLinkFailing(
  executor: Executor,
  link: ProviderLinkRow,
  error: ProviderError,
): Promise<void> {
  await executor
    .update(providerLinks)
    .set(toFailingLinkStatus(error))
    .where(eq(providerLinks.id, link.id));
  await notifyComputersChanged(executor, link.teamId);
}

/** Sends the action to the provider once. No job ever repeats the request. */
export async function runComputerAction(
  context: ComputersContext,
  request: ComputerRequest,
  kind: ActionKind,
): Promise<Computer> {
  const { database, providers } = context;
  const { computer, link } = await requireControlAccess(database, request);
  if (link.failureReason)
    throw new AppError('provider_link_failing', `link is failing: ${link.failureReason}`);
  const provider = providers.getProvider(link);
  const action = await beginAction(context, request, kind);

  async function handleRequestError(error: ProviderError): Promise<void> {
    if (!error.isRefusal) await markLinkFailing(database, link, error);
    if (error.details.isOutcomeUnknown)
      return scheduleActionCheck(context, action, action.startedAt);
    // An error response often means that the cached state was out of date.
    const hasResponded = error.details.status !== undefined;
    const liveStatus = hasResponded ? await getResultOrNull(provider.getStatus(computer)) : null;
    const failureReason = error.details.providerMessage ?? null;
    await finishAction(context, action, { outcome: 'failed', failureReason, liveStatus });
  }

  const result = await catchProviderError(provider.requestAction(computer, kind));
  if (result instanceof ProviderError) await handleRequestError(result);
  else await scheduleActionCheck(context, { ...action, providerTaskId: result }, action.startedAt);
  return loadComputer(database, computer.id);
}
