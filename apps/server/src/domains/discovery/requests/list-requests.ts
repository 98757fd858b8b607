import {
  REQUEST_LIFETIME_MS,
  type ChatRequest,
  type ChatRequestLists,
} from '@wardroom/contracts/discovery';
import { and, desc, eq, notInArray, type SQL } from 'drizzle-orm';
import { publicProfileColumns, users } from '../../account/tables';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { ServerContext } from '../../context';
import { decryptText } from '../../../infrastructure/encryption/text-cipher';
import { matchUnblockedPeers } from '../contacts';
import { blocks, chatRequests } from '../tables';
import { matchOpenRequests } from './expiry';

const COLUMNS_BY_DIRECTION = {
  incoming: { userColumn: chatRequests.toId, peerColumn: chatRequests.fromId },
  outgoing: { userColumn: chatRequests.fromId, peerColumn: chatRequests.toId },
};

/** `condition` may refer to `chatRequests`, and to the peer as `users`. */
export async function selectChatRequests(
  { database, keyring }: ServerContext,
  userId: string,
  direction: keyof ChatRequestLists,
  condition?: SQL,
): Promise<ChatRequest[]> {
  const { userColumn, peerColumn } = COLUMNS_BY_DIRECTION[direction];
  const rows = await database
    .select({ request: chatRequests, peer: publicProfileColumns })
    .from(chatRequests)
    .innerJoin(users, eq(users.id, peerColumn))
    .where(and(eq(userColumn, userId), eq(chatRequests.isWithdrawn, false), condition))
    .orderBy(desc(chatRequests.createdAt), chatRequests.id);
  return rows.map(({ request: { id, encryptedNote, createdAt }, peer }) => ({
    id,
    peer,
    note: encryptedNote && decryptText(keyring, encryptedNote, id),
    createdAt: createdAt.toISOString(),
    expiresAt: addMilliseconds(createdAt, REQUEST_LIFETIME_MS).toISOString(),
  }));
}

export async function listChatRequests(
  context: ServerContext,
  userId: string,
): Promise<ChatRequestLists> {
  const { database, clock } = context;
  const isOpen = matchOpenRequests(clock.now());
  const isUndecided = and(eq(chatRequests.state, 'pending'), matchUnblockedPeers(database, userId));
  // A request to a user who has blocked the sender stays listed, or it would reveal the block.
  const isNotBlockedByUser = notInArray(
    users.id,
    database.select({ id: blocks.blockedId }).from(blocks).where(eq(blocks.blockerId, userId)),
  );
  return {
    incoming: await selectChatRequests(context, userId, 'incoming', and(isOpen, isUndecided)),
    outgoing: await selectChatRequests(
      context,
      userId,
      'outgoing',
      and(isOpen, isNotBlockedByUser),
    ),
  };
}
