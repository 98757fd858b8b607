import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import {
  RESERVATIONS_PER_HOUR,
  type Computer,
  type ReservationInput,
} from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { Executor } from '../../../infrastructure/database/connection';
import { encryptText } from '../../../infrastructure/encryption/text-cipher';
import { enforceRateLimit } from '../../../infrastructure/rate-limits/rate-limits';
import type { ServerContext } from '../../context';
import { recordComputerEvent } from '../activity';
import {
  changeComputer,
  lockComputer,
  requireControlRole,
  updateComputer,
  type ComputerRequest,
} from '../computer-rows';
import { getComputerName } from '../computer-views';
import { postTeamMessage, sendNotice } from '../notices/notices';
import { schedules } from '../schedules/tables';
import type { ComputerActionRow, ComputerRow } from '../tables';
import { reservations, type ReservationRow } from './tables';

type ReservationRequest = ComputerRequest & { reservationId: string };
type NewReservation = ReservationInput & Pick<ReservationRow, 'id' | 'holderId' | 'starterId'>;

export const EXPIRY_LEASE_MS = 20 * SECOND_MS;

export async function findReservation(
  executor: Executor,
  computerId: string,
): Promise<ReservationRow | undefined> {
  const [reservation] = await executor
    .select()
    .from(reservations)
    .where(eq(reservations.computerId, computerId));
  return reservation;
}

export async function isReservedByOther(
  executor: Executor,
  { computerId, userId }: ComputerRequest,
): Promise<boolean> {
  const reservation = await findReservation(executor, computerId);
  return reservation !== undefined && reservation.holderId !== userId;
}

/** Also limits the rate, because each reservation and start request posts a message. */
export async function requireReservable(
  transaction: Executor,
  request: ComputerRequest,
  now: Date,
): Promise<void> {
  if (await isReservedByOther(transaction, request))
    throw new AppError('computer_reserved', `computer ${request.computerId} has another holder`);
  const limit = {
    key: `reservations:${request.userId}`,
    maxCount: RESERVATIONS_PER_HOUR,
    windowMs: HOUR_MS,
  };
  await enforceRateLimit(transaction, limit, now);
}

/** Publishes the change, and lets the schedule postpone or resume its stop. */
async function publishReservationChange(
  transaction: Executor,
  computer: ComputerRow,
  now: Date,
): Promise<void> {
  await updateComputer(transaction, computer, {}, now);
  await transaction
    .update(schedules)
    .set({ nextCheckAt: now })
    .where(eq(schedules.computerId, computer.id));
}

/** Replaces the reservation of a locked computer, and resolves to its end. */
export async function writeReservation(
  context: ServerContext,
  transaction: Executor,
  computer: ComputerRow,
  { id, holderId, starterId, durationMinutes, note }: NewReservation,
): Promise<Date> {
  const now = context.clock.now();
  const computerId = computer.id;
  const [previous] = await transaction
    .delete(reservations)
    .where(eq(reservations.computerId, computerId))
    .returning();
  const startedAt = previous?.id === id ? previous.startedAt : now;
  const endsAt = addMilliseconds(startedAt, durationMinutes * MINUTE_MS);
  const { rowCount } = await transaction
    .insert(reservations)
    .values({
      id,
      computerId,
      holderId,
      starterId: starterId ?? previous?.starterId,
      encryptedNote: encryptText(context.keyring, note, id),
      startedAt,
      endsAt,
      nextCheckAt: endsAt,
    })
    .onConflictDoNothing();
  if (rowCount === 0)
    throw new AppError('invalid_request', `reservationId ${id} is already in use`);
  await publishReservationChange(transaction, computer, now);
  if (previous?.endsAt.getTime() === endsAt.getTime()) return endsAt;

  const computerName = getComputerName(computer);
  await recordComputerEvent(transaction, {
    computerId,
    kind: 'reserved',
    actorId: holderId,
    occurredAt: now,
  });
  await postTeamMessage(context, transaction, computer.teamId, {
    event: {
      kind: 'computer_reserved',
      actorId: holderId,
      computerName,
      endsAt: endsAt.toISOString(),
    },
    body: `${computerName} was reserved`,
  });
  return endsAt;
}

/** Ends the reservation of a locked computer. `actorId` is null when it expired. */
export async function deleteReservation(
  transaction: Executor,
  computer: ComputerRow,
  actorId: string | null,
  now: Date,
): Promise<void> {
  const [reservation] = await transaction
    .delete(reservations)
    .where(eq(reservations.computerId, computer.id))
    .returning();
  await publishReservationChange(transaction, computer, now);
  const recipientId = reservation?.starterId;
  if (recipientId && recipientId !== actorId && computer.state === 'running')
    await sendNotice(
      transaction,
      computer,
      { kind: 'stop_reminder', recipientId, actorId: reservation.holderId },
      now,
    );
}

export function reserveComputer(
  context: ServerContext,
  request: ReservationRequest,
  input: ReservationInput,
): Promise<Computer> {
  return changeComputer(context, request, async (transaction, { computer }) => {
    await requireReservable(transaction, request, context.clock.now());
    const identity = { id: request.reservationId, holderId: request.userId, starterId: null };
    await writeReservation(context, transaction, computer, { ...input, ...identity });
  });
}

export function endReservation(
  context: ServerContext,
  request: ReservationRequest,
): Promise<Computer> {
  const { computerId, reservationId, userId: actorId } = request;
  return changeComputer(context, request, async (transaction, { computer, role }) => {
    const reservation = await findReservation(transaction, computerId);
    if (reservation?.id !== reservationId) return;
    const isHolder = reservation.holderId === actorId;
    if (!isHolder) requireControlRole(role);

    const now = context.clock.now();
    await deleteReservation(transaction, computer, actorId, now);
    await recordComputerEvent(transaction, {
      computerId,
      kind: 'reservation_ended',
      actorId,
      occurredAt: now,
    });
    if (!isHolder)
      await sendNotice(
        transaction,
        computer,
        { kind: 'reservation_revoked', recipientId: reservation.holderId, actorId },
        now,
      );
    const computerName = getComputerName(computer);
    await postTeamMessage(context, transaction, computer.teamId, {
      event: { kind: 'reservation_ended', actorId, computerName },
      body: `${computerName} is no longer reserved`,
    });
  });
}

/** Notifies the reservation's holder of another user's Stop or Restart. */
export async function notifyHolderOfAction(
  transaction: Executor,
  computer: ComputerRow,
  { kind, actorId, startedAt }: ComputerActionRow,
): Promise<void> {
  if (kind === 'start') return;
  const recipientId = (await findReservation(transaction, computer.id))?.holderId;
  if (recipientId && recipientId !== actorId)
    await sendNotice(
      transaction,
      computer,
      { kind: `${kind}_requested`, recipientId, actorId },
      startedAt,
    );
}

export function expireReservation(
  { database, clock }: ServerContext,
  computerId: string,
): Promise<void> {
  return database.transaction(async transaction => {
    const computer = await lockComputer(transaction, computerId);
    const reservation = await findReservation(transaction, computerId);
    const now = clock.now();
    if (computer && reservation && reservation.endsAt <= now)
      await deleteReservation(transaction, computer, null, now);
  });
}
