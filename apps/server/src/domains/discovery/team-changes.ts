import type { Executor } from '../../infrastructure/database/connection';
import type { TeamChange } from '../domain-module';
import { listTeamMemberIds } from '../teams/membership';
import { notifyContactsUpdated } from './contacts';

/** Teammates are contacts, so a change of a team's members changes their contacts. */
export async function notifyTeammates(transaction: Executor, change: TeamChange): Promise<void> {
  if (!['member_joined', 'member_left', 'deleted'].includes(change.type)) return;
  const userIds = await listTeamMemberIds(transaction, change.teamId);
  if (change.type === 'member_left') userIds.push(change.userId);
  await notifyContactsUpdated(transaction, userIds);
}
