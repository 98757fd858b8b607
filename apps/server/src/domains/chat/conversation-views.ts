import {
  CONVERSATION_PAGE_SIZE,
  MAX_UNREAD_COUNT,
  VERSION_PAGE_SIZE,
  type Conversation,
  type ConversationMember,
  type listConversationVersionsEndpoint,
  type SendPermission,
} from '@wardroom/contracts/chat';
import type { EndpointResponse } from '@wardroom/contracts/common';
import { and, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { publicProfileColumns, users } from '../account/tables';
import type { ServerContext } from '../context';
import { blocks, chatConsents } from '../discovery/tables';
import { matchUnreadMessages, matchVisibleMessages } from './message-visibility';
import { decodeMessages } from './messages/message-rows';
import { getPreferences } from './preferences';
import { conversations, memberships, messages, type ConversationRow } from './tables';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

// For an EXISTS, PostgreSQL could hash every consent instead of looking up one.
const sendPermission = sql<SendPermission>`CASE
  WHEN ${conversations.kind} <> 'direct' THEN 'allowed'
  WHEN member_summary.member_count < 2 THEN 'peer_deleted'
  WHEN (
    SELECT true FROM ${chatConsents}
    WHERE ${chatConsents.userId} = ${conversations.fixedMemberIds}[1]
      AND ${chatConsents.peerId} = ${conversations.fixedMemberIds}[2]
    LIMIT 1
  ) THEN 'allowed'
  ELSE 'request_required'
END`;

/** The members of each conversation of `memberships`, as that membership's user sees them. */
const memberSummary = sql`(
  SELECT
    json_agg(
      json_build_object('id', profile.id, 'displayName', profile.display_name,
        'avatarId', profile.avatar_id, 'role', member.role)
      ORDER BY member.joined_at, member.user_id
    ) AS members,
    count(*) AS member_count,
    CASE WHEN bool_or(profile.read_receipts_enabled AND profile.id = ${memberships.userId})
      THEN min(coalesce(member.shared_read_at, member.joined_at))
        FILTER (WHERE profile.id <> ${memberships.userId})
    END AS read_by_all_at
  FROM ${memberships} member JOIN ${users} profile ON profile.id = member.user_id
  WHERE member.conversation_id = ${conversations.id}
) member_summary`;

const blockedUserIds = sql<string[]>`ARRAY(
  SELECT ${blocks.blockedId} FROM ${blocks}
  WHERE ${conversations.kind} = 'group' AND ${blocks.blockerId} = ${memberships.userId}
  ORDER BY 1
)`;

const versionFields = {
  sendPermission,
  // It covers whole rows, so that a new setting needs no change here.
  detailsHash: sql<string>`md5(concat(
    to_jsonb(${conversations}) - 'sequence' - 'last_message_at',
    to_jsonb(${memberships}) - 'last_read_at' - 'shared_read_at',
    member_summary.members, ${blockedUserIds}
  ))`,
  readByAllAt: sql`member_summary.read_by_all_at`.mapWith((time: string): string | null =>
    new Date(time).toISOString(),
  ),
};

function selectLastMessageId(now: Date | SQLWrapper): SQL<string | null> {
  return sql`(
    SELECT ${messages.id} FROM ${messages} WHERE ${matchVisibleMessages(memberships, now)}
    ORDER BY ${messages.createdAt} DESC LIMIT 1
  )`;
}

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
  const now = context.clock.now();
  const unreadCount = sql<number>`(
    SELECT count(*)::integer
    FROM (SELECT FROM ${messages} WHERE ${matchUnreadMessages(now)} LIMIT ${MAX_UNREAD_COUNT}) AS unread
  )`;
  const lastMessages = alias(messages, 'last_messages');
  // The one user in the preview who may no longer be a member.
  const namedUserId = sql`coalesce(
    ${lastMessages.senderId},
    (${lastMessages.systemEvent} -> 'userIds' ->> 0)::uuid,
    (${lastMessages.systemEvent} ->> 'actorId')::uuid
  )`;
  const rows = await database
    .select({
      conversation: conversations,
      membership: memberships,
      lastMessage: lastMessages,
      lastMessageSender: publicProfileColumns,
      members: sql<ConversationMember[]>`member_summary.members`,
      blockedUserIds,
      ...versionFields,
      unreadCount,
    })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .crossJoinLateral(memberSummary)
    .leftJoin(lastMessages, eq(lastMessages.id, selectLastMessageId(now)))
    .leftJoin(users, eq(users.id, namedUserId))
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
    expiryDays: conversation.expiryDays,
    sequence: conversation.sequence,
    lastMessage: decodedMessages.find(message => message.id === lastMessage?.id) ?? null,
    lastMessageAt: (lastMessage?.createdAt ?? membership.joinedAt).toISOString(),
    joinedAt: membership.joinedAt.toISOString(),
    lastReadAt: membership.lastReadAt.toISOString(),
  }));
}

/** Every reconnection runs this query, and building and planning it cost more than running it. */
export function prepareVersionQuery({
  database,
  clock,
}: ServerContext): (
  userId: string,
  cursor?: string,
) => Promise<EndpointResponse<typeof listConversationVersionsEndpoint>> {
  const query = database
    .select({
      id: conversations.id,
      sequence: conversations.sequence,
      lastReadAt: memberships.lastReadAt,
      lastMessageId: selectLastMessageId(sql.placeholder('now')),
      ...versionFields,
    })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .crossJoinLateral(memberSummary)
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        gt(memberships.conversationId, sql.placeholder('cursor')),
      ),
    )
    .orderBy(memberships.conversationId)
    .limit(VERSION_PAGE_SIZE)
    .prepare('list_conversation_versions');

  return async (userId, cursor = NIL_UUID) => {
    const serverTime = clock.now().toISOString();
    const rows = await query.execute({ userId, cursor, now: serverTime });
    const versions = rows.map(row => ({ ...row, lastReadAt: row.lastReadAt.toISOString() }));
    return { serverTime, versions, nextCursor: versions[VERSION_PAGE_SIZE - 1]?.id ?? null };
  };
}
