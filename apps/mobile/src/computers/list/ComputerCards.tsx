import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Computer } from '@wardroom/contracts/computers';
import { spacing } from '@wardroom/design';
import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { useStore } from '../../state/store';
import { ActionMenu } from '../actions/ActionMenu';
import type { ActionTarget } from '../actions/use-action-restriction';
import { useComputerCache } from '../use-computer-cache';
import { ComputerCard } from './ComputerCard';

interface ComputerCardsProps extends Omit<ActionTarget, 'computer'> {
  ref: Ref<FlashListRef<Computer>>;
  computers: Computer[];
  isStale: boolean;
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<void>;
}

export function ComputerCards({
  ref,
  computers,
  role,
  link,
  teamName,
  isStale,
  header,
  emptyState,
  onRefresh,
}: ComputerCardsProps): ReactElement {
  const navigation = useNavigation();
  const { playHaptic } = useServices().capabilities;
  const [menu, setMenu] = useState<{ computerId: string; isOpen: boolean } | null>(null);
  const computersById = useStore(useComputerCache().computersById);
  // A change of state can filter the menu's computer out of `computers`.
  const menuComputer = menu && computersById.get(menu.computerId);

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
      <FlashList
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
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menuComputer && (
        <ActionMenu
          target={{ computer: menuComputer, role, link, teamName }}
          isOpen={menu.isOpen}
          onOpenDetail={openDetail}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.lg } });
