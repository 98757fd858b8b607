import {
  ACTION_TRANSITIONS,
  canForceStop,
  isActionAllowed,
  type ActionCommand,
  type Computer,
} from '@wardroom/contracts/computers';
import { AppError } from '../../../infrastructure/app-error';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { Executor } from '../../../infrastructure/database/connection';
import { getFirstRow } from '../../../infrastructure/database/rows';
import {
  findLinkedComputer,
  lockComputer,
  recordComputerAudit,
  requireControllableLink,
  requireControlRole,
  requireViewAccess,
  updateComputer,
  type ComputerRequest,
  type LinkedComputer,
} from '../computer-rows';
import { loadComputer } from '../computer-views';
import type { ComputersContext } from '../context';
import { lockLink, markLinkFailing } from '../links/link-rows';
import { catchProviderError, getResultOrNull, ProviderError } from '../providers/provider-error';
import { notifyHolderOfAction } from '../reservations/reservations';
import { computerActions, type ComputerActionRow } from '../tables';
import { finishAction } from './finish-action';
import { ACTION_LEASE_MS, markUnconfirmed, scheduleActionCheck } from './track-action';

interface ActionRequest {
  computerId: string;
  actorId: string;
  command: ActionCommand;
  isScheduled?: boolean;
}

function requireActionAllowed(
  { computer, link }: LinkedComputer,
  command: ActionCommand,
  now: Date,
): void {
  requireControllableLink(link);
  if (link.failureReason)
    throw new AppError(
      'provider_link_failing',
      `link ${link.id} is failing: ${link.failureReason}`,
    );
  const { state, lock, isActionPending } = computer;
  const forceStopUntil = computer.forceStopUntil?.toISOString() ?? null;
  const isAllowed =
    command === 'force-stop'
      ? !isActionPending && canForceStop({ forceStopUntil, lock }, now.getTime())
      : isActionAllowed(command, state);
  if (!isAllowed)
    throw new AppError('invalid_computer_state', `cannot ${command} in state ${state}`);
}

/**
 * A compare-and-set on the computer's state: of concurrent actions, one succeeds, and the others
 * throw before they write. Call `sendAction` after the commit.
 */
export async function beginAction(
  transaction: Executor,
  { computerId, actorId, command, isScheduled }: ActionRequest,
  now: Date,
): Promise<ComputerActionRow> {
  await lockComputer(transaction, computerId);
  const target = await findLinkedComputer(transaction, computerId);
  if (!target || target.computer.hiddenAt)
    throw new AppError('not_found', `computer ${computerId} does not exist`);
  requireActionAllowed(target, command, now);

  const isForced = command === 'force-stop';
  const kind = isForced ? 'stop' : command;
  const action = await transaction
    .insert(computerActions)
    .values({
      computerId,
      actorId,
      kind,
      isForced,
      isScheduled,
      outcome: 'pending',
      startedAt: now,
      // If this process dies during the provider request, the tracking begins when this lease ends.
      nextCheckAt: addMilliseconds(now, ACTION_LEASE_MS),
    })
    .returning()
    .then(getFirstRow);
  const state = ACTION_TRANSITIONS[kind].during;
  const changes = { state, errorReason: null, isActionPending: true, lastActionId: action.id };
  await updateComputer(transaction, target.computer, changes, now);
  await notifyHolderOfAction(transaction, target.computer, action);
  await recordComputerAudit(
    transaction,
    target.computer,
    { action: `computer.${isForced ? 'force_stop' : kind}_requested`, actorId },
    now,
  );
  return action;
}

async function handleRequestError(
  context: ComputersContext,
  { computer, link }: LinkedComputer,
  action: ComputerActionRow,
  error: ProviderError,
): Promise<void> {
  const { database, clock, providers } = context;
  if (!error.isRequestRejected) {
    await database.transaction(async transaction => {
      const lockedLink = await lockLink(transaction, link.id);
      if (lockedLink?.credentialsVersion === link.credentialsVersion)
        await markLinkFailing(transaction, lockedLink, error, clock.now());
    });
  }
  if (error.details.isOutcomeUnknown) {
    await markUnconfirmed(context, action);
    return scheduleActionCheck(context, link, action, action.startedAt);
  }
  // An error response often means that the cached state was out of date.
  const hasResponded = error.details.status !== undefined;
  const liveStatus = hasResponded
    ? await getResultOrNull(providers.callProvider(link, provider => provider.getStatus(computer)))
    : null;
  const failureReason = error.details.providerMessage ?? null;
  await finishAction(context, action, { outcome: 'failed', failureReason, liveStatus });
}

/** Sends a begun action to the provider. Nothing ever repeats the request. */
export async function sendAction(
  context: ComputersContext,
  action: ComputerActionRow,
): Promise<void> {
  const target = await findLinkedComputer(context.database, action.computerId);
  if (!target) return;
  const result = await catchProviderError(
    context.providers.callProvider(target.link, provider =>
      provider.requestAction(target.computer, action.isForced ? 'force_stop' : action.kind),
    ),
  );
  if (result instanceof ProviderError) return handleRequestError(context, target, action, result);
  const acceptedAction = { ...action, providerTaskId: result };
  await scheduleActionCheck(context, target.link, acceptedAction, action.startedAt);
}

export async function runComputerAction(
  context: ComputersContext,
  { computerId, userId }: ComputerRequest,
  command: ActionCommand,
): Promise<Computer> {
  const { database, clock } = context;
  const { role } = await requireViewAccess(database, { computerId, userId });
  requireControlRole(role);
  const action = await database.transaction(transaction =>
    beginAction(transaction, { computerId, actorId: userId, command }, clock.now()),
  );
  await sendAction(context, action);
  return loadComputer(context, computerId);
}
