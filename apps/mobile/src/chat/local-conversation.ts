import { conversationSchema } from '@wardroom/contracts/chat';
import { publicProfileSchema, type PublicProfile } from '@wardroom/contracts/common';
import { z } from 'zod';
import { localMessageSchema } from './local-message';

export const localConversationSchema = conversationSchema
  .pick({ id: true, kind: true, name: true, members: true, sendPermission: true, joinedAt: true })
  .extend({
    avatarId: z.string().nullable().default(null),
    teamId: z.string().nullable().default(null),
    aiEnabledAt: z.string().nullable().default(null),
    mutedUntil: z.string().nullable().default(null),
    isPinned: z.boolean().default(false),
    archivedThrough: z.string().nullable().default(null),
    /** People whose stored messages still need a name. */
    formerMembers: z.array(publicProfileSchema),
    /** Every change up to this sequence number has been applied. */
    cursor: z.number(),
    /** Every message from this time on is stored. It is 0 when the whole history is. */
    historyStartMs: z.number(),
    lastReadAtMs: z.number(),
    /** The last message read on this device, kept until the server can be told. */
    lastReadMessageId: z.string().nullable(),
    /** Derived from the stored messages on every write, as is `unreadCount`. It may be unsent. */
    lastMessage: localMessageSchema.nullable(),
    unreadCount: z.number(),
  });
export type LocalConversation = z.infer<typeof localConversationSchema>;

/** The part of a conversation that a new message does not change. */
export type ConversationDetails = Pick<
  LocalConversation,
  | 'id'
  | 'kind'
  | 'name'
  | 'avatarId'
  | 'teamId'
  | 'aiEnabledAt'
  | 'members'
  | 'formerMembers'
  | 'sendPermission'
>;

export function getLastActivityMs({ lastMessage, joinedAt }: LocalConversation): number {
  return lastMessage?.createdAtMs ?? Date.parse(joinedAt);
}

/** Most recent first. */
export function sortConversations(conversations: LocalConversation[]): LocalConversation[] {
  return [...conversations].sort(
    (left, right) => getLastActivityMs(right) - getLastActivityMs(left),
  );
}

/** The assistant has its own card, and counts towards no badge. */
export function isListedConversation({ kind }: LocalConversation): boolean {
  return kind !== 'ai';
}

export function countUnreadMessages(conversations: LocalConversation[]): number {
  return conversations
    .filter(isListedConversation)
    .reduce((total, { unreadCount }) => total + unreadCount, 0);
}

/** The other person of a direct conversation. */
export function findPeer(
  { kind, members }: ConversationDetails,
  userId: string,
): PublicProfile | undefined {
  return kind === 'direct' ? members.find(({ id }) => id !== userId) : undefined;
}

export function findSender(
  { members, formerMembers }: ConversationDetails,
  senderId: string | null,
): PublicProfile | undefined {
  const isSender = ({ id }: PublicProfile): boolean => id === senderId;
  return members.find(isSender) ?? formerMembers.find(isSender);
}

/** The `profiles` that are not in `members`. Of two profiles with one id, the later is kept. */
export function selectFormerMembers(
  profiles: PublicProfile[],
  members: PublicProfile[],
): PublicProfile[] {
  const profilesById = new Map(profiles.map(profile => [profile.id, profile]));
  for (const { id } of members) profilesById.delete(id);
  return [...profilesById.values()];
}
