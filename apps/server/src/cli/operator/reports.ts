import { desc, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../../domains/account/tables';
import { decryptReportTexts } from '../../domains/discovery/reports';
import { reports } from '../../domains/discovery/tables';
import type { Instance } from '../../instance';
import { formatUser, quoteText, resolveUser } from './user-commands';

const MAX_REPORT_COUNT = 100;

const reporters = alias(users, 'reporters');

export async function listReports(
  { context }: Instance,
  commandArguments: string[],
): Promise<string> {
  const { database, keyring } = context;
  const user =
    commandArguments.length > 0 ? await resolveUser(database, commandArguments) : undefined;
  const condition = user && eq(reports.reportedId, user.id);
  const rows = await database
    .select({ report: reports, reporter: reporters, reportedUser: users })
    .from(reports)
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .leftJoin(users, eq(users.id, reports.reportedId))
    .where(condition)
    .orderBy(desc(reports.createdAt))
    .limit(MAX_REPORT_COUNT);
  if (rows.length === 0) return 'No reports.';

  const entries = rows.map(({ report, reporter, reportedUser }) => {
    const { comment, messageText } = decryptReportTexts(keyring, report);
    const lines = [
      `${report.createdAt.toISOString()}  ${report.reason}  report ${report.id}`,
      `  Reported: ${reportedUser ? formatUser(reportedUser) : 'the assistant'}`,
      `  By:       ${formatUser(reporter)}`,
      comment && `  Comment:  ${quoteText(comment)}`,
      messageText && `  Message:  ${quoteText(messageText)}`,
    ];
    return lines.filter(Boolean).join('\n');
  });
  const totalCount = await database.$count(reports, condition);
  return [...entries, `Listed ${rows.length} of ${totalCount}, newest first.`].join('\n\n');
}
