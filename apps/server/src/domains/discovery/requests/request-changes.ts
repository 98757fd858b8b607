import { and, eq, or } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { lockAccount } from '../../account/locks';
import type { ServerContext } from '../../context';
import type { Executor } from '../../../infrastructure/database/connection';
import { hasBlockBetween } from '../blocks';
import { notifyContactsUpdated } from '../contacts';
import type { DiscoveryContext } from '../context';
import { chatRequests, type ChatRequestRow } from '../tables';
import { lockUserPair } from '../user-pair';
import { matchOpenRequests, matchUnacceptedRequests } from './expiry';

function createNotFoundError(requestId: string): AppError {
  return new AppError('not_found', `request ${requestId} is not pending for the caller`);
}

/** Returns the id of the pair's direct conversation. Requires the pair's lock. */
export async function markRequestAccepted(
  { clock, ensureDirectConversation }: DiscoveryContext,
  transaction: Executor,
  { id, fromId, toId }: ChatRequestRow,
): Promise<string> {
  const { rowCount } = await transaction
    .update(chatRequests)
    .set({ state: 'accepted' })
    .where(and(eq(chatRequests.id, id), eq(chatRequests.isWithdrawn, false)));
  if (rowCount === 0) throw createNotFoundError(id);
  await notifyContactsUpdated(transaction, [fromId, toId]);
  return ensureDirectConversation(transaction, toId, fromId, clock.now());
}

/** Accepting again returns the same conversation, so a client may retry after a lost response. */
export function acceptChatRequest(
  context: DiscoveryContext,
  userId: string,
  requestId: string,
): Promise<{ conversationId: string }> {
  return context.database.transaction(async transaction => {
    const isAcceptable = or(
      matchOpenRequests(context.clock.now()),
      eq(chatRequests.state, 'accepted'),
    );
    const [request] = await transaction
      .select()
      .from(chatRequests)
      .where(and(eq(chatRequests.id, requestId), eq(chatRequests.toId, userId), isAcceptable));
    if (!request) throw createNotFoundError(requestId);
    const sender = await lockUserPair(transaction, userId, request.fromId);
    if (!sender || (await hasBlockBetween(transaction, userId, sender.id)))
      throw createNotFoundError(requestId);
    return { conversationId: await markRequestAccepted(context, transaction, request) };
  });
}

/** Declines an incoming request, or undoes that. Its sender is not notified. */
export async function setIncomingRequestState(
  { database, clock }: ServerContext,
  userId: string,
  requestId: string,
  state: 'declined' | 'pending',
): Promise<void> {
  const isOpen = matchOpenRequests(clock.now());
  const { rowCount } = await database
    .update(chatRequests)
    .set({ state })
    .where(and(eq(chatRequests.id, requestId), eq(chatRequests.toId, userId), isOpen));
  if (rowCount === 0) throw createNotFoundError(requestId);
  await notifyContactsUpdated(database, [userId]);
}

/** Withdrawing again succeeds. */
export function withdrawChatRequest(
  { database, clock }: ServerContext,
  userId: string,
  requestId: string,
): Promise<void> {
  return database.transaction(async transaction => {
    await lockAccount(transaction, userId);
    const isOwn = and(eq(chatRequests.id, requestId), eq(chatRequests.fromId, userId));
    const [request] = await transaction
      .update(chatRequests)
      .set({ isWithdrawn: true, encryptedNote: null })
      .where(and(isOwn, matchUnacceptedRequests(clock.now())))
      .returning();
    if (!request) throw createNotFoundError(requestId);
    await notifyContactsUpdated(transaction, [userId, request.toId]);
  });
}
