import {
  applyPreferenceUpdate,
  type ConversationPreferences,
  type PreferenceUpdate,
} from '@wardroom/contracts/chat';
import type { ServerContext } from '../context';
import { notifyConversationUpdated } from './events';
import { lockConversation, matchMembership, requireMembership } from './membership';
import { memberships, type MembershipRow } from './tables';

export function getPreferences(membership: MembershipRow): ConversationPreferences {
  return {
    mutedUntil: membership.mutedUntil?.toISOString() ?? null,
    isPinned: membership.isPinned,
    archivedThrough: membership.archivedThrough?.toISOString() ?? null,
  };
}

export function updateConversationPreferences(
  { database, clock }: ServerContext,
  userId: string,
  conversationId: string,
  update: PreferenceUpdate,
): Promise<void> {
  return database.transaction(async transaction => {
    const { lastMessageAt } = await lockConversation(transaction, conversationId);
    const membership = await requireMembership(transaction, conversationId, userId);
    const { mutedUntil, isPinned, archivedThrough } = applyPreferenceUpdate(
      getPreferences(membership),
      update,
      lastMessageAt.getTime(),
      clock.now().getTime(),
    );
    await transaction
      .update(memberships)
      .set({
        mutedUntil: mutedUntil ? new Date(mutedUntil) : null,
        isPinned,
        archivedThrough: archivedThrough ? new Date(archivedThrough) : null,
      })
      .where(matchMembership(conversationId, userId));
    await notifyConversationUpdated(transaction, [userId], conversationId);
  });
}
