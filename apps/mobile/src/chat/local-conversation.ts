import { isArchived, isMuted } from '@wardroom/contracts/chat';
import type { PublicProfile } from '@wardroom/contracts/common';
import type { LocalConversation } from '../database/chat/conversation-record';
import type { LocalMessage } from './local-message';

export type { LocalConversation };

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
  | 'expiryDays'
  | 'blockedUserIds'
>;

export function selectDetails(conversation: LocalConversation): ConversationDetails {
  const { id, kind, name, avatarId, members, formerMembers } = conversation;
  const { teamId, aiEnabledAt, sendPermission, expiryDays, blockedUserIds } = conversation;
  const settings = { teamId, aiEnabledAt, sendPermission, expiryDays, blockedUserIds };
  return { id, kind, name, avatarId, members, formerMembers, ...settings };
}

export function getLastActivityMs({ lastMessage, joinedAt }: LocalConversation): number {
  return lastMessage?.createdAtMs ?? Date.parse(joinedAt);
}

/** A row of release 1.0.0 has no `lastSentAtMs`. */
export function getLastSentAtMs(conversation: LocalConversation): number {
  return conversation.lastSentAtMs ?? getLastActivityMs(conversation);
}

/** True until a first sync has stored the first unread message. `unreadCount` is too low until then. */
export function lacksUnreadMessages(conversation: LocalConversation): boolean {
  return conversation.hadOlderUnread && conversation.historyStartMs > conversation.lastReadAtMs;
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

/** An unread mention unarchives a muted conversation too. */
export function isArchivedConversation(conversation: LocalConversation, nowMs: number): boolean {
  const { hasUnreadMention } = conversation;
  const preferences = hasUnreadMention ? { ...conversation, mutedUntil: null } : conversation;
  return isArchived(preferences, getLastSentAtMs(conversation), nowMs);
}

/** For badges. A muted conversation counts as one message, and only while it has an unread mention. */
export function countUnreadMessages(conversations: LocalConversation[], nowMs: number): number {
  return conversations
    .filter(
      conversation =>
        isListedConversation(conversation) && !isArchivedConversation(conversation, nowMs),
    )
    .map(conversation =>
      isMuted(conversation, nowMs)
        ? Number(conversation.hasUnreadMention)
        : conversation.unreadCount,
    )
    .reduce((total, count) => total + count, 0);
}

export function isFromBlockedUser(
  { blockedUserIds }: Pick<LocalConversation, 'blockedUserIds'>,
  { senderId }: LocalMessage,
): boolean {
  return senderId !== null && blockedUserIds.includes(senderId);
}

/** The other user of a direct conversation. */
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
