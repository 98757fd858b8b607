import { MINUTE_MS } from '@wardroom/contracts/common';
import { Card, Column, Pill, spacing } from '@wardroom/design';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/api-error';
import type { SystemCardProps } from '../../chat/system/SystemMessageRow';
import { formatRelativeTime } from '../../i18n/format-time';
import { AlertCard, AlertHeading } from '../alerts/AlertCard';
import { useAlert } from '../alerts/use-alerts';
import { ReservationSheet } from '../reservations/ReservationSheet';
import { useServerNow } from '../server-time';
import { useComputer } from '../use-computer';
import { StartRequestCard } from './StartRequestCard';

interface KeepRunningButtonProps {
  teamId: string;
  computerId: string;
  stopsAt: string;
}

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
          <KeepRunningButton {...event} teamId={teamId} />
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

/** Offered for as long as the stop that the message warns of is still ahead. */
function KeepRunningButton({
  teamId,
  computerId,
  stopsAt,
}: KeepRunningButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const computer = useComputer(teamId, computerId).access?.computer;
  const [isOpen, setIsOpen] = useState(false);
  if (!computer) return null;
  const { schedule } = computer;
  return (
    <>
      {schedule?.stopStatus === 'warned' && schedule.nextStopAt === stopsAt && (
        <Column align="center" style={styles.button}>
          <Pill
            icon={Bookmark}
            label={t('schedules.keepRunning')}
            onPress={() => setIsOpen(true)}
          />
        </Column>
      )}
      <ReservationSheet
        purpose="reserve"
        computer={computer}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  alert: { paddingVertical: spacing.xs },
  button: { paddingBottom: spacing.sm },
});
