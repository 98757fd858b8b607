import { randomUUID } from 'node:crypto';
import type { Conversation, NewGroup } from '@wardroom/contracts/chat';
import { eq } from 'drizzle-orm';
import { lockUsers } from '../account/locks';
import type { ServerContext } from '../context';
import { requireContacts } from '../discovery/contacts';
import { getConversation } from './conversations';
import { notifyMembers } from './events';
import { grantAdminRole } from './member-changes';
import { insertMemberships, lockGroup } from './membership';
import { conversations } from './tables';

export async function createGroup(
  context: ServerContext,
  callerId: string,
  group: NewGroup,
): Promise<Conversation> {
  const now = context.clock.now();
  const memberIds = [...new Set(group.memberIds)];
  const id = group.id ?? randomUUID();
  await context.database.transaction(async transaction => {
    await lockUsers(transaction, [callerId, ...memberIds]);
    await requireContacts(transaction, callerId, memberIds);
    const { rowCount } = await transaction
      .insert(conversations)
      .values({ id, kind: 'group', name: group.name, createdBy: callerId, lastMessageAt: now })
      .onConflictDoNothing();
    if (rowCount === 0) return;
    await insertMemberships(transaction, id, [callerId, ...memberIds], now);
    await grantAdminRole(transaction, id, callerId);
    await notifyMembers(transaction, id);
  });
  return getConversation(context, callerId, id);
}

export function renameGroup(
  { database }: ServerContext,
  callerId: string,
  conversationId: string,
  name: string,
): Promise<void> {
  return database.transaction(async transaction => {
    await lockGroup(transaction, conversationId, callerId, 'admin');
    await transaction
      .update(conversations)
      .set({ name })
      .where(eq(conversations.id, conversationId));
    await notifyMembers(transaction, conversationId);
  });
}
