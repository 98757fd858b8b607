import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { VirtualList } from '../../shell/VirtualList';
import type { ActionTarget } from '../actions/use-action-restriction';
import { ComputerCard } from './ComputerCard';
import { ComputerMenu } from './ComputerMenu';

interface ComputerCardsProps extends Omit<ActionTarget, 'computer'> {
  ref: Ref<FlashListRef<string>>;
  computerIds: string[];
  isStale: boolean;
  header: ReactElement;
  emptyState: ReactElement;
  onRefresh: () => Promise<void>;
}

export function ComputerCards({
  ref,
  computerIds,
  isStale,
  header,
  emptyState,
  onRefresh,
  ...teamAccess
}: ComputerCardsProps): ReactElement {
  const navigation = useNavigation();
  const { playHaptic } = useServices().capabilities;
  const [menu, setMenu] = useState<{ computerId: string; isOpen: boolean } | null>(null);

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
        data={computerIds}
        keyExtractor={computerId => computerId}
        renderItem={({ item }) => (
          <ComputerCard
            computerId={item}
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
        contentContainerStyle={styles.content}
      />
      {menu && (
        <ComputerMenu
          {...menu}
          teamAccess={teamAccess}
          onOpenDetail={openDetail}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
