import type { UseQueryResult } from '@tanstack/react-query';
import { canControlComputers, type ActivityEntry } from '@wardroom/contracts/computers';
import { Card, ListGroup, ScreenBody, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { DataAge } from '../DataAge';
import { formatMemory, formatQuantity } from '../format';
import { StaleComputersBanner, useIsStale } from '../link/StaleComputersBanner';
import { UsageMeter } from '../UsageMeter';
import type { ComputerAccess } from '../use-computer';
import { useRefreshComputers } from '../use-polling';
import { ActivityRow } from './ActivityRow';
import { CpuCard } from './CpuCard';
import { SpecsCard } from './SpecsCard';
import { StateBanner } from './StateBanner';

interface ComputerOverviewProps {
  access: ComputerAccess;
  activity: ActivityEntry[] | undefined;
  query: UseQueryResult;
}

export function ComputerOverview({
  access: { computer, link, role },
  activity,
  query,
}: ComputerOverviewProps): ReactElement {
  const { t } = useTranslation();
  const refreshComputers = useRefreshComputers();
  const isStale = useIsStale(query, link);
  const { memPct, memoryGb } = computer;
  const memoryAmount =
    memPct === null || memoryGb === null
      ? undefined
      : t('computers.detail.memoryUsage', {
          used: formatQuantity((memPct / 100) * memoryGb),
          total: formatMemory(memoryGb),
        });

  return (
    <ScreenBody refreshControl={<PullToRefresh onRefresh={refreshComputers} />}>
      {isStale && (
        <StaleComputersBanner query={query} link={link} role={role} teamId={computer.teamId} />
      )}
      <StateBanner computer={computer} canRecheck={canControlComputers(role) && !isStale} />
      <CpuCard computer={computer} isStale={isStale} />
      {computer.state === 'running' && (
        <Card>
          <UsageMeter
            label={t('computers.memory')}
            amount={memoryAmount}
            percent={memPct}
            tone="accentSecondary"
            isStale={isStale}
          />
        </Card>
      )}
      <SpecsCard computer={computer} />
      {activity && (
        <ListGroup
          title={t('computers.activity.title')}
          accessory={<DataAge link={link} isStale={isStale} />}
        >
          {activity.map(entry => (
            <ActivityRow key={entry.id} entry={entry} />
          ))}
          {activity.length === 0 && (
            <Text variant="caption" color="muted" align="center" style={styles.empty}>
              {t('computers.activity.empty')}
            </Text>
          )}
        </ListGroup>
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: spacing.lg } });
