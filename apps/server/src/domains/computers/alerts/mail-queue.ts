import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardroom/contracts/common';
import { ALERT_MAILS_PER_HOUR } from '@wardroom/contracts/computers';
import { TEAM_MANAGER_ROLES } from '@wardroom/contracts/teams';
import { and, desc, eq, gt, inArray, isNull, ne, sql } from 'drizzle-orm';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { Executor } from '../../../infrastructure/database/connection';
import { matchAnyId } from '../../../infrastructure/database/rows';
import { isRejectedAddressError } from '../../../infrastructure/mail/mailer';
import { waitWithTimeout } from '../../../infrastructure/timeout';
import { lockUsers } from '../../account/locks';
import { users } from '../../account/tables';
import { getUnsubscribeUrl } from '../../account/unsubscribe';
import type { ServerContext } from '../../context';
import { teamMembers } from '../../teams/tables';
import { alertMails, alerts, type AlertMailRow } from '../tables';
import { renderAlertMail } from './alert-mail';
import { loadAlerts } from './alert-views';

/** Collects the alerts of the next listings into a team's first e-mail. */
export const MAIL_BATCH_DELAY_MS = 10 * SECOND_MS;
/** Keeps one incident from using up the hour's e-mails in its first minute. */
export const TEAM_MAIL_INTERVAL_MS = 5 * MINUTE_MS;
/** Also the delay before a failed delivery is retried. */
export const MAIL_LEASE_MS = MINUTE_MS;
/** A slower delivery continues and counts as sent, so that the lease's end cannot repeat it. */
const ACKNOWLEDGEMENT_WAIT_MS = MAIL_LEASE_MS / 2;

function listRecipients(
  executor: Executor,
  teamId: string,
): Promise<{ id: string; email: string | null }[]> {
  return executor
    .select({ id: users.id, email: users.email })
    .from(teamMembers)
    .innerJoin(users, eq(users.id, teamMembers.userId))
    .where(
      and(
        eq(teamMembers.teamId, teamId),
        inArray(teamMembers.role, TEAM_MANAGER_ROLES),
        users.alertEmailsEnabled,
        isNull(users.suspendedAt),
      ),
    )
    .orderBy(users.id);
}

/** Adds the alert to each recipient's waiting e-mail, or begins one. */
export async function enqueueAlertMails(
  transaction: Executor,
  teamId: string,
  alertId: string,
  now: Date,
): Promise<void> {
  const nextAttemptAt = addMilliseconds(now, MAIL_BATCH_DELAY_MS);
  const mail = { teamId, alertIds: [alertId], createdAt: now, nextAttemptAt };
  const recipients = await listRecipients(transaction, teamId);
  if (recipients.length === 0) return;
  await transaction
    .insert(alertMails)
    .values(recipients.map(({ id }) => ({ ...mail, userId: id })))
    .onConflictDoUpdate({
      target: [alertMails.userId, alertMails.teamId],
      targetWhere: isNull(alertMails.attemptedAt),
      set: { alertIds: sql`${alertMails.alertIds} || ${alertId}::uuid` },
    });
}

/** The first time at which the recipient's other e-mails of the last hour allow this one. */
async function getEarliestAttemptTime(
  executor: Executor,
  mail: AlertMailRow,
  now: Date,
): Promise<Date> {
  const recentMails = await executor
    .select()
    .from(alertMails)
    .where(
      and(
        eq(alertMails.userId, mail.userId),
        ne(alertMails.id, mail.id),
        gt(alertMails.attemptedAt, addMilliseconds(now, -HOUR_MS)),
      ),
    )
    .orderBy(desc(alertMails.attemptedAt));
  const oldestCountedMs = recentMails[ALERT_MAILS_PER_HOUR - 1]?.attemptedAt?.getTime() ?? 0;
  const lastOfTeamMs =
    recentMails.find(({ teamId }) => teamId === mail.teamId)?.attemptedAt?.getTime() ?? 0;
  return new Date(Math.max(oldestCountedMs + HOUR_MS, lastOfTeamMs + TEAM_MAIL_INTERVAL_MS));
}

/** Resolves to the e-mail's final alert ids, or to undefined when it was postponed. */
function beginAttempt(
  { database, clock }: ServerContext,
  mail: AlertMailRow,
): Promise<string[] | undefined> {
  return database.transaction(async transaction => {
    // The e-mails of several teams share the recipient's limit.
    await lockUsers(transaction, [mail.userId]);
    const now = clock.now();
    const earliestTime = await getEarliestAttemptTime(transaction, mail, now);
    const isPostponed = earliestTime > now;
    const [updatedMail] = await transaction
      .update(alertMails)
      .set(isPostponed ? { nextAttemptAt: earliestTime } : { attemptedAt: now })
      .where(eq(alertMails.id, mail.id))
      .returning();
    return isPostponed ? undefined : updatedMail?.alertIds;
  });
}

/** Sends a claimed e-mail. If the delivery fails, it is due again when the lease ends. */
export async function sendAlertMail(context: ServerContext, mail: AlertMailRow): Promise<void> {
  const { database, mailer, logger } = context;
  const alertIds = await beginAttempt(context, mail);
  if (!alertIds) return;

  const isClaimedMail = eq(alertMails.id, mail.id);
  const recipient = (await listRecipients(database, mail.teamId)).find(
    ({ id }) => id === mail.userId,
  );
  const mailAlerts = await loadAlerts(database, matchAnyId(alerts.id, alertIds));
  if (!recipient?.email || mailAlerts.length === 0) {
    await database.delete(alertMails).where(isClaimedMail);
    return;
  }
  const unsubscribeUrl = getUnsubscribeUrl(context.config, mail.userId, 'alertEmailsEnabled');
  const content = await renderAlertMail(recipient.email, mailAlerts.reverse(), unsubscribeUrl);
  try {
    await waitWithTimeout(mailer.sendMail(content), ACKNOWLEDGEMENT_WAIT_MS);
  } catch (error) {
    if (!isRejectedAddressError(error)) throw error;
    logger.warn({ error, userId: mail.userId }, 'alert mail recipient was rejected');
  }
  await database.update(alertMails).set({ nextAttemptAt: null }).where(isClaimedMail);
}
