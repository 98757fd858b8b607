import { Button, EmptyState, Screen, spacing } from '@wardroom/design';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../api/api-error';
import { ActionBar } from '../computers/actions/ActionBar';
import { ComputerOverview } from '../computers/detail/ComputerOverview';
import { DetailSkeleton } from '../computers/detail/DetailSkeleton';
import { useComputerDetail } from '../computers/queries';
import { StateChip } from '../computers/StateChip';
import type { ScreenProps } from '../navigation/routes';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';

export function ComputerDetailScreen({
  route,
  navigation,
}: ScreenProps<'ComputerDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useComputerDetail(route.params.computerId);
  const detail = query.data;

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <Screen>
        <ScreenHeader title={detail?.computer.name} />
        <EmptyState
          icon={MonitorOff}
          tone="muted"
          title={t('computers.detail.removed.title')}
          message={t('computers.detail.removed.message')}
        >
          <Button
            label={t('common.close')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (!detail) {
    return (
      <Screen>
        <ScreenHeader />
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={detail.computer.name} subtitle={detail.teamName}>
        <View aria-live="polite" style={styles.chip}>
          <StateChip state={detail.computer.state} />
        </View>
      </ScreenHeader>
      <ComputerOverview detail={detail} query={query} />
      <ActionBar detail={detail} />
    </Screen>
  );
}

const styles = StyleSheet.create({ chip: { paddingRight: spacing.md } });
