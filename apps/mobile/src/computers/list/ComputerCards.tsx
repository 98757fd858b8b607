import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Computer } from '@wardroom/contracts/computers';
import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { VirtualList } from '../../shell/VirtualList';
import { ActionMenu } from '../actions/ActionMenu';
import { useComputer } from '../use-computer';
import { useRefreshComputers } from '../use-polling';
import { ComputerCard } from './ComputerCard';

interface ComputerCardsProps {
  ref: Ref<FlashListRef<Computer>>;
  teamId: string;
  computers: Computer[];
  isStale: boolean;
  header: ReactElement;
  emptyState: ReactElement;
}

export function ComputerCards({
  ref,
  teamId,
  computers,
  isStale,
  header,
  emptyState,
}: ComputerCardsProps): ReactElement {
  const navigation = useNavigation();
  const { playHaptic } = useServices().capabilities;
  const [menu, setMenu] = useState<{ computerId: string; isOpen: boolean } | null>(null);
  const { access } = useComputer(teamId, menu?.computerId ?? '');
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

  return (
    <>
      <VirtualList
        ref={ref}
        data={computers}
        keyExtractor={computer => computer.id}
        renderItem={({ item }) => (
          <ComputerCard
            computer={item}
            isStale={isStale}
            onPress={openDetail}
            onLongPress={openMenu}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        // Otherwise a cleared filter keeps the previous first row at the top and hides those above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={refreshComputers} />}
        contentContainerStyle={styles.content}
      />
      {menu && access && (
        <ActionMenu
          target={access}
          isOpen={menu.isOpen}
          onOpenDetail={openDetail}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
