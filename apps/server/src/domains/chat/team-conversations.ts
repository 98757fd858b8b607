import { GROUP_MAX_MEMBER_COUNT, type Conversation } from '@wardroom/contracts/chat';
import { TEAM_MANAGER_ROLES, type TeamRole } from '@wardroom/contracts/teams';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import { getFirstRow } from '../../infrastructure/database/rows';
import type { ServerContext } from '../context';
import type { TeamChange } from '../domain-module';
import { lockTeam, requireTeamRole } from '../teams/membership';
import { teamMembers, teams, type TeamRow } from '../teams/tables';
import { getConversation } from './conversations';
import { notifyMembers } from './events';
import { deleteGroupMember, insertGroupMembers } from './group-members';
import { writeGroupName } from './groups';
import { deleteConversation } from './member-changes';
import { listMemberIds, lockConversation, matchMembership } from './membership';
import { conversations, memberships, type MembershipRow } from './tables';

interface TeamMember {
  teamId: string;
  userId: string;
}

function toGroupRole(teamRole: TeamRole): MembershipRow['role'] {
  return TEAM_MANAGER_ROLES.includes(teamRole) ? 'admin' : 'member';
}

function getTeamRow(executor: Executor, teamId: string): Promise<TeamRow> {
  return executor.select().from(teams).where(eq(teams.id, teamId)).then(getFirstRow);
}

export async function getTeamConversationId(executor: Executor, teamId: string): Promise<string> {
  const rows = await executor
    .select({ id: conversations.id })
    .from(conversations)
    .where(eq(conversations.teamId, teamId));
  return getFirstRow(rows).id;
}

/** Adds the team's current members, and returns the conversation's id. */
export async function createTeamConversation(executor: Executor, teamId: string): Promise<string> {
  const { name, ownerId, createdAt } = await getTeamRow(executor, teamId);
  const { id: conversationId } = await executor
    .insert(conversations)
    .values({ kind: 'group', name, teamId, createdBy: ownerId, lastMessageAt: createdAt })
    .returning({ id: conversations.id })
    .then(getFirstRow);
  const members = await executor.select().from(teamMembers).where(eq(teamMembers.teamId, teamId));
  const fields = { conversationId, joinedAt: createdAt, lastReadAt: createdAt };
  await executor
    .insert(memberships)
    .values(members.map(({ userId, role }) => ({ ...fields, userId, role: toGroupRole(role) })));
  return conversationId;
}

async function copyTeamRole(
  transaction: Executor,
  conversationId: string,
  { teamId, userId }: TeamMember,
): Promise<void> {
  const role = toGroupRole(await requireTeamRole(transaction, teamId, userId));
  await transaction
    .update(memberships)
    .set({ role })
    .where(matchMembership(conversationId, userId));
  await notifyMembers(transaction, conversationId);
}

async function addTeamMember(
  context: ServerContext,
  transaction: Executor,
  conversationId: string,
  member: TeamMember,
): Promise<void> {
  const addition = { actorId: null, userIds: [member.userId] };
  await insertGroupMembers(context, transaction, conversationId, addition);
  await copyTeamRole(transaction, conversationId, member);
}

export async function applyTeamChange(
  context: ServerContext,
  transaction: Executor,
  change: TeamChange,
): Promise<void> {
  const { teamId, actorId } = change;
  if (change.type === 'created') return void (await createTeamConversation(transaction, teamId));
  const conversationId = await getTeamConversationId(transaction, teamId);
  switch (change.type) {
    case 'renamed': {
      const { name } = await getTeamRow(transaction, teamId);
      return writeGroupName(context, transaction, conversationId, { actorId, name });
    }
    case 'member_joined':
      // A full conversation does not keep anyone out of the team.
      if ((await listMemberIds(transaction, conversationId)).length >= GROUP_MAX_MEMBER_COUNT)
        return;
      return addTeamMember(context, transaction, conversationId, change);
    case 'role_changed':
      return copyTeamRole(transaction, conversationId, change);
    case 'member_left':
      // `detachUser` removes a deleted account, after it has locked its conversations in id order.
      if (change.isAccountDeleted) return;
      return deleteGroupMember(context, transaction, conversationId, change);
    case 'deleted':
      await lockConversation(transaction, conversationId);
      await notifyMembers(transaction, conversationId);
      return deleteConversation(transaction, conversationId);
  }
}

export async function joinTeamConversation(
  context: ServerContext,
  member: TeamMember,
): Promise<Conversation> {
  const { teamId, userId } = member;
  const conversationId = await context.database.transaction(async transaction => {
    await lockTeam(transaction, teamId);
    await requireTeamRole(transaction, teamId, userId);
    const id = await getTeamConversationId(transaction, teamId);
    const memberIds = await listMemberIds(transaction, id);
    if (!memberIds.includes(userId)) await addTeamMember(context, transaction, id, member);
    return id;
  });
  return getConversation(context, userId, conversationId);
}
