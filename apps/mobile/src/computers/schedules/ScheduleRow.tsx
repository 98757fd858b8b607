import { useNavigation } from '@react-navigation/native';
import { MINUTE_MS } from '@wardroom/contracts/common';
import type { Computer, Schedule } from '@wardroom/contracts/computers';
import { ListRow } from '@wardroom/design';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '../../i18n/format-time';
import { joinDetails } from '../format';
import { useServerNow } from '../server-time';
import { formatTimeZone, getPhoneTimeZone } from './time-zones';
import { formatSchedule } from './weekly-schedule';

/** The title is the computer's next scheduled action, in the phone's time zone. */
export function ScheduleRow({ computer }: { computer: Computer }): ReactElement {
  const { id, state, schedule } = computer;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useServerNow(MINUTE_MS);

  function formatNextChange({ nextStartAt, nextStopAt, stopStatus }: Schedule): string {
    const isOff = state === 'stopped' || state === 'stopping';
    if (stopStatus === 'postponed' && !isOff) return t('schedules.postponed');
    const nextChangeAt = isOff ? nextStartAt : nextStopAt;
    if (!nextChangeAt) return t('schedules.title');
    const time = formatDayAndTime(Date.parse(nextChangeAt), nowMs);
    return t(isOff ? 'schedules.nextStart' : 'schedules.nextStop', { time });
  }

  const otherTimeZone =
    schedule && schedule.timeZone !== getPhoneTimeZone()
      ? formatTimeZone(schedule.timeZone)
      : undefined;
  return (
    <ListRow
      icon={CalendarClock}
      tone={schedule?.stopStatus === 'warned' ? 'warning' : 'success'}
      title={schedule ? formatNextChange(schedule) : t('schedules.title')}
      subtitle={
        schedule ? joinDetails(formatSchedule(schedule), otherTimeZone) : t('schedules.hint')
      }
      hasChevron
      onPress={() => navigation.navigate('Schedule', { computerId: id })}
    />
  );
}
