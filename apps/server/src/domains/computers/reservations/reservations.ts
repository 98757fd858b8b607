import { HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import {
  RESERVATIONS_PER_HOUR,
  type Computer,
  type ReservationInput,
} from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { addMilliseconds } from '../../../infrastructure/clock';
import { encryptText } from '../../../infrastructure/encryption/text-cipher';
import { enforceRateLimit } from '../../../infrastructure/rate-limits/rate-limits';
import type { ServerContext } from '../../context';
import { requireControlRole, type ComputerRequest } from '../computer-rows';
import { getComputerName } from '../computer-views';
import {
  changeComputer,
  publishRevision,
  recordComputerEvent,
  runWithComputerLock,
  type LockedComputer,
} from '../locked-computer';
import { postTeamMessage, sendNotice } from '../notices/notices';
import { schedules, type ComputerActionRow } from '../tables';
import { reservations, type ReservationRow } from './tables';

type ReservationRequest = ComputerRequest & { reservationId: string };
type NewReservation = ReservationInput & Pick<ReservationRow, 'id' | 'holderId' | 'starterId'>;

export async function findReservation(locked: LockedComputer): Promise<ReservationRow | undefined> {
  const [reservation] = await locked.transaction
    .select()
    .from(reservations)
    .where(eq(reservations.computerId, locked.computer.id));
  return reservation;
}

export async function isReservedByOther(locked: LockedComputer, userId: string): Promise<boolean> {
  const reservation = await findReservation(locked);
  return reservation !== undefined && reservation.holderId !== userId;
}

/** Also limits the rate, because each reservation and start request posts a message. */
export async function requireReservable(locked: LockedComputer, userId: string): Promise<void> {
  if (await isReservedByOther(locked, userId))
    throw new AppError('computer_reserved', `computer ${locked.computer.id} has another holder`);
  const key = `reservations:${userId}`;
  const limit = { key, maxCount: RESERVATIONS_PER_HOUR, windowMs: HOUR_MS };
  await enforceRateLimit(locked.transaction, limit, locked.now);
}

/** Publishes the change, and lets the schedule postpone or resume its stop. */
async function publishReservationChange(locked: LockedComputer): Promise<void> {
  await publishRevision(locked);
  await locked.transaction
    .update(schedules)
    .set({ nextCheckAt: locked.now })
    .where(eq(schedules.computerId, locked.computer.id));
}

/** Replaces the computer's reservation, and resolves to its end. */
export async function writeReservation(
  locked: LockedComputer,
  { id, holderId, starterId, durationMinutes, note }: NewReservation,
): Promise<Date> {
  const { context, transaction, computer, now } = locked;
  const [previous] = await transaction
    .delete(reservations)
    .where(eq(reservations.computerId, computer.id))
    .returning();
  const startedAt = previous?.id === id ? previous.startedAt : now;
  const endsAt = addMilliseconds(startedAt, durationMinutes * MINUTE_MS);
  const { rowCount } = await transaction
    .insert(reservations)
    .values({
      id,
      computerId: computer.id,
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
  await publishReservationChange(locked);
  if (previous?.endsAt.getTime() === endsAt.getTime()) return endsAt;

  const computerName = getComputerName(computer);
  await recordComputerEvent(locked, 'reserved', holderId);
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

/** `actorId` is null when the reservation expired. */
export async function deleteReservation(
  locked: LockedComputer,
  { id, holderId, starterId }: ReservationRow,
  actorId: string | null,
): Promise<void> {
  await locked.transaction.delete(reservations).where(eq(reservations.id, id));
  await publishReservationChange(locked);
  if (starterId && starterId !== actorId && locked.computer.state === 'running')
    await sendNotice(locked, { kind: 'stop_reminder', recipientId: starterId, actorId: holderId });
}

export function reserveComputer(
  context: ServerContext,
  request: ReservationRequest,
  input: ReservationInput,
): Promise<Computer> {
  const { reservationId: id, userId: holderId } = request;
  return changeComputer(context, request, async locked => {
    await requireReservable(locked, holderId);
    await writeReservation(locked, { ...input, id, holderId, starterId: null });
  });
}

export function endReservation(
  context: ServerContext,
  request: ReservationRequest,
): Promise<Computer> {
  const { reservationId, userId: actorId } = request;
  return changeComputer(context, request, async (locked, { computer, role }) => {
    const reservation = await findReservation(locked);
    if (reservation?.id !== reservationId) return;
    const { holderId } = reservation;
    if (holderId !== actorId) {
      requireControlRole(role);
      await sendNotice(locked, { kind: 'reservation_revoked', recipientId: holderId, actorId });
    }
    await deleteReservation(locked, reservation, actorId);
    await recordComputerEvent(locked, 'reservation_ended', actorId);
    const computerName = getComputerName(computer);
    await postTeamMessage(context, locked.transaction, computer.teamId, {
      event: { kind: 'reservation_ended', actorId, computerName },
      body: `${computerName} is no longer reserved`,
    });
  });
}

/** Notifies the reservation's holder of another user's Stop or Restart. */
export async function notifyHolderOfAction(
  locked: LockedComputer,
  { kind, actorId }: ComputerActionRow,
): Promise<void> {
  if (kind === 'start') return;
  const recipientId = (await findReservation(locked))?.holderId;
  if (recipientId && recipientId !== actorId)
    await sendNotice(locked, { kind: `${kind}_requested`, recipientId, actorId });
}

export function expireReservation(context: ServerContext, computerId: string): Promise<void> {
  return runWithComputerLock(context, computerId, async locked => {
    const reservation = await findReservation(locked);
    if (reservation && reservation.endsAt <= locked.now)
      await deleteReservation(locked, reservation, null);
  });
}
