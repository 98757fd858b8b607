import { randomUUID } from 'node:crypto';
import { DAY_MS, idSchema } from '@wardroom/contracts/common';
import { REPORTS_PER_DAY, type NewReport } from '@wardroom/contracts/discovery';
import { eq } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import { getAccount } from '../account/profile';
import { AppError } from '../../infrastructure/app-error';
import type { ServerContext } from '../context';
import type { Executor } from '../../infrastructure/database/connection';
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

export async function reportUser(
  { database, clock, keyring }: ServerContext,
  reporterId: string,
  { reportedId, reason, comment }: NewReport,
): Promise<void> {
  await database.transaction(async transaction => {
    const now = clock.now();
    const reportedUser = await lockUserPair(transaction, reporterId, reportedId);
    if (!reportedUser) throw new AppError('not_found', `user ${reportedId} does not exist`);
    const limit = { key: `reports:${reporterId}`, maxCount: REPORTS_PER_DAY, windowMs: DAY_MS };
    await enforceRateLimit(transaction, limit, now);

    const reportId = randomUUID();
    const encryptedComment = comment ? encryptText(keyring, comment, reportId) : null;
    await transaction
      .insert(reports)
      .values({ id: reportId, reporterId, reportedId, reason, encryptedComment, createdAt: now });
    await enqueueJob(transaction, sendReportMailJob, { reportId });
  });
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
  const comment =
    report.encryptedComment && decryptText(keyring, report.encryptedComment, reportId);
  const mail = await renderMail({
    to: config.OPERATOR_EMAIL,
    subject: `Wardroom report: ${report.reason}`,
    heading: 'Someone has been reported',
    paragraphs: [
      `Reported: ${await describeUser(database, report.reportedId)}`,
      `By: ${await describeUser(database, report.reporterId)}`,
      `Reason: ${report.reason}`,
      `Comment: ${comment ?? 'none'}`,
    ],
    footnote: `Report ${reportId}, received ${report.createdAt.toISOString()}`,
  });
  await mailer.sendMail(mail);
}

export function createReportTasks(context: ServerContext): TaskList {
  return createTask(sendReportMailJob, ({ reportId }) => sendReportMail(context, reportId));
}
