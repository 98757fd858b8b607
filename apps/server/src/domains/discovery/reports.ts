import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { DAY_MS, idSchema } from '@wardroom/contracts/common';
import {
  REPORTED_TEXT_RETENTION_MS,
  REPORTS_PER_DAY,
  type ReportDetails,
} from '@wardroom/contracts/discovery';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import { lockAccount } from '../account/locks';
import { getAccount } from '../account/profile';
import { AppError } from '../../infrastructure/app-error';
import { addMilliseconds } from '../../infrastructure/clock';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
import type { Keyring } from '../../infrastructure/encryption/keyring';
import { decryptText, encryptText } from '../../infrastructure/encryption/text-cipher';
import { enqueueJob, createTask } from '../../infrastructure/jobs/jobs';
import { renderMail } from '../../infrastructure/mail/layout';
import { enforceRateLimit } from '../../infrastructure/rate-limits/rate-limits';
import { reports } from './tables';
import { lockUserPair } from './user-pair';

/** A job, so that a mail outage delays a report instead of losing it. */
const sendReportMailJob = {
  name: 'send_report_mail',
  payloadSchema: z.object({ reportId: idSchema }),
};

interface NewReport extends ReportDetails {
  /** Null for an assistant reply. */
  reportedId: string | null;
  messageId?: string;
  messageText?: string;
}

/** A repeat with the same `id` replaces the report and e-mails it again, unless it is unchanged. */
export async function storeReport(
  { database, clock, keyring }: ServerContext,
  reporterId: string,
  { id = randomUUID(), comment, messageText, ...fields }: NewReport,
): Promise<void> {
  const { reportedId } = fields;
  const encryptField = (text?: string): Buffer | null =>
    text ? encryptText(keyring, text, id) : null;
  await database.transaction(async transaction => {
    const now = clock.now();
    if (!reportedId) await lockAccount(transaction, reporterId);
    else if (!(await lockUserPair(transaction, reporterId, reportedId)))
      throw new AppError('not_found', `user ${reportedId} does not exist`);

    const isOwnReport = and(eq(reports.id, id), eq(reports.reporterId, reporterId));
    const [stored] = await transaction.select().from(reports).where(isOwnReport);
    const texts = { comment: comment || null, messageText: messageText || null };
    const hasSameTexts = stored && isDeepStrictEqual(decryptReportTexts(keyring, stored), texts);
    if (hasSameTexts && stored.reason === fields.reason) return;

    const report = {
      ...fields,
      encryptedComment: encryptField(comment),
      encryptedMessageText: encryptField(messageText),
    };
    const { rowCount } = await transaction
      .insert(reports)
      .values({ ...report, id, reporterId, createdAt: now })
      .onConflictDoUpdate({ target: reports.id, set: report, setWhere: isOwnReport });
    if (rowCount === 0) throw new AppError('not_found', `report ${id} is another user's`);
    const limit = { key: `reports:${reporterId}`, maxCount: REPORTS_PER_DAY, windowMs: DAY_MS };
    await enforceRateLimit(transaction, limit, now);
    await enqueueJob(transaction, sendReportMailJob, { reportId: id });
  });
}

export function decryptReportTexts(
  keyring: Keyring,
  { id, encryptedComment, encryptedMessageText }: typeof reports.$inferSelect,
): { comment: string | null; messageText: string | null } {
  return {
    comment: encryptedComment && decryptText(keyring, encryptedComment, id),
    messageText: encryptedMessageText && decryptText(keyring, encryptedMessageText, id),
  };
}

export async function eraseExpiredReportedTexts(executor: Executor, now: Date): Promise<void> {
  const isExpired = lte(reports.createdAt, addMilliseconds(now, -REPORTED_TEXT_RETENTION_MS));
  await executor
    .update(reports)
    .set({ encryptedMessageText: null })
    .where(and(isExpired, isNotNull(reports.encryptedMessageText)));
}

async function describeUser(executor: Executor, userId: string): Promise<string> {
  const { displayName, email } = await getAccount(executor, userId);
  return `${displayName} (${email}, user ${userId})`;
}

async function sendReportMail(
  { database, config, keyring, mailer }: ServerContext,
  reportId: string,
): Promise<void> {
  const [report] = await database.select().from(reports).where(eq(reports.id, reportId));
  // Deleting either account deletes the report.
  if (!report) return;
  const { reportedId, messageId } = report;
  const { comment, messageText } = decryptReportTexts(keyring, report);
  const mail = await renderMail({
    to: config.OPERATOR_EMAIL,
    subject: `Wardroom report: ${report.reason}`,
    heading: messageId ? 'A message has been reported' : 'Someone has been reported',
    paragraphs: [
      `Reported: ${reportedId ? await describeUser(database, reportedId) : 'the assistant'}`,
      `By: ${await describeUser(database, report.reporterId)}`,
      `Reason: ${report.reason}`,
      `Comment: ${comment ?? 'none'}`,
      ...(messageId ? [`Message ${messageId}: ${messageText ?? 'text not included'}`] : []),
    ],
    footnote: `Report ${reportId}, received ${report.createdAt.toISOString()}`,
  });
  await mailer.sendMail(mail);
}

export function createReportTasks(context: ServerContext): TaskList {
  return createTask(sendReportMailJob, ({ reportId }) => sendReportMail(context, reportId));
}
