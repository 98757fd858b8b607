import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';
import type { ServerContext } from '../context';
import { notifyMembers } from './events';
import {
  lockConversation,
  lockGroup,
  requireConsent,
  requireMembership,
  updateConversation,
} from './membership';
import { postSystemMessage } from './system-messages';
import type { ConversationRow, MessageRow } from './tables';

interface AiSetting<ActorId = string> {
  conversationId: string;
  actorId: ActorId;
  isEnabled: boolean;
}

/** Either user of a direct conversation can change its settings, and the admins of a group. */
async function lockSettings(
  transaction: Executor,
  conversationId: string,
  actorId: string,
): Promise<ConversationRow> {
  const conversation = await lockConversation(transaction, conversationId);
  if (conversation.kind !== 'direct')
    return lockGroup(transaction, conversationId, actorId, 'admin');
  await requireMembership(transaction, conversationId, actorId);
  return conversation;
}

export function postAiNotice(
  context: ServerContext,
  transaction: Executor,
  { conversationId, actorId, isEnabled }: AiSetting<string | null>,
): Promise<MessageRow> {
  return postSystemMessage(context, transaction, {
    conversationId,
    event: { kind: 'ai_changed', actorId, isEnabled },
    body: isEnabled
      ? 'AI is on. New messages can be sent to the AI model when someone here asks.'
      : 'AI was turned off',
  });
}

async function requireAiPermitted(
  { aiClient }: ServerContext,
  transaction: Executor,
  conversation: ConversationRow,
  actorId: string,
): Promise<void> {
  if (!aiClient) throw new AppError('ai_unavailable', 'no AI model is configured');
  if (conversation.expiryDays)
    throw new AppError('ai_messages_disappear', `expiryDays is ${conversation.expiryDays}`);
  await requireConsent(transaction, conversation, actorId);
}

export async function updateAiSetting(
  context: ServerContext,
  transaction: Executor,
  setting: AiSetting,
): Promise<void> {
  const { conversationId, actorId, isEnabled } = setting;
  const conversation = await lockSettings(transaction, conversationId, actorId);
  if (isEnabled === (conversation.aiEnabledAt !== null)) return;
  if (isEnabled) await requireAiPermitted(context, transaction, conversation, actorId);

  const notice = await postAiNotice(context, transaction, setting);
  await updateConversation(transaction, conversationId, {
    aiEnabledAt: isEnabled ? notice.createdAt : null,
  });
  await notifyMembers(transaction, conversationId);
}

export function setConversationAi(context: ServerContext, setting: AiSetting): Promise<void> {
  return context.database.transaction(transaction =>
    updateAiSetting(context, transaction, setting),
  );
}

/** Messages keep the expiry that they were sent with. */
export function setMessageExpiry(
  context: ServerContext,
  userId: string,
  conversationId: string,
  expiryDays: number | null,
): Promise<void> {
  return context.database.transaction(async transaction => {
    const conversation = await lockSettings(transaction, conversationId, userId);
    await requireConsent(transaction, conversation, userId);
    if (conversation.expiryDays === expiryDays) return;
    // AI is unavailable with disappearing messages.
    await updateAiSetting(context, transaction, {
      conversationId,
      actorId: userId,
      isEnabled: false,
    });

    await updateConversation(transaction, conversationId, { expiryDays });
    await postSystemMessage(context, transaction, {
      conversationId,
      event: { kind: 'expiry_changed', actorId: userId, expiryDays },
      body: `Disappearing messages were turned ${expiryDays ? 'on' : 'off'}`,
    });
    await notifyMembers(transaction, conversationId);
  });
}
