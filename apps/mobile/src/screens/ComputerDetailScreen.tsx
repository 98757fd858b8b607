import { Screen, spacing } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../computers/actions/ActionBar';
import { ComputerOverview } from '../computers/detail/ComputerOverview';
import { ComputerRemovedState } from '../computers/detail/ComputerRemovedState';
import { DetailSkeleton } from '../computers/detail/DetailSkeleton';
import { useComputerDetail } from '../computers/detail/use-computer-detail';
import { StateChip } from '../computers/StateChip';
import { useComputerPolling } from '../computers/use-polling';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';
import type { ScreenProps } from './routes';

export function ComputerDetailScreen({ route }: ScreenProps<'ComputerDetail'>): ReactElement {
  const { access, detail, query } = useComputerDetail(route.params.computerId);
  useComputerPolling();

  if (!access || detail === null) {
    return (
      <Screen>
        <ScreenHeader />
        {detail === null ? (
          <ComputerRemovedState />
        ) : (
          <QueryFallback query={query} skeleton={<DetailSkeleton />} />
        )}
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader
        title={access.computer.name}
        titleEllipsizeMode="middle"
        subtitle={access.teamName}
      >
        <View aria-live="polite" style={styles.chip}>
          <StateChip state={access.computer.state} />
        </View>
      </ScreenHeader>
      <ComputerOverview access={access} activity={detail?.activity} query={query} />
      <ActionBar target={access} />
    </Screen>
  );
}

const styles = StyleSheet.create({ chip: { paddingRight: spacing.md } });
