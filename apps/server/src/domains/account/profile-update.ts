import {
  accountSwitchesSchema,
  type Account,
  type AccountUpdate,
} from '@wardroom/contracts/account';
import { eq } from 'drizzle-orm';
import { AppError } from '../../infrastructure/app-error';
import { recordAuditEvent } from '../../infrastructure/audit/audit-log';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import type { UserDataHandler } from '../domain-module';
import { broadcastDataChange } from '../../infrastructure/realtime/broadcast';
import { lockAccount } from './locks';
import { users } from './tables';

async function saveAiConsent(
  transaction: Executor,
  { id, hasAiConsent }: Account,
  now: Date,
): Promise<void> {
  await transaction
    .update(users)
    .set({ aiConsentAt: hasAiConsent ? now : null })
    .where(eq(users.id, id));
  await recordAuditEvent(transaction, {
    action: hasAiConsent ? 'ai_consent.granted' : 'ai_consent.withdrawn',
    actorId: id,
    createdAt: now,
  });
}

export function updateAccount(
  { database, clock }: ServerContext,
  handlers: UserDataHandler[],
  userId: string,
  update: AccountUpdate,
): Promise<Account> {
  const now = clock.now();
  return database.transaction(async transaction => {
    const previousUser = await lockAccount(transaction, userId);
    const updatedUser = { ...previousUser, ...update };
    const { displayName, discoverable, avatarId, hasAiConsent } = updatedUser;
    if (discoverable && !displayName)
      throw new AppError('invalid_request', 'body.discoverable: requires a displayName');

    await transaction
      .update(users)
      .set({ displayName, avatarId, ...accountSwitchesSchema.parse(updatedUser) })
      .where(eq(users.id, userId));
    if (avatarId !== previousUser.avatarId) {
      for (const handler of handlers)
        await handler.replaceAvatar?.(transaction, previousUser, avatarId);
    }
    if (hasAiConsent !== previousUser.hasAiConsent)
      await saveAiConsent(transaction, updatedUser, now);
    await broadcastDataChange(transaction, [userId], { type: 'account.updated' });
    if (displayName !== previousUser.displayName || avatarId !== previousUser.avatarId) {
      for (const handler of handlers) await handler.notifyProfileChanged?.(transaction, userId);
    }
    return updatedUser;
  });
}
