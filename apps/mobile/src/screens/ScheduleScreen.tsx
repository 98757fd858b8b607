import { Screen } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ComputerFallback } from '../computers/detail/ComputerFallback';
import { useComputerDetail } from '../computers/detail/use-computer-detail';
import { ScheduleForm } from '../computers/schedules/ScheduleForm';
import { ScreenHeader } from '../shell/ScreenHeader';
import type { ScreenProps } from './routes';

export function ScheduleScreen({ route }: ScreenProps<'Schedule'>): ReactElement {
  const { t } = useTranslation();
  const { access, ...fallbackProps } = useComputerDetail(route.params.computerId);
  if (!access) return <ComputerFallback {...fallbackProps} />;
  return (
    <Screen>
      <ScreenHeader title={t('schedules.title')} subtitle={access.computer.name} />
      <ScheduleForm access={access} />
    </Screen>
  );
}
