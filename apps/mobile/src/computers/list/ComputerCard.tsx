import { HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import { Chip, Column, IconTile, PressableCard, Row, spacing, Text } from '@wardroom/design';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Monitor from 'lucide-react-native/icons/monitor';
import Moon from 'lucide-react-native/icons/moon';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../account/use-account';
import { getLongPressActionProps } from '../../shell/long-press-action';
import { LastActionSummary } from '../actions/LastActionSummary';
import { ComputerHeading } from '../ComputerHeading';
import { formatActor, formatPercent } from '../format';
import { formatStopWarning } from '../schedules/weekly-schedule';
import { useServerNow } from '../server-time';
import { useComputer } from '../use-computer';
import { Sparkline } from './Sparkline';

interface ComputerCardProps {
  teamId: string;
  computerId: string;
  sparklineBatchIds: string;
  isDisconnected: boolean;
  onPress: (computerId: string) => void;
  onLongPress: (computerId: string) => void;
}

export const ComputerCard = memo(function ComputerCard({
  teamId,
  computerId,
  sparklineBatchIds,
  isDisconnected,
  onPress,
  onLongPress,
}: ComputerCardProps): ReactElement | null {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const { access } = useComputer(teamId, computerId);
  if (!access) return null;

  const { computer, link } = access;
  const isStale = isDisconnected || link.status === 'failing';
  const { id, state, cpuPct, memPct, errorReason, idleSince, reservation, startRequest } = computer;
  // A computer that is stopping, or whose Stop timed out, still reports metrics.
  const hasMetrics = state === 'running' || cpuPct !== null;
  const stopWarning = formatStopWarning(computer);

  return (
    <PressableCard
      onPress={() => onPress(id)}
      onLongPress={() => onLongPress(id)}
      {...getLongPressActionProps(t('common.moreOptions'), () => onLongPress(id))}
      style={styles.card}
    >
      <ComputerHeading
        computer={computer}
        linkName={link.name}
        leading={
          <IconTile icon={Monitor} tone={state === 'running' && !isStale ? 'accent' : 'muted'} />
        }
      />
      {(hasMetrics || reservation) && (
        <Row style={styles.metrics}>
          {hasMetrics && (
            <>
              <Metric label={t('computers.cpu')} percent={cpuPct} isStale={isStale} />
              <Metric label={t('computers.memory')} percent={memPct} isStale={isStale} />
              <Sparkline computer={computer} batchIds={sparklineBatchIds} isStale={isStale} />
            </>
          )}
          {idleSince !== null && <IdleChip idleSince={idleSince} />}
          {reservation && <ReservationChip name={formatActor(reservation.holder, userId)} />}
        </Row>
      )}
      <LastActionSummary computer={computer} />
      {startRequest && state === 'stopped' && (
        <Text variant="caption" color="accent">
          {t('reservations.request.summary', { name: formatActor(startRequest.requester, userId) })}
        </Text>
      )}
      {stopWarning !== null && (
        <Text variant="caption" color="warning">
          {stopWarning}
        </Text>
      )}
      {errorReason !== null && (
        <Text variant="caption" color="danger">
          {t(`computers.errorReasons.${errorReason}`)}
        </Text>
      )}
    </PressableCard>
  );
});

function Metric({
  label,
  percent,
  isStale,
}: {
  label: string;
  percent: number | null;
  isStale: boolean;
}): ReactElement {
  return (
    <Column style={styles.metric}>
      <Text variant="micro" color="muted">
        {label}
      </Text>
      <Text variant="heading" color={isStale || percent === null ? 'muted' : 'text'} isTabular>
        {formatPercent(percent)}
      </Text>
    </Column>
  );
}

function ReservationChip({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-label={t('reservations.reservedBy', { name })} style={styles.chip}>
      <Chip tone="accentSecondary" icon={Bookmark} label={name} />
    </View>
  );
}

function IdleChip({ idleSince }: { idleSince: string }): ReactElement {
  const { t } = useTranslation();
  const hours = Math.floor((useServerNow(MINUTE_MS) - Date.parse(idleSince)) / HOUR_MS);
  const label =
    hours < 48
      ? t('computers.list.idleHours', { hours })
      : t('computers.list.idleDays', { days: Math.floor(hours / 24) });
  return <Chip tone="warning" icon={Moon} label={label} />;
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  metrics: { flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  metric: { minWidth: 46 },
  chip: { maxWidth: '100%' },
});
