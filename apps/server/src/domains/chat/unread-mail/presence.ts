import { DAY_MS, SECOND_MS } from '@wardroom/contracts/common';
import { and, eq, gt, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { addMilliseconds } from '../../../infrastructure/clock';
import { matchAnyId } from '../../../infrastructure/database/rows';
import { users } from '../../account/tables';
import type { ServerContext } from '../../context';
import type { UserDataHandler } from '../../domain-module';
import { userPresence } from './tables';

export const PRESENCE_INTERVAL_MS = 30 * SECOND_MS;

/** Shares this instance's connected users with the other instances. */
export async function recordPresence({
  database,
  connections,
  clock,
}: ServerContext): Promise<void> {
  const userIds = connections.takeRecentUserIds();
  if (userIds.length === 0) return;
  const now = clock.now();
  const rows = database
    .select({
      userId: users.id,
      lastConnectedAt: sql`${now}::timestamptz`.as('last_connected_at'),
      isUnreadMailSent: sql`false`.as('is_unread_mail_sent'),
    })
    .from(users)
    .where(and(matchAnyId(users.id, userIds), isNull(users.deletedAt)))
    // Every writer locks these rows in id order, which prevents deadlocks.
    .orderBy(users.id);
  await database
    .insert(userPresence)
    .select(rows)
    .onConflictDoUpdate({
      target: userPresence.userId,
      set: { lastConnectedAt: now, isUnreadMailSent: false },
    });
}

export function matchConnectedUsers(now: Date): SQL {
  return gt(userPresence.lastConnectedAt, addMilliseconds(now, -2 * PRESENCE_INTERVAL_MS));
}

export async function deleteStalePresence({ database, clock }: ServerContext): Promise<void> {
  const isStale = lte(userPresence.lastConnectedAt, addMilliseconds(clock.now(), -DAY_MS));
  await database.delete(userPresence).where(and(isStale, eq(userPresence.isUnreadMailSent, false)));
}

export function createPresenceUserDataHandler({ database }: ServerContext): UserDataHandler {
  return {
    async purgeUser(userId) {
      await database.delete(userPresence).where(eq(userPresence.userId, userId));
    },
    async exportUser(userId) {
      const rows = await database
        .select()
        .from(userPresence)
        .where(eq(userPresence.userId, userId));
      return rows.map(json => ({ path: 'presence.json', json }));
    },
  };
}
