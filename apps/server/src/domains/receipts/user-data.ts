import type { Receipt } from '@wardroom/contracts/receipts';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { Database } from '../../infrastructure/database/connection';
import type { UserDataHandler } from '../domain-module';
import { listReceiptChanges } from './changes';
import { receipts, receiptSequences, receiptTombstones } from './tables';

async function listAllReceipts(database: Database, ownerId: string): Promise<Receipt[]> {
  let page = await listReceiptChanges(database, ownerId, 0);
  const allReceipts = page.receipts;
  while (page.hasMore) {
    page = await listReceiptChanges(database, ownerId, page.cursor);
    allReceipts.push(...page.receipts);
  }
  return allReceipts;
}

/** The attachments domain exports and purges the images. */
export function createReceiptsUserDataHandler({ database }: ServerContext): UserDataHandler {
  return {
    async purgeUser(userId) {
      await database.delete(receipts).where(eq(receipts.ownerId, userId));
      await database.delete(receiptTombstones).where(eq(receiptTombstones.ownerId, userId));
      await database.delete(receiptSequences).where(eq(receiptSequences.ownerId, userId));
    },
    async exportUser(userId) {
      return [{ path: 'receipts.json', json: await listAllReceipts(database, userId) }];
    },
  };
}
