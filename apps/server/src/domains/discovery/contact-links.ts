import { buildPath, type PublicProfile } from '@wardroom/contracts/common';
import {
  getContactPageEndpoint,
  type ContactLink,
  type ProfileWithBio,
} from '@wardroom/contracts/discovery';
import { eq } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import type { Executor } from '../../infrastructure/database/connection';
import { getFirstRow } from '../../infrastructure/database/rows';
import { decryptText, encryptText } from '../../infrastructure/encryption/text-cipher';
import { generateToken, hashToken } from '../../infrastructure/encryption/tokens';
import { lockAccount } from '../account/locks';
import { publicProfileColumns, users } from '../account/tables';
import type { ServerContext } from '../context';
import { findBio } from './bios';
import { notifyContactsUpdated } from './contacts';
import { contactLinks } from './tables';

export function ensureContactLink(
  { database, keyring, config }: ServerContext,
  userId: string,
): Promise<ContactLink> {
  return database.transaction(async transaction => {
    await lockAccount(transaction, userId);
    const newToken = generateToken();
    const { encryptedToken } = await transaction
      .insert(contactLinks)
      .values({
        userId,
        tokenHash: hashToken(newToken),
        encryptedToken: encryptText(keyring, newToken, userId),
      })
      // DO NOTHING would return no row for an existing link.
      .onConflictDoUpdate({ target: contactLinks.userId, set: { userId } })
      .returning()
      .then(getFirstRow);
    const token = decryptText(keyring, encryptedToken, userId);
    return { url: config.PUBLIC_URL + buildPath(getContactPageEndpoint.path, { token }) };
  });
}

export async function revokeContactLink(executor: Executor, userId: string): Promise<void> {
  await executor.delete(contactLinks).where(eq(contactLinks.userId, userId));
  await notifyContactsUpdated(executor, [userId]);
}

export async function findLinkOwner(
  executor: Executor,
  token: string,
): Promise<PublicProfile | undefined> {
  const [owner] = await executor
    .select(publicProfileColumns)
    .from(contactLinks)
    .innerJoin(users, eq(users.id, contactLinks.userId))
    .where(eq(contactLinks.tokenHash, hashToken(token)));
  return owner;
}

/** Ignores blocks: the link's web page is public, so a different result would reveal one. */
export async function lookUpContactLink(
  context: ServerContext,
  token: string,
): Promise<ProfileWithBio> {
  const owner = await findLinkOwner(context.database, token);
  if (!owner) throw new AppError('contact_link_invalid', 'body.token names no contact link');
  return { ...owner, bio: await findBio(context, owner.id) };
}
