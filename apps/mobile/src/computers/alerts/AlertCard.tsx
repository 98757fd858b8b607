import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { canControlComputers, isAlertOpen, type Alert } from '@wardroom/contracts/computers';
import {
  Card,
  createThemedStyles,
  Icon,
  IconTile,
  MediaObject,
  Row,
  spacing,
  Text,
  Touchable,
} from '@wardroom/design';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeTime } from '../../i18n/format-time';
import { CardButtons } from '../actions/CardButtons';
import { CardButton } from '../CardButton';
import { LastActionSummary } from '../actions/LastActionSummary';
import { ComputerHeading } from '../ComputerHeading';
import { joinDetails } from '../format';
import { useServerNow } from '../server-time';
import { useComputer } from '../use-computer';
import {
  formatAlertComputers,
  formatAlertStatus,
  formatAlertTitle,
  formatComputerAlert,
  getAlertComputerId,
} from './alert-text';
import { useAcknowledgeAlert } from './use-alerts';

interface AlertCardProps {
  alert: Alert;
  /** In the list, the alert of one computer replaces that computer's card. */
  isInList?: boolean;
}

const ALERT_TILE = <IconTile icon={TriangleAlert} tone="danger" />;

export function AlertCard({ alert, isInList }: AlertCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const nowMs = useServerNow(MINUTE_MS);
  const { kind, teamId, linkName, raisedAt, resolvedAt } = alert;
  const computerId = getAlertComputerId(alert);
  const { access, listQuery } = useComputer(teamId, computerId);
  const acknowledge = useAcknowledgeAlert(alert.id);
  const time = formatRelativeTime(Date.parse(raisedAt), nowMs);
  const status = formatAlertStatus(alert, access?.computer, nowMs);
  const computerNames = formatAlertComputers(alert);

  function openSubject(): void {
    if (computerId) navigation.navigate('ComputerDetail', { computerId });
    else navigation.navigate('Tabs', { screen: 'Computers', params: { teamId } }, { pop: true });
  }

  return (
    <Card style={[styles.content, isAlertOpen(alert) && styles.open]}>
      <Touchable disabled={isInList && !computerId} onPress={openSubject} style={styles.content}>
        {isInList && access ? (
          <>
            <ComputerHeading computer={access.computer} linkName={linkName} leading={ALERT_TILE} />
            <Text variant="caption" color="danger">
              {formatComputerAlert(alert, access.computer, nowMs)}
            </Text>
          </>
        ) : (
          <>
            <AlertHeading
              title={formatAlertTitle(alert)}
              subtitle={kind === 'link_failing' ? time : joinDetails(linkName, time)}
            />
            {computerNames !== undefined && <Text variant="caption">{computerNames}</Text>}
          </>
        )}
        {status !== undefined && (
          <Row gap="sm">
            <Icon glyph={CircleCheck} size={16} color={resolvedAt ? 'success' : 'muted'} />
            <Text variant="caption" color="muted" style={styles.status}>
              {status}
            </Text>
          </Row>
        )}
        {access && !resolvedAt && <LastActionSummary computer={access.computer} />}
      </Touchable>
      {!resolvedAt && listQuery.data && canControlComputers(listQuery.data.role) && (
        <CardButtons startTarget={access}>
          {isAlertOpen(alert) && (
            <CardButton
              label={t('alerts.acknowledge')}
              isLoading={acknowledge.isPending}
              onPress={acknowledge.mutate}
            />
          )}
        </CardButtons>
      )}
    </Card>
  );
}

export function AlertHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <MediaObject gap="md" leading={ALERT_TILE}>
      <Text variant="heading">{title}</Text>
      <Text variant="caption" color="muted">
        {subtitle}
      </Text>
    </MediaObject>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { gap: spacing.md },
  open: { borderColor: `${colors.danger}99` },
  status: { flex: 1 },
}));
