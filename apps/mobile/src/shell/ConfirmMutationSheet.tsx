import type { UseMutationResult } from '@tanstack/react-query';
import { ConfirmSheet } from '@wardroom/design';
import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOptionalErrorMessage } from '../i18n/error-message';
import { useShowError } from './use-show-error';

interface ConfirmMutationSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'cancelLabel' | 'isLoading' | 'error'
> {
  /** The mutation that `onConfirm` starts. */
  mutation: Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;
  cancelLabel?: string;
}

/** Shows the mutation's failure in the sheet, or as a toast if the sheet has been dismissed. */
export function ConfirmMutationSheet({
  mutation: { isPending, error, reset },
  cancelLabel,
  isOpen,
  onClose,
  ...sheetProps
}: ConfirmMutationSheetProps): ReactElement {
  const { t } = useTranslation();
  const showError = useShowError();

  useEffect(() => {
    if (isOpen || !error) return;
    showError(error);
    reset();
  }, [isOpen, error, showError, reset]);

  function closeSheet(): void {
    if (error) reset();
    onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen={isOpen}
      isLoading={isPending}
      error={getOptionalErrorMessage(error)}
      cancelLabel={cancelLabel ?? t('common.cancel')}
      onClose={closeSheet}
    />
  );
}
