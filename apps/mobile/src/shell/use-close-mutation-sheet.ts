import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShowError } from './use-show-error';

export type SheetMutation = Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;

/**
 * Returns the close handler of a sheet that shows `mutation`'s failure. A failure that arrives after
 * the sheet has been dismissed appears as a toast.
 */
export function useCloseMutationSheet(
  { error, reset }: SheetMutation,
  isOpen: boolean,
  onClose: () => void,
): () => void {
  const showError = useShowError();

  useEffect(() => {
    if (isOpen || !error) return;
    showError(error);
    reset();
  }, [isOpen, error, showError, reset]);

  return () => {
    if (error) reset();
    onClose();
  };
}
