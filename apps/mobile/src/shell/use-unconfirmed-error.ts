import { useState } from 'react';
import { isOutcomeUnknown } from '../api/api-error';

/**
 * Returns the first `error` whose outcome is unknown, until `shouldReset` is true. A later attempt
 * that fails does not show whether that one was applied.
 */
export function useUnconfirmedError(error: Error | null, shouldReset = false): Error | null {
  const [unconfirmedError, setUnconfirmedError] = useState<Error | null>(null);
  if (shouldReset && unconfirmedError) setUnconfirmedError(null);
  if (!shouldReset && !unconfirmedError && isOutcomeUnknown(error)) setUnconfirmedError(error);
  return unconfirmedError;
}
