import type { InvitesUpdatedEvent, TeamUpdatedEvent } from '@wardroom/contracts/teams';
import { inArray } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Executor } from '../../infrastructure/database/connection';
import { notifyContactsUpdated } from '../discovery/contacts';
import { broadcastEvent } from '../../infrastructure/realtime/broadcast';
import { listTeamMemberIds } from './membership';

export async function notifyTeamUpdated(executor: Executor, teamId: string): Promise<void> {
  const memberIds = await listTeamMemberIds(executor, teamId);
  await broadcastEvent<TeamUpdatedEvent>(executor, memberIds, { type: 'team.updated', teamId });
}

/**
 * Teammates are contacts, so a membership change updates both. Events are sent on commit: call this
 * after adding a member and before removing one, so that it reaches that member too.
 */
export async function notifyMembershipChanged(
  transaction: Executor,
  teamId: string,
): Promise<void> {
  await notifyTeamUpdated(transaction, teamId);
  await notifyContactsUpdated(transaction, await listTeamMemberIds(transaction, teamId));
}

/** Reaches the recipients who already have an account. */
export async function notifyInviteRecipients(executor: Executor, emails: string[]): Promise<void> {
  const recipients = await executor
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.email, emails));
  const recipientIds = recipients.map(recipient => recipient.id);
  await broadcastEvent<InvitesUpdatedEvent>(executor, recipientIds, { type: 'invites.updated' });
}
