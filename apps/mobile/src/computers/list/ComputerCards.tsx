import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Computer, ProviderLink } from '@wardroom/contracts/computers';
import type { Team } from '@wardroom/contracts/teams';
import { spacing } from '@wardroom/design';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/context';
import { PullToRefresh } from '../../shell/PullToRefresh';
import { ActionMenu } from '../actions/ActionMenu';
import { useRequestListing } from '../use-request-listing';
import { ComputerCard } from './ComputerCard';

interface ComputerCardsProps {
  computers: Computer[];
  team: Team;
  link: ProviderLink;
  isStale: boolean;
}

export function ComputerCards({
  computers,
  team,
  link,
  isStale,
}: ComputerCardsProps): ReactElement {
  const navigation = useNavigation();
  const { playHaptic } = useServices().capabilities;
  const requestListing = useRequestListing(team.id);
  const [menuComputerId, setMenuComputerId] = useState<string | null>(null);

  const openDetail = useCallback(
    (computerId: string) => navigation.navigate('ComputerDetail', { computerId }),
    [navigation],
  );
  const openMenu = useCallback(
    (computerId: string) => {
      playHaptic('impact');
      setMenuComputerId(computerId);
    },
    [playHaptic],
  );

  return (
    <>
      <FlashList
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
        // Otherwise a cleared filter keeps the previous first row at the top and hides those above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={requestListing} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <ActionMenu
        computer={computers.find(computer => computer.id === menuComputerId)}
        role={team.role}
        link={link}
        teamName={team.name}
        onOpenDetail={openDetail}
        onClose={() => setMenuComputerId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg } });
