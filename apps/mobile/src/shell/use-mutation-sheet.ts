import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hasErrorCode } from '../api/api-error';
import { useShowError } from './use-show-error';
import { useUnconfirmedError } from './use-unconfirmed-error';

export type SheetMutation = Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;

interface MutationSheet {
  /** The mutation's error, or an earlier unconfirmed one when the retry did not reach the server. */
  error: Error | null;
  closeSheet: () => void;
}

/**
 * For a sheet that shows a mutation's failure. A failure that arrives after the sheet has been
 * dismissed appears as a toast.
 */
export function useMutationSheet(
  { isPending, error: lastError, reset }: SheetMutation,
  isOpen: boolean,
  onClose: () => void,
): MutationSheet {
  const showError = useShowError();
  // After a success or a dismissal, the sheet can open for another subject.
  const isFinished = !isPending && !lastError;
  const unconfirmedError = useUnconfirmedError(lastError, isFinished);
  const error =
    unconfirmedError && hasErrorCode(lastError, 'network_error') ? unconfirmedError : lastError;

  useEffect(() => {
    if (isOpen || !error) return;
    showError(error);
    reset();
  }, [isOpen, error, showError, reset]);

  function closeSheet(): void {
    if (error) reset();
    onClose();
  }

  return { error, closeSheet };
}
