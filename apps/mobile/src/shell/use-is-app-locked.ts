import { createContext, use } from 'react';

export const IsAppLockedContext = createContext(false);

/** A screen stays mounted and focused under the lock screen. */
export function useIsAppLocked(): boolean {
  return use(IsAppLockedContext);
}
