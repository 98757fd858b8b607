import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wardroom/contracts/common';
import {
  PENDING_REQUESTS_PER_DAY,
  type NewChatRequest,
  type RequestNewEvent,
  type SendRequestResult,
} from '@wardroom/contracts/discovery';
import { and, eq, gte, inArray } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import type { Executor } from '../../../infrastructure/database/connection';
import { encryptText } from '../../../infrastructure/encryption/text-cipher';
import { broadcastDataChange } from '../../../infrastructure/realtime/broadcast';
import { hasBlockBetween } from '../blocks';
import { findLinkOwner } from '../contact-links';
import { notifyContactsUpdated } from '../contacts';
import type { DiscoveryContext } from '../context';
import { chatRequests, type ChatRequestRow } from '../tables';
import { lockUserPair } from '../user-pair';
import { markRequestAccepted } from './request-changes';
import { deleteExpiredRequests, matchUnacceptedRequests } from './expiry';

/** One error for every cause, so that it does not reveal a block. */
function createUnavailableError(): AppError {
  return new AppError('recipient_unavailable', 'toId cannot receive a request from the caller');
}

/** Deletes the pair's expired requests, which frees their unique key, and lists the rest in order. */
async function prunePairRequests(
  transaction: Executor,
  pairIds: [string, string],
  now: Date,
): Promise<ChatRequestRow[]> {
  const isInPair = and(inArray(chatRequests.fromId, pairIds), inArray(chatRequests.toId, pairIds));
  await deleteExpiredRequests(transaction, now, isInPair);
  return transaction.select().from(chatRequests).where(isInPair).orderBy(chatRequests.createdAt);
}

async function enforceDailyQuota(transaction: Executor, fromId: string, now: Date): Promise<void> {
  const utcDayStart = new Date(now.getTime() - (now.getTime() % DAY_MS));
  const pendingCount = await transaction.$count(
    chatRequests,
    and(
      eq(chatRequests.fromId, fromId),
      gte(chatRequests.createdAt, utcDayStart),
      matchUnacceptedRequests(now),
    ),
  );
  if (pendingCount >= PENDING_REQUESTS_PER_DAY)
    throw new AppError(
      'request_limit_reached',
      `${pendingCount} requests sent today are unaccepted`,
    );
}

export function sendChatRequest(
  context: DiscoveryContext,
  fromId: string,
  { toId, note, contactToken }: NewChatRequest,
): Promise<SendRequestResult> {
  const { database, clock, keyring, findConversationId } = context;
  return database.transaction(async transaction => {
    const now = clock.now();
    const recipient = await lockUserPair(transaction, fromId, toId);
    const allRequests = await prunePairRequests(transaction, [fromId, toId], now);
    const requests = allRequests.filter(request => !request.isWithdrawn);
    const encryptNote = (id: string): Buffer | null =>
      note ? encryptText(keyring, note, id) : null;

    // Returned before the block check, because the sender's list also shows this request as pending.
    const earlierRequest = requests.find(request => request.fromId === fromId);
    if (earlierRequest && earlierRequest.state !== 'accepted') {
      const { id } = earlierRequest;
      // A retry after a lost response may carry an edited note.
      if (note !== undefined)
        await transaction
          .update(chatRequests)
          .set({ encryptedNote: encryptNote(id) })
          .where(eq(chatRequests.id, id));
      return { state: 'pending', requestId: id };
    }

    if (!recipient || (await hasBlockBetween(transaction, fromId, toId)))
      throw createUnavailableError();

    // Any other request is the recipient's own or an accepted one, so both users have consented.
    const [mutualRequest] = requests;
    if (mutualRequest) {
      const conversationId = await markRequestAccepted(context, transaction, mutualRequest);
      return { state: 'accepted', conversationId };
    }

    const isReachable =
      recipient.discoverable ||
      (contactToken && (await findLinkOwner(transaction, contactToken))?.id === toId) ||
      // Former teammates still share a conversation.
      (await findConversationId(transaction, [fromId, toId]));
    if (!isReachable) throw createUnavailableError();
    await enforceDailyQuota(transaction, fromId, now);

    // A resend inherits a decline, so that withdrawing is no way around one.
    const state = allRequests.findLast(request => request.fromId === fromId)?.state ?? 'pending';
    const requestId = randomUUID();
    const encryptedNote = encryptNote(requestId);
    await transaction
      .insert(chatRequests)
      .values({ id: requestId, fromId, toId, encryptedNote, state, createdAt: now });
    if (state === 'pending')
      await broadcastDataChange<RequestNewEvent>(transaction, [toId], {
        type: 'request.new',
        requestId,
      });
    await notifyContactsUpdated(transaction, [fromId]);
    return { state: 'pending', requestId };
  });
}
