import { MINUTE_MS } from '@wardroom/contracts/common';
import { Card, spacing } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/api-error';
import type { SystemCardProps } from '../../chat/system/SystemMessageRow';
import { formatRelativeTime } from '../../i18n/format-time';
import { AlertCard, AlertHeading } from '../alerts/AlertCard';
import { useAlert } from '../alerts/use-alerts';
import { useServerNow } from '../server-time';
import { KeepRunningButton } from './KeepRunningButton';
import { StartRequestCard } from './StartRequestCard';

/** Shows the team conversation's messages about computers as live cards. */
export function ComputerMessage({
  event,
  message,
  conversation,
  children,
}: SystemCardProps): ReactElement {
  const { teamId } = conversation;
  if (!teamId) return children;
  switch (event.kind) {
    case 'computer_alert':
      return <AlertMessage alertId={event.alertId} message={message} />;
    case 'start_requested':
      return (
        <StartRequestCard
          {...event}
          teamId={teamId}
          message={message}
          conversation={conversation}
        />
      );
    case 'stop_warning':
      return (
        <>
          {children}
          <KeepRunningButton teamId={teamId} stopsAt={event.stopsAt} />
        </>
      );
    default:
      return children;
  }
}

/** Shows the message's `body` while the alert is loading, offline, and once it has been deleted. */
function AlertMessage({
  alertId,
  message,
}: { alertId: string } & Pick<SystemCardProps, 'message'>): ReactElement {
  const { data: alert, error } = useAlert(alertId);
  const time = formatRelativeTime(message.createdAtMs, useServerNow(MINUTE_MS));
  return (
    <View style={styles.alert}>
      {alert && !hasErrorCode(error, 'not_found') ? (
        <AlertCard alert={alert} />
      ) : (
        <Card>
          <AlertHeading title={message.body} subtitle={time} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ alert: { paddingVertical: spacing.xs } });
