import { isActionAllowed, type ActionKind } from '@wardroom/contracts/computers';
import { ConfirmSheet } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTION_ICONS } from './action-appearance';
import { BusyWarning } from './BusyWarning';
import { useActionRestriction, type ActionTarget } from './use-action-restriction';
import { useComputerAction } from './use-computer-action';

interface ConfirmActionSheetProps {
  target: ActionTarget;
  /** Null closes the sheet. */
  action: ActionKind | null;
  onClose: () => void;
}

export function ConfirmActionSheet({
  target,
  action,
  onClose,
}: ConfirmActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { computer, teamName } = target;
  const mutation = useComputerAction(computer.id);
  const restriction = useActionRestriction(target);
  const kind = action ?? 'start';

  function getDisabledReason(): string | undefined {
    // The event for the user's own action arrives before its response.
    if (mutation.isPending) return undefined;
    if (isActionAllowed(kind, computer.state)) return restriction;
    return t('computers.stateChanged', { state: t(`computers.states.${computer.state}`) });
  }

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={action !== null}
      icon={ACTION_ICONS[kind]}
      isDestructive={kind !== 'start'}
      title={t(`computers.actions.${kind}.title`, { name: computer.name })}
      message={t(`computers.actions.${kind}.message`, { teamName })}
      confirmLabel={t(`computers.actions.${kind}.confirm`)}
      cancelLabel={t('common.cancel')}
      isLoading={mutation.isPending}
      disabledReason={getDisabledReason()}
      onConfirm={() => mutation.mutate(kind, { onSettled: closeSheet })}
      onClose={closeSheet}
    >
      <BusyWarning computer={computer} />
    </ConfirmSheet>
  );
}
