import { isReservedByOtherUser, type ActionCommand } from '@wardroom/contracts/computers';
import { ConfirmSheet } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/use-account';
import { COMMAND_APPEARANCES, useAvailableCommands } from '../commands';
import type { ComputerAccess } from '../use-computer';
import { ActionWarnings } from './ActionWarnings';
import { useComputerAction } from './use-computer-action';

interface ConfirmActionSheetProps {
  access: ComputerAccess;
  /** Null closes the sheet. */
  command: ActionCommand | null;
  onClose: () => void;
}

export function ConfirmActionSheet({
  access,
  command: selectedCommand,
  onClose,
}: ConfirmActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const { id, name, state, lock } = access.computer;
  const mutation = useComputerAction(id);
  const { commands, restriction } = useAvailableCommands(access);
  const command = selectedCommand ?? 'start';
  const overridesReservation =
    command !== 'start' && isReservedByOtherUser(access.computer, userId);

  function getDisabledReason(): string | undefined {
    // The event for the user's own action arrives before its response.
    if (mutation.isPending || commands.includes(command)) return undefined;
    if (command === 'force-stop' && lock) return t('computers.locked', { lock });
    if (restriction && (state === 'running' || state === 'stopped')) return restriction;
    return t('computers.stateChanged', { state: t(`computers.states.${state}`) });
  }

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={selectedCommand !== null}
      icon={COMMAND_APPEARANCES[command].icon}
      isDestructive={command !== 'start'}
      title={t(`computers.actions.${command}.title`, { name })}
      message={t(`computers.actions.${command}.message`, { teamName: access.teamName })}
      confirmLabel={
        overridesReservation
          ? t(`computers.actions.${command}.override`)
          : t(`computers.actions.${command}.confirm`)
      }
      cancelLabel={t('common.cancel')}
      isLoading={mutation.isPending}
      disabledReason={getDisabledReason()}
      onConfirm={() => mutation.mutate(command, { onSettled: closeSheet })}
      onClose={closeSheet}
    >
      <ActionWarnings access={access} command={command} />
    </ConfirmSheet>
  );
}
