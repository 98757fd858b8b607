import type { ReportDetails } from '@wardroom/contracts/discovery';
import { AppError } from '../../../infrastructure/app-error';
import type { ServerContext } from '../../context';
import { storeReport } from '../../discovery/reports';
import { getMessage } from './message-access';

/** The text is the stored one, so a reporter cannot attribute other words to the sender. */
export async function reportMessage(
  context: ServerContext,
  reporterId: string,
  messageId: string,
  { includesText, ...details }: ReportDetails & { includesText: boolean },
): Promise<void> {
  const message = await getMessage(context, reporterId, messageId);
  if (message.state !== 'sent') throw new AppError('not_found', `message ${messageId} is deleted`);
  const messageText = includesText ? message.body : undefined;
  await storeReport(context, reporterId, {
    ...details,
    reportedId: message.senderId,
    messageId,
    messageText,
  });
}
