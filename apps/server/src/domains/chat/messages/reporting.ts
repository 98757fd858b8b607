import type { ReportDetails } from '@wardroom/contracts/discovery';
import { and, eq } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import type { ServerContext } from '../../context';
import { storeReport } from '../../discovery/reports';
import { matchVisibleMessages } from '../message-visibility';
import { memberships, messages } from '../tables';
import { decodeMessages } from './message-rows';

/** The text is the stored one, so a reporter cannot attribute other words to the sender. */
export async function reportMessage(
  context: ServerContext,
  reporterId: string,
  messageId: string,
  { includesText, ...details }: ReportDetails & { includesText: boolean },
): Promise<void> {
  const rows = await context.database
    .select({ message: messages })
    .from(messages)
    .innerJoin(
      memberships,
      and(
        eq(memberships.userId, reporterId),
        matchVisibleMessages(memberships, context.clock.now()),
      ),
    )
    .where(and(eq(messages.id, messageId), eq(messages.state, 'sent')));
  const [message] = await decodeMessages(
    context,
    rows.map(row => row.message),
  );
  if (!message) throw new AppError('not_found', `message ${messageId} does not exist`);
  const messageText = includesText ? message.body : undefined;
  await storeReport(context, reporterId, {
    ...details,
    reportedId: message.senderId,
    messageId,
    messageText,
  });
}
