import {
  CONVERSATION_PAGE_SIZE,
  MAX_UNREAD_COUNT,
  type Conversation,
  type ConversationMember,
  type SendPermission,
} from '@wardroom/contracts/chat';
import { and, desc, eq, gt, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { publicProfileColumns, users } from '../account/tables';
import type { ServerContext } from '../context';
import { matchVisibleMessages } from './message-visibility';
import { decodeMessages } from './messages/message-rows';
import { getPreferences } from './preferences';
import { conversations, memberships, messages, type ConversationRow } from './tables';

const sendPermission = sql<SendPermission>`CASE
  WHEN ${conversations.kind} <> 'direct' THEN 'allowed'
  WHEN (
    SELECT count(*) FROM ${memberships} WHERE ${memberships.conversationId} = ${conversations.id}
  ) < 2 THEN 'peer_deleted'
  WHEN has_chat_consent(${conversations.fixedMemberIds}[1], ${conversations.fixedMemberIds}[2])
    THEN 'allowed'
  ELSE 'request_required'
END`;

const isUnread = and(
  matchVisibleMessages(memberships),
  gt(messages.createdAt, memberships.lastReadAt),
  eq(messages.state, 'sent'),
  or(isNotNull(messages.senderId), isNull(messages.systemEvent)),
  sql`${messages.senderId} IS DISTINCT FROM ${memberships.userId}`,
);

const unreadCount = sql<number>`(
  SELECT count(*)::integer
  FROM (SELECT FROM ${messages} WHERE ${isUnread} LIMIT ${MAX_UNREAD_COUNT}) AS unread
)`;

const members = sql<ConversationMember[]>`(
  SELECT json_agg(
    json_build_object('id', profile.id, 'displayName', profile.display_name,
      'avatarId', profile.avatar_id, 'role', member.role)
    ORDER BY member.joined_at, member.user_id
  )
  FROM ${memberships} member JOIN ${users} profile ON profile.id = member.user_id
  WHERE member.conversation_id = ${conversations.id}
)`;

/** A deleted account has no membership, but a direct conversation still shows it as the peer. */
function addDeletedPeer(
  row: ConversationRow,
  currentMembers: ConversationMember[],
): ConversationMember[] {
  const peerId = row.fixedMemberIds?.find(id => !currentMembers.some(member => member.id === id));
  if (!peerId) return currentMembers;
  return [...currentMembers, { id: peerId, displayName: '', avatarId: null, role: 'member' }];
}

/**
 * Returns up to one page of the user's conversations that match `condition`, by id. One statement
 * reads `sequence`, the last message and the unread count, so that they agree.
 */
export async function loadConversationViews(
  context: ServerContext,
  userId: string,
  condition: SQL | undefined,
): Promise<Conversation[]> {
  const { database } = context;
  const lastMessages = database
    .select()
    .from(messages)
    .where(matchVisibleMessages(memberships))
    .orderBy(desc(messages.createdAt))
    .limit(1)
    .as('last_messages');
  const rows = await database
    .select({
      conversation: conversations,
      membership: memberships,
      lastMessage: {
        id: lastMessages.id,
        conversationId: lastMessages.conversationId,
        senderId: lastMessages.senderId,
        clientId: lastMessages.clientId,
        encryptedBody: lastMessages.encryptedBody,
        attachmentId: lastMessages.attachmentId,
        systemEvent: lastMessages.systemEvent,
        replyOutcome: lastMessages.replyOutcome,
        state: lastMessages.state,
        sequence: lastMessages.sequence,
        createdAt: lastMessages.createdAt,
      },
      lastMessageSender: publicProfileColumns,
      members,
      sendPermission,
      unreadCount,
    })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .leftJoinLateral(lastMessages, sql`true`)
    .leftJoin(users, eq(users.id, lastMessages.senderId))
    .where(and(eq(memberships.userId, userId), condition))
    .orderBy(memberships.conversationId)
    .limit(CONVERSATION_PAGE_SIZE);

  const messageRows = rows.flatMap(row => row.lastMessage ?? []);
  const decodedMessages = await decodeMessages(context, messageRows);

  return rows.map(({ conversation, membership, lastMessage, ...computedFields }) => ({
    ...computedFields,
    id: conversation.id,
    kind: conversation.kind,
    name: conversation.name,
    avatarId: conversation.avatarId,
    teamId: conversation.teamId ?? undefined,
    aiEnabledAt: conversation.aiEnabledAt?.toISOString(),
    members: addDeletedPeer(conversation, computedFields.members),
    ...getPreferences(membership),
    sequence: conversation.sequence,
    lastMessage: decodedMessages.find(message => message.id === lastMessage?.id) ?? null,
    lastMessageAt: (lastMessage?.createdAt ?? membership.joinedAt).toISOString(),
    joinedAt: membership.joinedAt.toISOString(),
    lastReadAt: membership.lastReadAt.toISOString(),
  }));
}
