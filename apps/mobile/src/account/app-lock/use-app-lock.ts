import { MINUTE_MS } from '@wardroom/contracts/common';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { defineSwitchPreference } from '../../database/preferences';
import { useServices } from '../../services/context';

export const APP_LOCK_TIMEOUT_MS = MINUTE_MS;
export const APP_LOCK_ENABLED = defineSwitchPreference('appLockEnabled', false);

interface AppLock {
  isLocked: boolean;
  /** True while the app is locked, in the background or in the app switcher. */
  isContentHidden: boolean;
  unlockApp: () => void;
}

/** When `isEnabled`, the app starts locked, and locks after `APP_LOCK_TIMEOUT_MS` in the background. */
export function useAppLock(isEnabled: boolean): AppLock {
  const { isForeground, clock } = useServices().capabilities;
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [isInBackground, setIsInBackground] = useState(false);
  const [isInactive, setIsInactive] = useState(false);

  useEffect(() => {
    let changedAtMs = clock.now();
    return isForeground.subscribe(isInForeground => {
      const elapsedMs = clock.now() - changedAtMs;
      changedAtMs = clock.now();
      // A negative duration means that the clock was set back, which must not avoid the lock.
      const hasTimedOut = elapsedMs >= APP_LOCK_TIMEOUT_MS || elapsedMs < 0;
      if (isEnabled && isInForeground && hasTimedOut) setIsLocked(true);
      setIsInBackground(!isInForeground);
    });
  }, [isEnabled, isForeground, clock]);

  // iOS shows the app switcher while the app is inactive but still in the foreground.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsInactive(state === 'inactive'),
    );
    return () => subscription.remove();
  }, []);

  return {
    isLocked,
    isContentHidden: isEnabled && (isLocked || isInBackground || isInactive),
    unlockApp: () => setIsLocked(false),
  };
}
