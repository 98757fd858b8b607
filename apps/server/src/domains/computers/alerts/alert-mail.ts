import { ALERT_MAILS_PER_HOUR, type Alert, type AlertKind } from '@wardroom/contracts/computers';
import { DateTime } from 'luxon';
import { getFirstRow } from '../../../infrastructure/database/rows';
import { renderMail } from '../../../infrastructure/mail/layout';
import type { Mail } from '../../../infrastructure/mail/mailer';

const NAMED_COMPUTER_MAX_COUNT = 30;

/** `subject` is one computer's name, or their number. */
const TITLE_FORMATS: Record<AlertKind, (subject: string, alert: Alert) => string> = {
  stopped: subject => `${subject} stopped unexpectedly`,
  error: subject => `${subject} ran into an error`,
  node_offline: (subject, { node }) => `${node ?? 'A node'} went offline with ${subject}`,
  disappeared: subject => `${subject} disappeared from the provider`,
  scheduled_start_failed: subject => `${subject} didn’t start on schedule`,
  scheduled_stop_failed: subject => `${subject} didn’t stop on schedule`,
  link_failing: (_subject, { linkName }) => `Wardroom lost contact with ${linkName}`,
};

export function formatAlertTitle(alert: Alert): string {
  const { computers } = alert;
  const subject =
    computers.length === 1 ? getFirstRow(computers).name : `${computers.length} computers`;
  return TITLE_FORMATS[alert.kind](subject, alert);
}

function formatTime(timestamp: string): string {
  return DateTime.fromISO(timestamp, { zone: 'utc', locale: 'en' }).toFormat("d LLL, HH:mm 'UTC'");
}

function formatDetails({
  kind,
  linkName,
  computers,
  raisedAt,
  acknowledgedAt,
  resolvedAt,
}: Alert): string {
  const names = computers.slice(0, NAMED_COMPUTER_MAX_COUNT).map(computer => computer.name);
  if (computers.length > names.length) names.push(`${computers.length - names.length} more`);
  const sentences = [
    `${linkName} · ${formatTime(raisedAt)}.`,
    names.length > 1 && `This affects ${new Intl.ListFormat('en-GB').format(names)}.`,
    kind === 'link_failing' &&
      !resolvedAt &&
      'Its computers aren’t monitored until it works again.',
    acknowledgedAt && `Acknowledged on ${formatTime(acknowledgedAt)}.`,
    resolvedAt && `Resolved on ${formatTime(resolvedAt)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** `alerts` are of one team, oldest first. */
export function renderAlertMail(
  to: string,
  alerts: Alert[],
  unsubscribeUrl: string,
): Promise<Mail> {
  const firstAlert = getFirstRow(alerts);
  const isSingle = alerts.length === 1;
  const title = formatAlertTitle(firstAlert);
  return renderMail({
    to,
    unsubscribeUrl,
    subject: `${firstAlert.teamName}: ${title}${isSingle ? '' : `, and ${alerts.length - 1} more`}`,
    heading: isSingle ? title : `${alerts.length} alerts in ${firstAlert.teamName}`,
    paragraphs: [
      ...alerts.map(alert =>
        isSingle ? formatDetails(alert) : `${formatAlertTitle(alert)}. ${formatDetails(alert)}`,
      ),
      'Open Computers in Wardroom to see how things stand now.',
    ],
    footnote: `You get this as an owner or admin of ${firstAlert.teamName}, at most ${ALERT_MAILS_PER_HOUR} times an hour. You can turn alert e-mails off in Settings.`,
  });
}
