import { eq } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import type { ServerContext } from '../context';
import { updateAiSetting } from './ai-setting';
import { notifyMembers } from './events';
import { lockConversation, requireConsent, requireMembership } from './membership';
import { postSystemMessage } from './system-messages';
import { conversations } from './tables';

/** Messages keep the expiry that they were sent with. */
export function setMessageExpiry(
  context: ServerContext,
  userId: string,
  conversationId: string,
  expiryDays: number | null,
): Promise<void> {
  return context.database.transaction(async transaction => {
    const conversation = await lockConversation(transaction, conversationId);
    const { role } = await requireMembership(transaction, conversationId, userId);
    if (conversation.kind === 'group' && role !== 'admin')
      throw new AppError('forbidden', `the caller is not an admin of group ${conversationId}`);
    await requireConsent(transaction, conversation, userId);
    if (conversation.expiryDays === expiryDays) return;
    // AI is unavailable with disappearing messages.
    await updateAiSetting(context, transaction, {
      conversationId,
      actorId: userId,
      isEnabled: false,
    });

    await transaction
      .update(conversations)
      .set({ expiryDays })
      .where(eq(conversations.id, conversationId));
    await postSystemMessage(context, transaction, {
      conversationId,
      event: { kind: 'expiry_changed', actorId: userId, expiryDays },
      body: `Disappearing messages were turned ${expiryDays ? 'on' : 'off'}`,
    });
    await notifyMembers(transaction, conversationId);
  });
}
