import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wardroom/contracts/common';
import { ensureDirectConversation } from '@wardroom/server/domains/chat/direct-conversations';
import { grantAdminRole } from '@wardroom/server/domains/chat/member-changes';
import { insertMemberships } from '@wardroom/server/domains/chat/membership';
import { createMessageSender } from '@wardroom/server/domains/chat/messages/sending';
import { editMessage, setReaction } from '@wardroom/server/domains/chat/messages/updates';
import { markConversationRead } from '@wardroom/server/domains/chat/read-state';
import { setConversationAi, setMessageExpiry } from '@wardroom/server/domains/chat/settings';
import { conversations } from '@wardroom/server/domains/chat/tables';
import type { ServerContext } from '@wardroom/server/domains/context';
import { addMilliseconds } from '@wardroom/server/infrastructure/clock';
import type { RunningServer } from '@wardroom/server/server';
import { storeAttachment } from '../store-attachment';
import { SAMPLE_CONVERSATIONS, type SampleConversation, type SampleMessage } from './chat-samples';
import type { SeedUsers } from './users';

const CONVERSATION_AGE_MS = 30 * DAY_MS;

/** A context whose clock is `ageMs` behind. */
export function backdateContext(context: ServerContext, ageMs: number): ServerContext {
  return { ...context, clock: { now: () => addMilliseconds(context.clock.now(), -ageMs) } };
}

async function insertConversation(
  { database, clock }: ServerContext,
  users: SeedUsers,
  { group, members }: SampleConversation,
): Promise<string> {
  const createdAt = addMilliseconds(clock.now(), -CONVERSATION_AGE_MS);
  const createdBy = users[members[0]].id;
  if (!group) return ensureDirectConversation(database, createdBy, users[members[1]].id, createdAt);
  const memberIds = members.map(member => users[member].id);
  await database
    .insert(conversations)
    .values({ ...group, kind: 'group', createdBy, lastMessageAt: createdAt });
  await insertMemberships(database, group.id, memberIds, createdAt);
  await grantAdminRole(database, group.id, createdBy);
  return group.id;
}

/** Resolves to the message's id. */
async function seedMessage(
  currentContext: ServerContext,
  users: SeedUsers,
  conversationId: string,
  [ageMs, sender, body, details = {}]: SampleMessage,
  previousId: string | undefined,
): Promise<string> {
  const { file, albumId, repliesToPrevious, editedBody, reactions = [] } = details;
  const context = backdateContext(currentContext, ageMs);
  const senderId = users[sender].id;
  const attachment =
    file &&
    (await storeAttachment(currentContext, {
      ownerId: senderId,
      purpose: 'message',
      name: file.name,
      content: await file.createContent(),
    }));
  const mentions = Object.values(users)
    .map(({ id, displayName }) => ({
      userId: id,
      offset: body.indexOf(`@${displayName}`),
      length: displayName.length + 1,
    }))
    .filter(({ offset }) => offset >= 0);
  const { id } = await createMessageSender(context)(senderId, {
    conversationId,
    clientId: randomUUID(),
    body,
    attachmentId: attachment?.id,
    replyToId: repliesToPrevious ? previousId : undefined,
    mentions,
    albumId,
  });
  if (editedBody) await editMessage(context, senderId, id, { body: editedBody });
  for (const [member, emoji] of reactions) await setReaction(context, users[member].id, id, emoji);
  return id;
}

async function seedConversation(
  context: ServerContext,
  users: SeedUsers,
  sample: SampleConversation,
): Promise<void> {
  const conversationId = await insertConversation(context, users, sample);
  const startContext = backdateContext(context, sample.messages[0]?.[0] ?? 0);
  const actorId = users[sample.members[0]].id;
  if (sample.expiryDays)
    await setMessageExpiry(startContext, actorId, conversationId, sample.expiryDays);
  if (sample.isAiEnabled)
    await setConversationAi(startContext, { conversationId, actorId, isEnabled: true });
  const messageIds: string[] = [];
  for (const message of sample.messages)
    messageIds.push(await seedMessage(context, users, conversationId, message, messageIds.at(-1)));
  for (const member of sample.members) {
    const messageId = messageIds.at(-1 - (sample.unreadCounts?.[member] ?? 0));
    await markConversationRead(context, users[member].id, { conversationId, messageId });
  }
}

export async function seedChat({ context }: RunningServer, users: SeedUsers): Promise<void> {
  for (const sample of SAMPLE_CONVERSATIONS) await seedConversation(context, users, sample);
}
