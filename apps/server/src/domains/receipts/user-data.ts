import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { UserDataHandler } from '../domain-module';
import { decryptReceipt } from './rows';
import { receipts, receiptSequences, receiptTombstones } from './tables';

/** The attachments domain exports and purges the files. */
export function createReceiptsUserDataHandler({
  database,
  keyring,
}: ServerContext): UserDataHandler {
  return {
    async purgeUser(userId) {
      await database.delete(receipts).where(eq(receipts.ownerId, userId));
      await database.delete(receiptTombstones).where(eq(receiptTombstones.ownerId, userId));
      await database.delete(receiptSequences).where(eq(receiptSequences.ownerId, userId));
    },
    async exportUser(userId) {
      const isOwned = eq(receipts.ownerId, userId);
      const rows = await database.select().from(receipts).where(isOwned).orderBy(receipts.sequence);
      return [{ path: 'receipts.json', json: rows.map(row => decryptReceipt(keyring, row)) }];
    },
  };
}
