import { randomUUID } from 'node:crypto';
import type { AlertKind } from '@wardroom/contracts/computers';
import { and, eq, gt } from 'drizzle-orm';
import { addMilliseconds } from '../../../infrastructure/clock';
import type { Executor } from '../../../infrastructure/database/connection';
import { getFirstRow } from '../../../infrastructure/database/rows';
import type { ServerContext } from '../../context';
import { publishAlerts } from '../events';
import type { LockedComputer } from '../locked-computer';
import { lockTeamConversation, postTeamMessage } from '../notices/notices';
import { alertComputers, alerts } from '../tables';
import { formatAlertTitle } from './alert-mail';
import { isOpen, loadAlerts } from './alert-views';
import { enqueueAlertMails, MAIL_BATCH_DELAY_MS } from './mail-queue';

export interface NewAlert {
  teamId: string;
  linkId: string;
  kind: AlertKind;
  node?: string | null;
  computerIds?: string[];
}

/** Call it in the transaction that records the cause, so that it is neither lost nor repeated. */
export async function raiseAlert(
  context: ServerContext,
  transaction: Executor,
  { teamId, linkId, kind, node, computerIds = [] }: NewAlert,
): Promise<string> {
  const alertId = randomUUID();
  const now = context.clock.now();
  await transaction.insert(alerts).values({ id: alertId, linkId, kind, node, raisedAt: now });
  const computerRows = computerIds.map(computerId => ({ alertId, computerId }));
  if (computerRows.length > 0) await transaction.insert(alertComputers).values(computerRows);
  await publishAlerts(transaction, 'alert.raised', [alertId]);
  await postTeamMessage(context, transaction, teamId, {
    event: { kind: 'computer_alert', actorId: null, alertId },
    body: formatAlertTitle(getFirstRow(await loadAlerts(transaction, eq(alerts.id, alertId)))),
  });
  // The conversation's lock precedes those of the e-mails, as in `raiseScheduleAlert`.
  await enqueueAlertMails(transaction, teamId, alertId, now);
  return alertId;
}

/** A link's scheduled actions that fail before the first one's e-mail is sent share its alert. */
export async function raiseScheduleAlert(
  { context, transaction, computer, now }: LockedComputer,
  action: 'start' | 'stop',
): Promise<void> {
  const { id, teamId, linkId, isSilenced } = computer;
  if (isSilenced) return;
  const kind = `scheduled_${action}_failed` as const;
  const isRecent = gt(alerts.raisedAt, addMilliseconds(now, -MAIL_BATCH_DELAY_MS));
  await lockTeamConversation(transaction, teamId);
  const [alert] = await transaction
    .select({ id: alerts.id })
    .from(alerts)
    .where(and(eq(alerts.linkId, linkId), eq(alerts.kind, kind), isRecent, isOpen))
    // A locked alert is being acknowledged or resolved.
    .for('no key update', { skipLocked: true });
  if (!alert) {
    await raiseAlert(context, transaction, { teamId, linkId, kind, computerIds: [id] });
    return;
  }
  await transaction
    .insert(alertComputers)
    .values({ alertId: alert.id, computerId: id })
    .onConflictDoNothing();
  await publishAlerts(transaction, 'alert.updated', [alert.id]);
}
