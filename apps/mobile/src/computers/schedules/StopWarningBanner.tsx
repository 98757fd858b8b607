import type { Computer } from '@wardroom/contracts/computers';
import { Banner, TextButton } from '@wardroom/design';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClockTime } from '../../i18n/format-time';
import { ReservationSheet } from '../reservations/ReservationSheet';
import { getWarnedStopAt } from './weekly-schedule';

/** On the detail screen, which the warning's notification opens. */
export function StopWarningBanner({ computer }: { computer: Computer }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const stopsAt = getWarnedStopAt(computer);
  return (
    <>
      {stopsAt !== null && (
        <Banner
          tone="warning"
          icon={CalendarClock}
          title={t('schedules.stopWarning', { time: formatClockTime(Date.parse(stopsAt)) })}
          trailing={
            <TextButton
              tone="warning"
              label={t('schedules.keepRunning')}
              onPress={() => setIsOpen(true)}
            />
          }
        />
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
