import { ConfirmSheet } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOptionalErrorMessage } from '../../i18n/error-message';
import { ACTION_ICONS } from './action-appearance';
import { BusyWarning } from './BusyWarning';
import { useComputerAction, type ActionRequest } from './use-computer-action';

interface ConfirmActionSheetProps {
  /** Null closes the sheet. */
  request: ActionRequest | null;
  teamName: string;
  onClose: () => void;
}

export function ConfirmActionSheet({
  request,
  teamName,
  onClose,
}: ConfirmActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useComputerAction();
  const action = request?.action ?? 'start';

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={request !== null}
      icon={ACTION_ICONS[action]}
      isDestructive={action !== 'start'}
      title={t(`computers.actions.${action}.title`, { name: request?.computer.name ?? '' })}
      message={t(`computers.actions.${action}.message`, { teamName })}
      confirmLabel={t(`computers.actions.${action}.confirm`)}
      cancelLabel={t('common.cancel')}
      isLoading={mutation.isPending}
      error={getOptionalErrorMessage(mutation.error)}
      onConfirm={() => request && mutation.mutate(request, { onSuccess: closeSheet })}
      onClose={closeSheet}
    >
      {request && <BusyWarning computer={request.computer} />}
    </ConfirmSheet>
  );
}
