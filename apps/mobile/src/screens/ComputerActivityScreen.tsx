import { Screen } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityList } from '../computers/activity/ActivityList';
import { useActivity } from '../computers/activity/use-activity';
import { ComputerFallback } from '../computers/detail/ComputerFallback';
import { useComputerDetail } from '../computers/detail/use-computer-detail';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';
import type { ScreenProps } from './routes';

export function ComputerActivityScreen({ route }: ScreenProps<'ComputerActivity'>): ReactElement {
  const { t } = useTranslation();
  const { access, ...fallbackProps } = useComputerDetail(route.params.computerId);
  const query = useActivity(route.params.computerId);
  if (!access) return <ComputerFallback {...fallbackProps} />;

  return (
    <Screen>
      <ScreenHeader title={t('computers.activity.title')} subtitle={access.computer.name} />
      {query.data ? <ActivityList query={query} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
