import { eq, inArray } from 'drizzle-orm';
import { decryptText, encryptText } from '../../infrastructure/encryption/text-cipher';
import { lockAccount } from '../account/locks';
import type { ServerContext } from '../context';
import { notifyContactsUpdated } from './contacts';
import { bios } from './tables';

/** The result omits the users who have no bio. */
export async function loadBios(
  { database, keyring }: ServerContext,
  userIds: string[],
): Promise<Map<string, string>> {
  const rows = await database.select().from(bios).where(inArray(bios.userId, userIds));
  return new Map(
    rows.map(row => [row.userId, decryptText(keyring, row.encryptedText, row.userId)]),
  );
}

export async function findBio(context: ServerContext, userId: string): Promise<string | undefined> {
  return (await loadBios(context, [userId])).get(userId);
}

export function setBio(
  { database, keyring }: ServerContext,
  userId: string,
  text: string,
): Promise<void> {
  return database.transaction(async transaction => {
    await lockAccount(transaction, userId);
    await transaction.delete(bios).where(eq(bios.userId, userId));
    if (text)
      await transaction
        .insert(bios)
        .values({ userId, encryptedText: encryptText(keyring, text, userId) });
    await notifyContactsUpdated(transaction, [userId]);
  });
}
