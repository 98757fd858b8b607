import type { SystemEvent } from '@wardroom/contracts/chat';
import { HOUR_MS } from '@wardroom/contracts/common';
import type { ComputerNotice, ComputerNoticeEvent } from '@wardroom/contracts/computers';
import { and, desc, eq, gt, isNull, or } from 'drizzle-orm';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { Executor } from '../../../infrastructure/database/connection';
import { broadcastDataChange } from '../../../infrastructure/realtime/broadcast';
import { publicProfileColumns, users } from '../../account/tables';
import { lockConversation } from '../../chat/membership';
import { postSystemMessage } from '../../chat/system-messages';
import { getTeamConversationId } from '../../chat/team-conversations';
import type { ServerContext } from '../../context';
import { listTeamMemberIds } from '../../teams/membership';
import { teamMembers } from '../../teams/tables';
import { computerName } from '../computer-views';
import type { LockedComputer } from '../locked-computer';
import { computers } from '../tables';
import { computerNotices } from './tables';

type NoticeRow = typeof computerNotices.$inferSelect;
type NewNotice = Pick<NoticeRow, 'kind' | 'recipientId'> &
  Partial<Pick<NoticeRow, 'actorId' | 'expiresAt'>>;

const NOTICE_LIFETIME_MS = 12 * HOUR_MS;
const LISTED_NOTICES_MAX_COUNT = 50;

/** Serializes transactions that post a message only if no other has. Lock computers first. */
export async function lockTeamConversation(transaction: Executor, teamId: string): Promise<void> {
  await lockConversation(transaction, await getTeamConversationId(transaction, teamId));
}

/** Locks the team's conversation, so lock links and computers first. */
export async function postTeamMessage(
  context: ServerContext,
  transaction: Executor,
  teamId: string,
  message: { event: SystemEvent; body: string; senderId?: string },
): Promise<void> {
  const conversationId = await getTeamConversationId(transaction, teamId);
  await postSystemMessage(context, transaction, { conversationId, ...message });
}

export async function sendNotice(
  { transaction, computer: { id: computerId, teamId }, now }: LockedComputer,
  notice: NewNotice,
): Promise<void> {
  const expiresAt = addMilliseconds(now, NOTICE_LIFETIME_MS);
  await transaction
    .insert(computerNotices)
    .values({ computerId, teamId, createdAt: now, expiresAt, ...notice });
  const memberIds = await listTeamMemberIds(transaction, teamId);
  const userIds = memberIds.filter(userId => !notice.recipientId || userId === notice.recipientId);
  await broadcastDataChange<ComputerNoticeEvent>(transaction, userIds, {
    type: 'computer.notice',
    computerId,
  });
}

export async function listNotices(
  { database, clock }: ServerContext,
  userId: string,
): Promise<{ notices: ComputerNotice[] }> {
  const { id, kind, teamId, computerId, recipientId, expiresAt } = computerNotices;
  const rows = await database
    .select({ id, kind, teamId, computerId, computerName, actor: publicProfileColumns, expiresAt })
    .from(computerNotices)
    .innerJoin(teamMembers, eq(teamMembers.teamId, teamId))
    .innerJoin(computers, eq(computers.id, computerId))
    .leftJoin(users, eq(users.id, computerNotices.actorId))
    .where(
      and(
        eq(teamMembers.userId, userId),
        or(isNull(recipientId), eq(recipientId, userId)),
        gt(expiresAt, clock.now()),
      ),
    )
    .orderBy(desc(computerNotices.createdAt))
    .limit(LISTED_NOTICES_MAX_COUNT);
  return { notices: rows.map(row => ({ ...row, expiresAt: row.expiresAt.toISOString() })) };
}
