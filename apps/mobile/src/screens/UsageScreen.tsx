import { EmptyState, Screen } from '@wardroom/design';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailSkeleton } from '../computers/detail/ComputerFallback';
import { IdleBanner } from '../computers/usage/IdleBanner';
import { UsageList } from '../computers/usage/UsageList';
import { UsageSummary } from '../computers/usage/UsageSummary';
import { useUsageReport } from '../computers/usage/use-usage';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';
import { StaleDataBanner } from '../shell/StaleDataBanner';
import { useTeamName } from '../teams/use-teams';
import type { ScreenProps } from './routes';

export function UsageScreen({ route, navigation }: ScreenProps<'Usage'>): ReactElement {
  const { t } = useTranslation();
  const { teamId, computerId, month } = route.params;
  const teamName = useTeamName(teamId);
  const query = useUsageReport(teamId, { computerId, month });
  const report = query.data;
  const computer = report?.computers.find(({ id }) => id === computerId);

  function renderContent(): ReactElement {
    if (!report) return <QueryFallback query={query} skeleton={<DetailSkeleton />} />;
    if (report.computers.length === 0 && report.availableMonths.length === 1)
      return (
        <EmptyState
          icon={ChartColumn}
          title={t('usage.empty.title')}
          message={t('usage.empty.message')}
        />
      );
    return (
      <UsageList
        report={report}
        computer={computer}
        header={
          <>
            <StaleDataBanner query={query} />
            <UsageSummary
              report={report}
              onSelectMonth={selectedMonth => navigation.setParams({ month: selectedMonth })}
            />
            <IdleBanner report={report} />
          </>
        }
        onOpenComputer={id => navigation.push('Usage', { teamId, month, computerId: id })}
        onRefresh={query.refetch}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('usage.title')} subtitle={computerId ? computer?.name : teamName} />
      {renderContent()}
    </Screen>
  );
}
