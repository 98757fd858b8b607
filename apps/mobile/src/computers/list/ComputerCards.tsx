import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { spacing } from '@wardroom/design';
import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { VirtualList } from '../../shell/VirtualList';
import { ActionMenu } from '../actions/ActionMenu';
import { AlertCard } from '../alerts/AlertCard';
import { useComputer } from '../use-computer';
import { useRefreshComputers } from '../use-polling';
import { ComputerCard } from './ComputerCard';
import type { ComputerListRow } from './list-rows';

interface ComputerCardsProps {
  ref: Ref<FlashListRef<ComputerListRow>>;
  teamId: string;
  rows: ComputerListRow[];
  isDisconnected: boolean;
  header: ReactElement;
  emptyState: ReactElement;
}

export function ComputerCards({
  ref,
  teamId,
  rows,
  isDisconnected,
  header,
  emptyState,
}: ComputerCardsProps): ReactElement {
  const navigation = useNavigation();
  const { playHaptic } = useServices().capabilities;
  const [menu, setMenu] = useState<{ computerId: string; isOpen: boolean } | null>(null);
  const { access } = useComputer(teamId, menu?.computerId);
  const refreshComputers = useRefreshComputers();

  const openDetail = useCallback(
    (computerId: string) => navigation.navigate('ComputerDetail', { computerId }),
    [navigation],
  );
  const openMenu = useCallback(
    (computerId: string) => {
      playHaptic('impact');
      setMenu({ computerId, isOpen: true });
    },
    [playHaptic],
  );

  function renderCard(row: ComputerListRow): ReactElement {
    // The key stops a recycled row from keeping another alert's open confirmation.
    if ('raisedAt' in row) return <AlertCard key={row.id} alert={row} isInList />;
    return (
      <ComputerCard
        teamId={teamId}
        computerId={row.id}
        sparklineBatchIds={row.sparklineBatchIds}
        isDisconnected={isDisconnected}
        onPress={openDetail}
        onLongPress={openMenu}
      />
    );
  }

  return (
    <>
      <VirtualList
        ref={ref}
        data={rows}
        keyExtractor={row => row.id}
        renderItem={({ item }) => <View style={styles.row}>{renderCard(item)}</View>}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        refreshControl={<PullToRefresh onRefresh={refreshComputers} />}
        contentContainerStyle={styles.content}
      />
      {menu && access && (
        <ActionMenu
          key={menu.computerId}
          access={access}
          isOpen={menu.isOpen}
          onOpenDetail={openDetail}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
