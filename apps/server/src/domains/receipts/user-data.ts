import type { Receipt } from '@wardroom/contracts/receipts';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { UserDataHandler } from '../domain-module';
import { listReceiptChanges } from './changes';
import { receipts, receiptSequences, receiptTombstones } from './tables';

async function listAllReceipts(context: ServerContext, ownerId: string): Promise<Receipt[]> {
  let page = await listReceiptChanges(context, ownerId, 0);
  const allReceipts = page.receipts;
  while (page.hasMore) {
    page = await listReceiptChanges(context, ownerId, page.cursor);
    allReceipts.push(...page.receipts);
  }
  return allReceipts;
}

/** The attachments domain exports and purges the files. */
export function createReceiptsUserDataHandler(context: ServerContext): UserDataHandler {
  const { database } = context;
  return {
    async purgeUser(userId) {
      await database.delete(receipts).where(eq(receipts.ownerId, userId));
      await database.delete(receiptTombstones).where(eq(receiptTombstones.ownerId, userId));
      await database.delete(receiptSequences).where(eq(receiptSequences.ownerId, userId));
    },
    async exportUser(userId) {
      return [{ path: 'receipts.json', json: await listAllReceipts(context, userId) }];
    },
  };
}
