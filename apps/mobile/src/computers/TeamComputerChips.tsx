import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import {
  COMPUTER_POLL_INTERVAL_MS,
  listComputerSummariesEndpoint,
  type ComputerSummary,
} from '@wardroom/contracts/computers';
import { Chip, Row, spacing } from '@wardroom/design';
import Monitor from 'lucide-react-native/icons/monitor';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../services/context';
import { computerQueryKeys } from './query-keys';

export function useComputerSummaries(): ComputerSummary[] | undefined {
  const { api } = useServices();
  return useQuery({
    queryKey: computerQueryKeys.summaries,
    queryFn: () => api.request(listComputerSummariesEndpoint),
    enabled: useIsFocused(),
    refetchInterval: COMPUTER_POLL_INTERVAL_MS,
  }).data;
}

export function TeamComputerChips({ summary }: { summary?: ComputerSummary }): ReactElement | null {
  const { t } = useTranslation();
  if (!summary) return null;
  const { computerCount, runningCount, problemCount, hasFailingLink } = summary;
  return (
    <Row gap="sm" style={styles.chips}>
      <Chip
        icon={Monitor}
        tone={runningCount > 0 && !hasFailingLink ? 'success' : 'muted'}
        label={t('teams.computers.running', { runningCount, count: computerCount })}
      />
      {problemCount > 0 && (
        <Chip
          icon={TriangleAlert}
          tone="danger"
          label={t('computers.teamCard.attention', { count: problemCount })}
        />
      )}
      {hasFailingLink && (
        <Chip icon={Unplug} tone="danger" label={t('teams.computers.linkFailing')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap', paddingBottom: spacing.md } });
