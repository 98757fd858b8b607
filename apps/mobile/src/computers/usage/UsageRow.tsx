import { useNavigation } from '@react-navigation/native';
import type { Computer, ComputerUsage } from '@wardroom/contracts/computers';
import { ListRow } from '@wardroom/design';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { i18n } from '../../i18n/i18n';
import { formatCostBasis, formatCosts } from './usage-text';
import { useComputerUsage } from './use-usage';

function getRowText(usage: ComputerUsage | undefined): { title: string; subtitle: string } {
  if (!usage?.costs.length)
    return { title: i18n.t('usage.title'), subtitle: i18n.t('usage.description') };
  return {
    title: i18n.t('usage.monthCost', { cost: formatCosts(usage.costs) }),
    subtitle: formatCostBasis(usage),
  };
}

/** The detail screen's row that leads to the computer's usage. */
export function UsageRow({ computer }: { computer: Computer }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      {...getRowText(useComputerUsage(computer))}
      icon={Coins}
      tone="warning"
      hasChevron
      onPress={() =>
        navigation.navigate('Usage', { teamId: computer.teamId, computerId: computer.id })
      }
    />
  );
}
