import {
  ACTION_TRANSITIONS,
  canForceStop,
  isActionAllowed,
  type ActionCommand,
  type Computer,
} from '@wardroom/contracts/computers';
import { AppError } from '../../../infrastructure/app-error';
import { addMilliseconds } from '../../../infrastructure/clock';
import { getFirstRow } from '../../../infrastructure/database/rows';
import {
  findLinkedComputer,
  requireControllableLink,
  requireControlRole,
  requireViewAccess,
  type ComputerRequest,
  type LinkedComputer,
} from '../computer-rows';
import { loadComputer } from '../computer-views';
import type { ComputersContext } from '../context';
import { lockLink, markLinkFailing } from '../link-rows';
import {
  publishRevision,
  recordComputerAudit,
  runWithComputerLock,
  type LockedComputer,
} from '../locked-computer';
import { catchProviderError, getResultOrNull, ProviderError } from '../providers/provider-error';
import { notifyHolderOfAction } from '../reservations/reservations';
import { computerActions, type ComputerActionRow } from '../tables';
import { finishAction } from './finish-action';
import { ACTION_LEASE_MS, markUnconfirmed, scheduleActionCheck } from './track-action';

interface ActionRequest {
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

/** The caller has checked the computer's state under its lock. Call `sendAction` after the commit. */
export async function beginAction(
  locked: LockedComputer,
  { actorId, command, isScheduled }: ActionRequest,
): Promise<ComputerActionRow> {
  const { transaction, computer, now } = locked;
  const isForced = command === 'force-stop';
  const kind = isForced ? 'stop' : command;
  const action = await transaction
    .insert(computerActions)
    .values({
      computerId: computer.id,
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
  await publishRevision(locked, changes);
  await notifyHolderOfAction(locked, action);
  const auditAction = `computer.${isForced ? 'force_stop' : kind}_requested` as const;
  await recordComputerAudit(locked, auditAction, actorId);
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

/** A compare-and-set on the computer's state: of concurrent actions, all but one throw. */
export async function runComputerAction(
  context: ComputersContext,
  request: ComputerRequest,
  command: ActionCommand,
): Promise<Computer> {
  const action = await runWithComputerLock(context, request.computerId, async locked => {
    const access = await requireViewAccess(locked.transaction, request);
    requireControlRole(access.role);
    requireActionAllowed(access, command, locked.now);
    return beginAction(locked, { actorId: request.userId, command });
  });
  if (action) await sendAction(context, action);
  return loadComputer(context, request.computerId);
}
