import type { Reservation, StartRequest } from '@wardroom/contracts/computers';
import { and, eq, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { decryptText } from '../../../infrastructure/encryption/text-cipher';
import { publicProfileColumns, users } from '../../account/tables';
import type { ServerContext } from '../../context';
import { computers } from '../tables';
import { reservations, startRequests } from './tables';

// Each `condition` may refer to `computers`, and each result is keyed by computer id.

const closers = alias(users, 'closers');

export async function loadReservations(
  { database, keyring }: ServerContext,
  condition: SQL,
): Promise<Map<string, Reservation>> {
  const rows = await database
    .select({ reservation: reservations, holder: publicProfileColumns })
    .from(reservations)
    .innerJoin(computers, eq(computers.id, reservations.computerId))
    .innerJoin(users, eq(users.id, reservations.holderId))
    .where(condition);
  return new Map(
    rows.map(({ reservation: { id, computerId, encryptedNote, endsAt }, holder }) => [
      computerId,
      { id, holder, note: decryptText(keyring, encryptedNote, id), endsAt: endsAt.toISOString() },
    ]),
  );
}

export async function loadStartRequests(
  { database, keyring }: ServerContext,
  ...conditions: SQL[]
): Promise<[string, StartRequest][]> {
  const rows = await database
    .select({
      request: startRequests,
      requester: publicProfileColumns,
      closedBy: { id: closers.id, displayName: closers.displayName, avatarId: closers.avatarId },
    })
    .from(startRequests)
    .innerJoin(computers, eq(computers.id, startRequests.computerId))
    .innerJoin(users, eq(users.id, startRequests.requesterId))
    .leftJoin(closers, eq(closers.id, startRequests.closedById))
    .where(and(...conditions));
  return rows.map(({ request, ...profiles }) => {
    const { id, computerId, durationMinutes, state } = request;
    const note = decryptText(keyring, request.encryptedNote, id);
    const expiresAt = request.expiresAt.toISOString();
    return [computerId, { id, durationMinutes, note, state, expiresAt, ...profiles }];
  });
}
