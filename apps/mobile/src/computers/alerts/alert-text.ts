import type { Alert, Computer } from '@wardroom/contracts/computers';
import { getDisplayName } from '../../account/display-name';
import { formatDayAndTime, formatRelativeTime } from '../../i18n/format-time';
import { i18n } from '../../i18n/i18n';

const MAX_LISTED_NAME_COUNT = 3;

/** The computer that the alert opens. Undefined unless it is about exactly one that is still listed. */
export function getAlertComputerId({ kind, computers }: Alert): string | undefined {
  return computers.length === 1 && kind !== 'disappeared' ? computers[0]?.id : undefined;
}

export function formatAlertTitle({ kind, computers, node, linkName }: Alert): string {
  if (kind === 'link_failing') return i18n.t('alerts.linkFailing', { linkName });
  if (kind === 'node_offline') return i18n.t('alerts.nodeOffline', { node: node ?? linkName });
  return i18n.t(`alerts.titles.${kind}`, {
    count: computers.length,
    name: computers[0]?.name ?? '',
  });
}

/** The names that the title leaves out, such as `render-01, render-02, render-03 and 27 more`. */
export function formatAlertComputers({ kind, computers }: Alert): string | undefined {
  if (computers.length <= 1 && kind !== 'node_offline') return undefined;
  const names = computers
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ name }) => name)
    .join(', ');
  const total = computers.length - MAX_LISTED_NAME_COUNT;
  return total > 0 ? i18n.t('alerts.moreNames', { names, total }) : names;
}

/** One sentence about a computer that the alert covers. */
export function formatComputerAlert(
  { kind, raisedAt }: Alert,
  { errorReason }: Computer,
  nowMs: number,
): string {
  const time = formatDayAndTime(Date.parse(raisedAt), nowMs);
  if (kind === 'stopped' || kind === 'scheduled_start_failed' || kind === 'scheduled_stop_failed')
    return i18n.t(`alerts.sentences.${kind}`, { time });
  // The error state can end in `stopped`, which does not resolve the alert.
  return errorReason
    ? i18n.t(`computers.errorReasons.${errorReason}`)
    : i18n.t('alerts.sentences.error', { time });
}

/** Undefined while the alert is open. */
export function formatAlertStatus(
  alert: Alert,
  computer: Computer | undefined,
  nowMs: number,
): string | undefined {
  const { kind, resolvedAt, acknowledgedAt, acknowledgedBy } = alert;
  if (!resolvedAt)
    return acknowledgedAt
      ? i18n.t('alerts.acknowledged', { name: getDisplayName(acknowledgedBy) })
      : undefined;

  const time = formatRelativeTime(Date.parse(resolvedAt), nowMs);
  const isRunningAgain = kind === 'stopped' && computer?.stateChangedAt === resolvedAt;
  if (!isRunningAgain)
    return i18n.t('alerts.resolved', { time: formatDayAndTime(Date.parse(resolvedAt), nowMs) });
  const action = computer.lastAction;
  return action?.finishedAt === resolvedAt && !action.isScheduled
    ? i18n.t('alerts.startedAgain', { time, name: getDisplayName(action.actor) })
    : i18n.t('alerts.runningAgain', { time });
}
