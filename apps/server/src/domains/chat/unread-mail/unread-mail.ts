import { UNREAD_MAIL_DELAY_MS } from '@wardroom/contracts/account';
import { and, eq, gt, isNotNull, isNull, lte, notExists, or } from 'drizzle-orm';
import { z } from 'zod';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { Executor } from '../../../infrastructure/database/connection';
import { enqueueJob } from '../../../infrastructure/jobs/jobs';
import { renderMail } from '../../../infrastructure/mail/layout';
import { isRejectedAddressError } from '../../../infrastructure/mail/mailer';
import { users } from '../../account/tables';
import { getUnsubscribeUrl } from '../../account/unsubscribe';
import type { ServerContext } from '../../context';
import { matchMentions, matchUnreadMessages } from '../message-visibility';
import { conversations, memberships, messages } from '../tables';
import { matchConnectedUsers } from './presence';
import { unreadMailCursor, userPresence } from './tables';

/** With graphile-worker's backoff, the last attempt is about 80 minutes after the first. */
const MAX_DELIVERY_ATTEMPTS = 9;

export const sendUnreadMailJob = {
  name: 'send_unread_mail',
  payloadSchema: z.object({ userId: z.uuid() }),
};

const acceptsUnreadMail = and(eq(users.unreadEmailsEnabled, true), isNull(users.suspendedAt));

function listRecipients(
  executor: Executor,
  checkedThrough: Date,
  dueThrough: Date,
  now: Date,
): Promise<{ userId: string }[]> {
  const isDirect = eq(conversations.kind, 'direct');
  const isUnmuted = or(isNull(memberships.mutedUntil), lte(memberships.mutedUntil, now));
  const connectedOrMailedUsers = executor
    .select({ userId: userPresence.userId })
    .from(userPresence)
    .where(
      and(
        eq(userPresence.userId, users.id),
        or(matchConnectedUsers(now), userPresence.isUnreadMailSent),
      ),
    );
  return executor
    .selectDistinct({ userId: users.id })
    .from(conversations)
    .innerJoin(memberships, eq(memberships.conversationId, conversations.id))
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(messages, matchUnreadMessages(now))
    .where(
      and(
        gt(conversations.lastMessageAt, checkedThrough),
        gt(messages.createdAt, checkedThrough),
        lte(messages.createdAt, dueThrough),
        // Implied by the next condition, but applied before a message is joined with each member.
        or(isDirect, isNotNull(messages.mentions)),
        // A mention overrides mute, as it does for notifications.
        or(and(isDirect, isUnmuted), matchMentions(users.id)),
        acceptsUnreadMail,
        notExists(connectedOrMailedUsers),
      ),
    )
    .orderBy(users.id);
}

/** Messages from before the first call, which is the upgrade, are never checked. */
export async function initializeCursor({ database, clock }: ServerContext): Promise<void> {
  await database
    .insert(unreadMailCursor)
    .values({ checkedThrough: clock.now() })
    .onConflictDoNothing();
}

/** Checks each message once, when it is `UNREAD_MAIL_DELAY_MS` old. One instance holds the cursor. */
export function enqueueUnreadMails({ database, clock }: ServerContext): Promise<void> {
  return database.transaction(async transaction => {
    const now = clock.now();
    const dueThrough = addMilliseconds(now, -UNREAD_MAIL_DELAY_MS);
    const [cursor] = await transaction
      .select()
      .from(unreadMailCursor)
      .for('update', { skipLocked: true });
    if (!cursor || cursor.checkedThrough >= dueThrough) return;

    const recipients = await listRecipients(transaction, cursor.checkedThrough, dueThrough, now);
    for (const { userId } of recipients) {
      await transaction
        .insert(userPresence)
        .values({ userId, isUnreadMailSent: true })
        .onConflictDoUpdate({ target: userPresence.userId, set: { isUnreadMailSent: true } });
      await enqueueJob(
        transaction,
        sendUnreadMailJob,
        { userId },
        { maxAttempts: MAX_DELIVERY_ATTEMPTS },
      );
    }
    await transaction.update(unreadMailCursor).set({ checkedThrough: dueThrough });
  });
}

/** The e-mail names no sender or conversation, and quotes no text. */
export async function sendUnreadMail(
  { database, config, mailer, logger }: ServerContext,
  userId: string,
): Promise<void> {
  const [user] = await database
    .select({ email: users.email })
    .from(users)
    .innerJoin(userPresence, eq(userPresence.userId, users.id))
    // The flag is cleared if the user has connected while the job was retried.
    .where(and(eq(users.id, userId), acceptsUnreadMail, userPresence.isUnreadMailSent));
  if (!user?.email) return;
  const mail = await renderMail({
    to: user.email,
    subject: 'You have unread messages in Wardroom',
    heading: 'You have unread messages',
    paragraphs: [
      'Someone wrote to you or mentioned you while you were away. Open Wardroom on your phone to read it.',
    ],
    footnote: 'We won’t send another of these until you’ve opened Wardroom.',
    unsubscribeUrl: getUnsubscribeUrl(config, userId, 'unreadEmailsEnabled'),
  });
  await mailer.sendMail(mail).catch((error: unknown) => {
    if (!isRejectedAddressError(error)) throw error;
    logger.warn({ error, userId }, 'unread mail recipient was rejected');
  });
}
