import type { ScheduleSettings } from '@wardroom/contracts/computers';
import { ListGroup, ListRow, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeZone } from './time-zones';
import { formatTimeOfDay, formatWeekdays } from './weekly-schedule';

function ValueRow({ title, value }: { title: string; value: string }): ReactElement {
  return (
    <ListRow title={title} titleColor="muted" trailing={<Text variant="message">{value}</Text>} />
  );
}

export function ReadOnlySchedule({ settings }: { settings: ScheduleSettings }): ReactElement {
  const { t } = useTranslation();
  const { startTime, stopTime, weekdays, timeZone } = settings;
  return (
    <ListGroup>
      {startTime !== null && (
        <ValueRow title={t('schedules.times.start.label')} value={formatTimeOfDay(startTime)} />
      )}
      {stopTime !== null && (
        <ValueRow title={t('schedules.times.stop.label')} value={formatTimeOfDay(stopTime)} />
      )}
      <ValueRow title={t('schedules.days')} value={formatWeekdays(weekdays)} />
      <ValueRow title={t('schedules.timeZone')} value={formatTimeZone(timeZone)} />
    </ListGroup>
  );
}
