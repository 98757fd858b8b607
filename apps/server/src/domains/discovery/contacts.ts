import type { PublicProfile } from '@wardroom/contracts/common';
import type { ContactsUpdatedEvent } from '@wardroom/contracts/discovery';
import { and, eq, inArray, ne, notInArray, type SQL, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';
import { broadcastDataChange } from '../../infrastructure/realtime/broadcast';
import { publicProfileColumns, users } from '../account/tables';
import type { TeamChange } from '../domain-module';
import { listTeamMemberIds } from '../teams/membership';
import { teamMembers } from '../teams/tables';
import { blocks, chatConsents } from './tables';

/** Matches the other rows of `users` that have no block with `userId`, in either direction. */
export function matchUnblockedPeers(executor: Executor, userId: string): SQL | undefined {
  const blockPeerIds = unionAll(
    executor.select({ id: blocks.blockedId }).from(blocks).where(eq(blocks.blockerId, userId)),
    executor.select({ id: blocks.blockerId }).from(blocks).where(eq(blocks.blockedId, userId)),
  );
  return and(ne(users.id, userId), notInArray(users.id, blockPeerIds));
}

export function selectTeamIds(executor: Executor, userId: string): SQLWrapper {
  return executor
    .select({ id: teamMembers.teamId })
    .from(teamMembers)
    .where(eq(teamMembers.userId, userId));
}

function matchContacts(executor: Executor, userId: string): SQL | undefined {
  const consentingIds = executor
    .select({ id: chatConsents.peerId })
    .from(chatConsents)
    .where(eq(chatConsents.userId, userId));
  return and(inArray(users.id, consentingIds), matchUnblockedPeers(executor, userId));
}

/** Contacts are accepted-request peers and current teammates, minus blocks in either direction. */
export function listContacts(executor: Executor, userId: string): Promise<PublicProfile[]> {
  return executor
    .select(publicProfileColumns)
    .from(users)
    .where(matchContacts(executor, userId))
    .orderBy(users.searchName, users.id);
}

/** `candidateIds` has no duplicates. */
export async function areContacts(
  executor: Executor,
  userId: string,
  candidateIds: string[],
): Promise<boolean> {
  const isContact = and(inArray(users.id, candidateIds), matchContacts(executor, userId));
  return (await executor.$count(users, isContact)) === candidateIds.length;
}

/** A block, a non-contact and an unknown id get the same error. */
export async function requireContacts(
  executor: Executor,
  userId: string,
  candidateIds: string[],
): Promise<void> {
  if (!(await areContacts(executor, userId, candidateIds)))
    throw new AppError('not_a_contact', 'every chosen user must be a contact of the caller');
}

export function notifyContactsUpdated(executor: Executor, userIds: string[]): Promise<void> {
  return broadcastDataChange<ContactsUpdatedEvent>(executor, userIds, { type: 'contacts.updated' });
}

/** Teammates are contacts, so a change of a team's members changes their contacts. */
export async function notifyTeammates(transaction: Executor, change: TeamChange): Promise<void> {
  if (!['member_joined', 'member_left', 'deleted'].includes(change.type)) return;
  const userIds = await listTeamMemberIds(transaction, change.teamId);
  if (change.type === 'member_left') userIds.push(change.userId);
  await notifyContactsUpdated(transaction, userIds);
}
