import {
  START_REQUEST_LIFETIME_MS,
  type Computer,
  type ReservationInput,
  type StartRequest,
} from '@wardroom/contracts/computers';
import { and, eq, lte, not, or, type SQL } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { addMilliseconds } from '../../../infrastructure/clock';
import { decryptText, encryptText } from '../../../infrastructure/encryption/text-cipher';
import type { ServerContext } from '../../context';
import {
  requireControllableLink,
  requireControlRole,
  requireViewAccess,
  type ComputerRequest,
} from '../computer-rows';
import { getComputerName } from '../computer-views';
import {
  changeComputer,
  publishRevision,
  runWithComputerLock,
  type LockedComputer,
} from '../locked-computer';
import { postTeamMessage, sendNotice } from '../notices/notices';
import { computerActions, computers, externalChanges } from '../tables';
import { isReservedByOther, requireReservable, writeReservation } from './reservations';
import { reservations, startRequests, type StartRequestRow } from './tables';
import { loadStartRequests } from './views';

type RequestParams = ComputerRequest & { requestId: string };

const REQUEST_BATCH_SIZE = 100;

function matchPendingRequest({ computer }: LockedComputer): SQL | undefined {
  return and(eq(startRequests.computerId, computer.id), eq(startRequests.state, 'pending'));
}

export async function findPendingRequest(
  locked: LockedComputer,
): Promise<StartRequestRow | undefined> {
  const isPending = matchPendingRequest(locked);
  const [request] = await locked.transaction.select().from(startRequests).where(isPending);
  return request;
}

export async function updatePendingRequest(
  locked: LockedComputer,
  changes: Partial<StartRequestRow>,
): Promise<void> {
  await locked.transaction.update(startRequests).set(changes).where(matchPendingRequest(locked));
  await publishRevision(locked);
}

export function requestStart(
  context: ServerContext,
  params: RequestParams,
  { durationMinutes, note }: ReservationInput,
): Promise<Computer> {
  const { computerId, requestId, userId } = params;
  const terms = { durationMinutes, encryptedNote: encryptText(context.keyring, note, requestId) };
  return changeComputer(context, params, async (locked, { link }) => {
    const { transaction, computer, now } = locked;
    const [repeated] = await transaction
      .select()
      .from(startRequests)
      .where(eq(startRequests.id, requestId));
    if (repeated) {
      if (repeated.requesterId !== userId || repeated.computerId !== computerId)
        throw new AppError('invalid_request', `requestId ${requestId} is already in use`);
      if (repeated.state === 'pending') await updatePendingRequest(locked, terms);
      return;
    }

    requireControllableLink(link);
    if (computer.state !== 'stopped')
      throw new AppError('invalid_computer_state', `cannot start in state ${computer.state}`);
    if (await findPendingRequest(locked))
      throw new AppError('start_already_requested', `computer ${computerId} has a pending request`);
    await requireReservable(locked, userId);

    const expiresAt = addMilliseconds(now, START_REQUEST_LIFETIME_MS);
    await transaction.insert(startRequests).values({
      id: requestId,
      computerId,
      requesterId: userId,
      state: 'pending',
      expiresAt,
      ...terms,
    });
    await publishRevision(locked);
    await postTeamMessage(context, transaction, computer.teamId, {
      event: { kind: 'start_requested', actorId: userId, computerId, requestId },
      body: `Asked to start ${getComputerName(computer)}`,
      senderId: userId,
    });
  });
}

export async function getStartRequest(
  context: ServerContext,
  params: RequestParams,
): Promise<StartRequest> {
  const { computerId, requestId } = params;
  await requireViewAccess(context.database, params);
  const entries = await loadStartRequests(context, eq(startRequests.id, requestId));
  const request = new Map(entries).get(computerId);
  if (!request) throw new AppError('not_found', `start request ${requestId} does not exist`);
  return request;
}

export function cancelStartRequest(
  context: ServerContext,
  params: RequestParams,
): Promise<Computer> {
  const { requestId, userId: actorId } = params;
  return changeComputer(context, params, async (locked, { role }) => {
    const request = await findPendingRequest(locked);
    if (request?.id !== requestId) return;
    const { requesterId } = request;
    if (requesterId === actorId)
      return updatePendingRequest(locked, { state: 'withdrawn', closedById: actorId });

    requireControlRole(role);
    await updatePendingRequest(locked, { state: 'declined', closedById: actorId });
    await sendNotice(locked, { kind: 'request_declined', recipientId: requesterId, actorId });
  });
}

/** Null for a scheduled start and for a start outside Wardroom. */
async function findStarterId({ transaction, computer }: LockedComputer): Promise<string | null> {
  const { id: computerId, lastActionId, stateChangedAt } = computer;
  if (!lastActionId || !stateChangedAt) return null;
  const { id, kind, actorId, outcome, finishedAt, isScheduled } = computerActions;
  const hasSucceeded = and(eq(outcome, 'succeeded'), eq(finishedAt, stateChangedAt));
  const hasCompletedLate = eq(externalChanges.observedAt, stateChangedAt);
  const [action] = await transaction
    .select({ actorId })
    .from(computerActions)
    .leftJoin(
      externalChanges,
      and(eq(externalChanges.computerId, computerId), eq(externalChanges.lateActionId, id)),
    )
    .where(
      and(
        eq(id, lastActionId),
        eq(kind, 'start'),
        not(isScheduled),
        or(hasSucceeded, hasCompletedLate),
      ),
    );
  return action?.actorId ?? null;
}

async function fulfillRequest(locked: LockedComputer, request: StartRequestRow): Promise<void> {
  const { id, requesterId, durationMinutes } = request;
  const starterId = await findStarterId(locked);
  await updatePendingRequest(locked, { state: 'fulfilled', closedById: starterId });
  // The reservation takes the request's id, which a client may have used for another one.
  const isIdInUse = (await locked.transaction.$count(reservations, eq(reservations.id, id))) > 0;
  if (isIdInUse || (await isReservedByOther(locked, requesterId)))
    return sendNotice(locked, { kind: 'request_started', recipientId: requesterId });

  const note = decryptText(locked.context.keyring, request.encryptedNote, id);
  const reservation = { id, holderId: requesterId, starterId, durationMinutes, note };
  const expiresAt = await writeReservation(locked, reservation);
  await sendNotice(locked, { kind: 'request_reserved', recipientId: requesterId, expiresAt });
}

/**
 * Fulfills the pending requests whose computer runs, and expires old ones. The computer's lock makes
 * each happen once, however many instances find it.
 */
export async function processStartRequests(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  const dueRequests = await context.database
    .select({ computerId: startRequests.computerId })
    .from(startRequests)
    .innerJoin(computers, eq(computers.id, startRequests.computerId))
    .where(
      and(
        eq(startRequests.state, 'pending'),
        or(eq(computers.state, 'running'), lte(startRequests.expiresAt, now)),
      ),
    )
    .limit(REQUEST_BATCH_SIZE);

  for (const { computerId } of dueRequests) {
    await runWithComputerLock(context, computerId, async locked => {
      const request = await findPendingRequest(locked);
      if (!request) return;
      if (request.expiresAt <= now) await updatePendingRequest(locked, { state: 'expired' });
      else if (locked.computer.state === 'running') await fulfillRequest(locked, request);
    });
  }
}
