import { isActionAllowed, type ActionKind } from '@wardroom/contracts/computers';
import { MenuSheet } from '@wardroom/design';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTION_DISPLAY_ORDER, ACTION_ICONS } from './action-appearance';
import { ConfirmActionSheet } from './ConfirmActionSheet';
import { useActionRestriction, type ActionTarget } from './use-action-restriction';

interface ActionMenuProps {
  target: ActionTarget;
  isOpen: boolean;
  onOpenDetail: (computerId: string) => void;
  onClose: () => void;
}

/** The menu that a long press on a computer opens. */
export function ActionMenu({
  target,
  isOpen,
  onOpenDetail,
  onClose,
}: ActionMenuProps): ReactElement {
  const { t } = useTranslation();
  const [selectedAction, setSelectedAction] = useState<ActionKind | null>(null);
  const restriction = useActionRestriction(target);
  const { id, name, state } = target.computer;
  const actions = restriction
    ? []
    : ACTION_DISPLAY_ORDER.filter(action => isActionAllowed(action, state));

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        title={name}
        message={restriction}
        items={[
          ...actions.map(action => ({
            label: t(`computers.actions.${action}.label`),
            icon: ACTION_ICONS[action],
            isDestructive: action === 'stop',
            onPress: () => setSelectedAction(action),
          })),
          { label: t('computers.viewDetails'), icon: ChartLine, onPress: () => onOpenDetail(id) },
        ]}
        onClose={onClose}
      />
      <ConfirmActionSheet
        target={target}
        action={selectedAction}
        onClose={() => setSelectedAction(null)}
      />
    </>
  );
}
