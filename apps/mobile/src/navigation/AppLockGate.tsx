import { Column } from '@wardroom/design';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreference } from '../services/use-preference';
import { LaunchScreen } from '../screens/LaunchScreen';
import { LockScreen } from '../screens/LockScreen';
import { APP_LOCK_ENABLED, useAppLock } from '../account/app-lock/use-app-lock';
import { IsAppLockedContext } from '../shell/use-is-app-locked';

interface AppLockGateProps {
  children: ReactNode;
}

interface LockableContentProps extends AppLockGateProps {
  isEnabled: boolean;
}

export function AppLockGate({ children }: AppLockGateProps): ReactElement {
  const [isEnabled] = usePreference(APP_LOCK_ENABLED);
  if (isEnabled === undefined) return <LaunchScreen />;
  return <LockableContent isEnabled={isEnabled}>{children}</LockableContent>;
}

/** The content stays mounted under the overlay, so that drafts and uploads survive the lock. */
function LockableContent({ isEnabled, children }: LockableContentProps): ReactElement {
  const { isLocked, isContentHidden, unlockApp } = useAppLock(isEnabled);
  return (
    <>
      <Column isFlexible collapsable={false} aria-hidden={isContentHidden}>
        <IsAppLockedContext value={isLocked}>{children}</IsAppLockedContext>
      </Column>
      {isContentHidden && (
        <View style={StyleSheet.absoluteFill}>
          {isLocked ? <LockScreen onUnlock={unlockApp} /> : <LaunchScreen />}
        </View>
      )}
    </>
  );
}
