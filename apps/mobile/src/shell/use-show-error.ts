import { useShowToast } from '@wardroom/design';
import { useCallback } from 'react';
import { getErrorMessage } from '../i18n/error-message';

/** For a failure that has no field or sheet to appear in. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  return useCallback(error => showToast(getErrorMessage(error), 'danger'), [showToast]);
}
