import type { InvitesUpdatedEvent, TeamUpdatedEvent } from '@wardroom/contracts/teams';
import { inArray } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Executor } from '../../infrastructure/database/connection';
import { broadcastDataChange } from '../../infrastructure/realtime/broadcast';
import type { TeamChange } from '../domain-module';
import type { TeamsContext } from './context';
import { listTeamMemberIds } from './membership';

export async function notifyTeamUpdated(
  executor: Executor,
  teamId: string,
  formerMemberIds: string[] = [],
): Promise<void> {
  const userIds = [...(await listTeamMemberIds(executor, teamId)), ...formerMemberIds];
  await broadcastDataChange<TeamUpdatedEvent>(executor, userIds, { type: 'team.updated', teamId });
}

/** Runs the higher domains' handlers, and notifies the members. Requires the team's lock. */
export async function publishTeamChange(
  { teamChangeHandlers }: TeamsContext,
  transaction: Executor,
  change: TeamChange,
): Promise<void> {
  for (const handleTeamChange of teamChangeHandlers) await handleTeamChange(transaction, change);
  const formerMemberIds = change.type === 'member_left' ? [change.userId] : [];
  await notifyTeamUpdated(transaction, change.teamId, formerMemberIds);
}

/** Notifies only the recipients who already have an account. */
export async function notifyInviteRecipients(executor: Executor, emails: string[]): Promise<void> {
  const recipients = await executor
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.email, emails));
  const recipientIds = recipients.map(recipient => recipient.id);
  await broadcastDataChange<InvitesUpdatedEvent>(executor, recipientIds, {
    type: 'invites.updated',
  });
}
