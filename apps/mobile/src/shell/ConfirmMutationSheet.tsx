import { ConfirmSheet } from '@wardroom/design';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOutcomeUnknown } from '../api/api-error';
import { getOptionalErrorMessage } from '../i18n/error-message';
import { useMutationSheet, type SheetMutation } from './use-mutation-sheet';

interface ConfirmMutationSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'cancelLabel' | 'isLoading' | 'error'
> {
  /** The mutation that `onConfirm` starts. */
  mutation: SheetMutation;
  cancelLabel?: string;
  /** Replaces the error when no response arrived, so that the outcome is unknown. */
  unconfirmedMessage?: string;
}

/** Shows the mutation's failure in the sheet, or as a toast if the sheet has been dismissed. */
export function ConfirmMutationSheet({
  mutation,
  cancelLabel,
  unconfirmedMessage,
  isOpen,
  onClose,
  ...sheetProps
}: ConfirmMutationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { error, closeSheet } = useMutationSheet(mutation, isOpen, onClose);

  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen={isOpen}
      isLoading={mutation.isPending}
      error={(isOutcomeUnknown(error) && unconfirmedMessage) || getOptionalErrorMessage(error)}
      cancelLabel={cancelLabel ?? t('common.cancel')}
      onClose={closeSheet}
    />
  );
}
