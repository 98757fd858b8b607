import {
  START_REQUEST_LIFETIME_MS,
  type Computer,
  type ReservationInput,
  type StartRequest,
} from '@wardroom/contracts/computers';
import { and, eq, lte, not, or, type SQL } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { Executor } from '../../../infrastructure/database/connection';
import { decryptText, encryptText } from '../../../infrastructure/encryption/text-cipher';
import type { ServerContext } from '../../context';
import {
  changeComputer,
  lockComputer,
  requireControllableLink,
  requireControlRole,
  requireViewAccess,
  updateComputer,
  type ComputerRequest,
} from '../computer-rows';
import { getComputerName } from '../computer-views';
import { postTeamMessage, sendNotice } from '../notices/notices';
import { computerActions, computers, externalChanges, type ComputerRow } from '../tables';
import { isReservedByOther, requireReservable, writeReservation } from './reservations';
import { reservations, startRequests, type StartRequestRow } from './tables';
import { loadStartRequests } from './views';

type RequestParams = ComputerRequest & { requestId: string };

const REQUEST_BATCH_SIZE = 100;

function matchPendingRequest(computerId: string): SQL | undefined {
  return and(eq(startRequests.computerId, computerId), eq(startRequests.state, 'pending'));
}

export async function findPendingRequest(
  executor: Executor,
  computerId: string,
): Promise<StartRequestRow | undefined> {
  const [request] = await executor
    .select()
    .from(startRequests)
    .where(matchPendingRequest(computerId));
  return request;
}

/** Changes the pending request of a locked computer. */
export async function updatePendingRequest(
  transaction: Executor,
  computer: ComputerRow,
  changes: Partial<StartRequestRow>,
  now: Date,
): Promise<void> {
  await transaction.update(startRequests).set(changes).where(matchPendingRequest(computer.id));
  await updateComputer(transaction, computer, {}, now);
}

export function requestStart(
  context: ServerContext,
  params: RequestParams,
  { durationMinutes, note }: ReservationInput,
): Promise<Computer> {
  const { computerId, requestId, userId } = params;
  const terms = { durationMinutes, encryptedNote: encryptText(context.keyring, note, requestId) };
  return changeComputer(context, params, async (transaction, { computer, link }) => {
    const now = context.clock.now();
    const [repeated] = await transaction
      .select()
      .from(startRequests)
      .where(eq(startRequests.id, requestId));
    if (repeated) {
      if (repeated.requesterId !== userId || repeated.computerId !== computerId)
        throw new AppError('invalid_request', `requestId ${requestId} is already in use`);
      if (repeated.state === 'pending')
        await updatePendingRequest(transaction, computer, terms, now);
      return;
    }

    requireControllableLink(link);
    if (computer.state !== 'stopped')
      throw new AppError(
        'invalid_computer_state',
        `cannot request a start in state ${computer.state}`,
      );
    if (await findPendingRequest(transaction, computerId))
      throw new AppError('start_already_requested', `computer ${computerId} has a pending request`);
    await requireReservable(transaction, params, now);

    const expiresAt = addMilliseconds(now, START_REQUEST_LIFETIME_MS);
    await transaction.insert(startRequests).values({
      id: requestId,
      computerId,
      requesterId: userId,
      state: 'pending',
      expiresAt,
      ...terms,
    });
    await updateComputer(transaction, computer, {}, now);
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
  const request = new Map(await loadStartRequests(context, eq(startRequests.id, requestId))).get(
    computerId,
  );
  if (!request) throw new AppError('not_found', `start request ${requestId} does not exist`);
  return request;
}

export function cancelStartRequest(
  context: ServerContext,
  params: RequestParams,
): Promise<Computer> {
  const { computerId, requestId, userId } = params;
  return changeComputer(context, params, async (transaction, { computer, role }) => {
    const request = await findPendingRequest(transaction, computerId);
    if (request?.id !== requestId) return;
    const state = request.requesterId === userId ? 'withdrawn' : 'declined';
    if (state === 'declined') requireControlRole(role);

    const now = context.clock.now();
    await updatePendingRequest(transaction, computer, { state, closedById: userId }, now);
    if (state === 'declined')
      await sendNotice(
        transaction,
        computer,
        { kind: 'request_declined', recipientId: request.requesterId, actorId: userId },
        now,
      );
  });
}

/** Null for a scheduled start and for a start outside Wardroom. */
async function findStarterId(
  executor: Executor,
  { id: computerId, lastActionId, stateChangedAt }: ComputerRow,
): Promise<string | null> {
  if (!lastActionId || !stateChangedAt) return null;
  const { id, kind, actorId, outcome, finishedAt, isScheduled } = computerActions;
  const hasSucceeded = and(eq(outcome, 'succeeded'), eq(finishedAt, stateChangedAt));
  const hasCompletedLate = eq(externalChanges.observedAt, stateChangedAt);
  const [action] = await executor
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

async function fulfillRequest(
  context: ServerContext,
  transaction: Executor,
  computer: ComputerRow,
  request: StartRequestRow,
): Promise<void> {
  const { id, requesterId, durationMinutes } = request;
  const now = context.clock.now();
  const starterId = await findStarterId(transaction, computer);
  await updatePendingRequest(
    transaction,
    computer,
    { state: 'fulfilled', closedById: starterId },
    now,
  );
  // The reservation takes the request's id, which a client may have used for another one.
  const isIdInUse = (await transaction.$count(reservations, eq(reservations.id, id))) > 0;
  if (
    isIdInUse ||
    (await isReservedByOther(transaction, { computerId: computer.id, userId: requesterId }))
  )
    return sendNotice(
      transaction,
      computer,
      { kind: 'request_started', recipientId: requesterId },
      now,
    );

  const note = decryptText(context.keyring, request.encryptedNote, id);
  const reservation = { id, holderId: requesterId, starterId, durationMinutes, note };
  const expiresAt = await writeReservation(context, transaction, computer, reservation);
  await sendNotice(
    transaction,
    computer,
    { kind: 'request_reserved', recipientId: requesterId, expiresAt },
    now,
  );
}

/**
 * Fulfills the pending requests whose computer runs, and expires old ones. The computer's lock makes
 * each happen once, however many instances find it.
 */
export async function processStartRequests(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  const now = clock.now();
  const dueRequests = await database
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
    await database.transaction(async transaction => {
      const computer = await lockComputer(transaction, computerId);
      const request = await findPendingRequest(transaction, computerId);
      if (!computer || !request) return;
      if (request.expiresAt <= now)
        await updatePendingRequest(transaction, computer, { state: 'expired' }, now);
      else if (computer.state === 'running')
        await fulfillRequest(context, transaction, computer, request);
    });
  }
}
