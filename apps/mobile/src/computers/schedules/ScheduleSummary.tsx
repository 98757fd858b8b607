import { PROVIDER_KINDS, type ScheduleSettings } from '@wardroom/contracts/computers';
import {
  Card,
  Column,
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  radius,
  Row,
  spacing,
  Text,
} from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useComputerUsage } from '../usage/use-usage';
import type { ComputerAccess } from '../use-computer';
import {
  formatMonthlySaving,
  formatWeekday,
  getRunningPeriods,
  getWeeklyRunningHours,
  HOURS_PER_WEEK,
  WEEKDAYS,
} from './weekly-schedule';

interface ScheduleSummaryProps {
  access: ComputerAccess;
  settings: ScheduleSettings;
}

/** The week that `settings` produce, and what it saves where stopping saves anything. */
export function ScheduleSummary({
  access: { computer, link },
  settings,
}: ScheduleSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hourlyPrice = useComputerUsage(computer)?.hourlyPrice;
  const { isBilledWhileStopped } = PROVIDER_KINDS[link.kind];
  const weeklyHours = getWeeklyRunningHours(settings);
  const saving =
    hourlyPrice && weeklyHours && !isBilledWhileStopped
      ? formatMonthlySaving(hourlyPrice, weeklyHours)
      : undefined;
  const runningTime =
    weeklyHours === null
      ? t(settings.startTime ? 'schedules.onlyStarts' : 'schedules.onlyStops')
      : t('schedules.weeklyHours', {
          hours: Number(weeklyHours.toFixed(1)),
          total: HOURS_PER_WEEK,
        });

  return (
    <Card style={styles.card}>
      <Column>
        {saving !== undefined && (
          <Text variant="caption" color="muted">
            {runningTime}
          </Text>
        )}
        <Text variant={saving ? 'title' : 'heading'}>
          {saving ? t('schedules.saving', { amount: saving }) : runningTime}
        </Text>
      </Column>
      <Column aria-hidden gap="xs">
        {WEEKDAYS.map(weekday => (
          <Row key={weekday}>
            <Text
              variant="micro"
              color="muted"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.weekday}
            >
              {formatWeekday(weekday, 'short')}
            </Text>
            <View style={styles.track}>
              {getRunningPeriods(settings, weekday).map(({ startHour, endHour }) => (
                <View
                  key={startHour}
                  style={[
                    styles.period,
                    settings.startTime === null && styles.stopMarker,
                    {
                      left: `${(startHour / 24) * 100}%`,
                      width: `${((endHour - startHour) / 24) * 100}%`,
                    },
                  ]}
                />
              ))}
            </View>
          </Row>
        ))}
      </Column>
      {(saving !== undefined || isBilledWhileStopped) && (
        <Text variant="caption" color="muted">
          {t(saving ? 'schedules.comparison' : 'computers.billedWhileStopped')}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: spacing.md },
  weekday: { width: 40 },
  track: {
    flex: 1,
    height: 8,
    borderRadius: radius.full,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  period: {
    position: 'absolute',
    minWidth: 8,
    height: 8,
    borderRadius: radius.full,
    backgroundColor: colors.success,
  },
  stopMarker: { backgroundColor: colors.muted },
}));
