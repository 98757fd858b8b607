import { Screen, spacing } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../computers/actions/ActionBar';
import { ComputerOverview } from '../computers/detail/ComputerOverview';
import { ComputerRemovedState } from '../computers/detail/ComputerRemovedState';
import { DetailSkeleton } from '../computers/detail/DetailSkeleton';
import { useComputerDetail } from '../computers/detail/use-computer-detail';
import { StateChip } from '../computers/StateChip';
import type { ScreenProps } from './routes';
import { QueryFallback } from '../shell/QueryFallback';
import { ScreenHeader } from '../shell/ScreenHeader';

export function ComputerDetailScreen({ route }: ScreenProps<'ComputerDetail'>): ReactElement {
  const query = useComputerDetail(route.params.computerId);
  const detail = query.data;

  if (!detail) {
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
        title={detail.computer.name}
        titleEllipsizeMode="middle"
        subtitle={detail.teamName}
      >
        <View aria-live="polite" style={styles.chip}>
          <StateChip state={detail.computer.state} />
        </View>
      </ScreenHeader>
      <ComputerOverview detail={detail} query={query} />
      <ActionBar target={detail} />
    </Screen>
  );
}

const styles = StyleSheet.create({ chip: { paddingRight: spacing.md } });
