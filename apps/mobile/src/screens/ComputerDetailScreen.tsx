import { Screen, spacing } from '@wardroom/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionBar } from '../computers/actions/ActionBar';
import { ComputerFallback } from '../computers/detail/ComputerFallback';
import { ComputerOverview } from '../computers/detail/ComputerOverview';
import { useComputerDetail } from '../computers/detail/use-computer-detail';
import { joinDetails } from '../computers/format';
import { StateChip } from '../computers/StateChip';
import { useComputerPolling } from '../computers/use-polling';
import { ScreenHeader } from '../shell/ScreenHeader';
import type { ScreenProps } from './routes';

export function ComputerDetailScreen({ route }: ScreenProps<'ComputerDetail'>): ReactElement {
  const { access, detail, isRemoved, query } = useComputerDetail(route.params.computerId);
  useComputerPolling();
  if (!access) return <ComputerFallback isRemoved={isRemoved} query={query} />;

  const { computer, link } = access;
  return (
    // A notification can replace the route's computer, whose open confirmation must not carry over.
    <Screen key={computer.id}>
      <ScreenHeader
        title={computer.name}
        titleEllipsizeMode="middle"
        subtitle={joinDetails(link.name, detail?.node, detail?.region, detail?.machineType)}
      >
        <View aria-live="polite" style={styles.chip}>
          <StateChip state={computer.state} />
        </View>
      </ScreenHeader>
      <ComputerOverview access={access} detail={detail} query={query} />
      <ActionBar access={access} />
    </Screen>
  );
}

const styles = StyleSheet.create({ chip: { paddingRight: spacing.md } });
