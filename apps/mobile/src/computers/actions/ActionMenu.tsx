import { isActionAllowed, type Computer, type ProviderLink } from '@wardroom/contracts/computers';
import type { TeamRole } from '@wardroom/contracts/teams';
import { MenuSheet, type MenuItem } from '@wardroom/design';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/hooks';
import { ACTION_DISPLAY_ORDER, ACTION_ICONS } from './action-appearance';
import { describeActionRestriction } from './action-restriction';
import { ConfirmActionSheet } from './ConfirmActionSheet';
import type { ActionRequest } from './use-computer-action';

interface ActionMenuProps {
  /** Undefined closes the menu. */
  computer: Computer | undefined;
  role: TeamRole;
  link: ProviderLink;
  teamName: string;
  onOpenDetail: (computerId: string) => void;
  onClose: () => void;
}

/** The menu that a long press on a computer opens. */
export function ActionMenu({
  computer,
  role,
  link,
  teamName,
  onOpenDetail,
  onClose,
}: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [request, setRequest] = useState<ActionRequest | null>(null);
  const restriction =
    computer && describeActionRestriction({ state: computer.state, role, link, isOnline });

  function buildItems(target: Computer): MenuItem[] {
    const actions = ACTION_DISPLAY_ORDER.filter(
      action => !restriction && isActionAllowed(action, target.state),
    );
    return [
      ...actions.map(action => ({
        label: t(`computers.actions.${action}.label`),
        icon: ACTION_ICONS[action],
        isDestructive: action === 'stop',
        onPress: () => setRequest({ computer: target, action }),
      })),
      {
        label: t('computers.viewDetails'),
        icon: ChartLine,
        onPress: () => onOpenDetail(target.id),
      },
    ];
  }

  return (
    <>
      <MenuSheet
        isOpen={computer !== undefined}
        title={computer?.name ?? ''}
        message={restriction}
        items={computer ? buildItems(computer) : []}
        onClose={onClose}
      />
      <ConfirmActionSheet request={request} teamName={teamName} onClose={() => setRequest(null)} />
    </>
  );
}
