import { Readable } from 'node:stream';
import { CHANGE_PAGE_SIZE } from '@wardroom/contracts/chat';
import { and, eq, gt, inArray, isNull, ne, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../account/tables';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import type { ExportEntry, UserDataHandler } from '../domain-module';
import { notifyProfileChanged } from './events';
import { removeGroupPhotos } from './groups';
import { removeMember } from './member-changes';
import { lockConversations } from './membership';
import { eraseUserContent, republishSystemMessages } from './messages/bulk-erasure';
import { decodeMessages } from './messages/message-rows';
import { conversations, hiddenMessages, memberships, messages, type MessageRow } from './tables';

function selectJoinedIds(executor: Executor, userId: string): SQLWrapper {
  return executor
    .select({ id: memberships.conversationId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
}

/** The user's conversations, and those that the user has written in and left. */
function matchInvolvedConversations(executor: Executor, userId: string): SQL {
  const idsBySentMessage = executor
    .select({ id: messages.conversationId })
    .from(messages)
    .where(eq(messages.senderId, userId));
  return sql`${conversations.id} IN (${selectJoinedIds(executor, userId)} UNION ${idsBySentMessage})`;
}

/** The user's messages are hidden from now on, and `purgeUser` erases them without a long lock. */
async function detachUser(transaction: Executor, userId: string, now: Date): Promise<void> {
  const conversationIds = await lockConversations(
    transaction,
    inArray(conversations.id, selectJoinedIds(transaction, userId)),
  );
  await removeMember(transaction, conversationIds, userId, now);
  await removeGroupPhotos(transaction, userId);
  await transaction.delete(hiddenMessages).where(eq(hiddenMessages.userId, userId));
}

/** Yields pages of JSON lines, one for each message that the user, or the user's assistant, wrote. */
async function* generateMessageLines(
  context: ServerContext,
  userId: string,
  conversationIds: string[],
): AsyncGenerator<string> {
  const isExported = and(
    eq(messages.state, 'sent'),
    or(eq(messages.senderId, userId), and(isNull(messages.senderId), isNull(messages.systemEvent))),
  );
  for (const conversationId of conversationIds) {
    let rows: MessageRow[] = [];
    do {
      const isAfterPage = gt(messages.sequence, rows.at(-1)?.sequence ?? 0);
      rows = await context.database
        .select()
        .from(messages)
        .where(and(eq(messages.conversationId, conversationId), isAfterPage, isExported))
        .orderBy(messages.sequence)
        .limit(CHANGE_PAGE_SIZE);
      const page = await decodeMessages(context, rows);
      yield page.map(message => `${JSON.stringify(message)}\n`).join('');
    } while (rows.length === CHANGE_PAGE_SIZE);
  }
}

async function exportUser(context: ServerContext, userId: string): Promise<ExportEntry[]> {
  // A group may have been renamed since the user left it.
  const name = sql`CASE WHEN ${memberships.userId} IS NOT NULL THEN ${conversations.name} END`;
  const rows = await context.database
    .select({
      id: conversations.id,
      kind: conversations.kind,
      name,
      peer: { id: users.id, displayName: users.displayName },
      membership: memberships,
    })
    .from(conversations)
    .leftJoin(
      memberships,
      and(eq(memberships.conversationId, conversations.id), eq(memberships.userId, userId)),
    )
    .leftJoin(
      users,
      and(sql`${users.id} = ANY(${conversations.fixedMemberIds})`, ne(users.id, userId)),
    )
    .where(matchInvolvedConversations(context.database, userId));
  const conversationIds = rows.map(row => row.id);
  const reactions = await context.database
    .select({
      messageId: messages.id,
      conversationId: messages.conversationId,
      emoji: sql`${messages.reactions} ->> ${userId}::text`,
    })
    .from(messages)
    .where(sql`${messages.reactions} ? ${userId}`);
  return [
    { path: 'conversations.json', json: rows },
    { path: 'reactions.json', json: reactions },
    {
      path: 'messages.jsonl',
      openStream: () =>
        Readable.from(generateMessageLines(context, userId, conversationIds), {
          objectMode: false,
        }),
    },
  ];
}

/** Covers the assistant conversation too. Tombstones stay, so that offline devices erase their copies. */
export function createChatUserDataHandler(context: ServerContext): UserDataHandler {
  return {
    notifyProfileChanged,
    detachUser: (transaction, userId) => detachUser(transaction, userId, context.clock.now()),
    async purgeUser(userId) {
      await eraseUserContent(context.database, userId);
      await republishSystemMessages(context.database, userId);
    },
    exportUser: userId => exportUser(context, userId),
  };
}
