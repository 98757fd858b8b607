import { NavigationContainer } from '@react-navigation/native';
import { ToastProvider } from '@wardroom/design';
import type { ReactElement } from 'react';
import { AccountProvider } from '../account/use-account';
import { AppLockGate } from './AppLockGate';
import { useSessionState } from '../services/context';
import type { ScreenMap } from '../modules/app-module';
import { AccountDeletedScreen } from '../screens/AccountDeletedScreen';
import { DataHandlingScreen } from '../screens/DataHandlingScreen';
import { LaunchScreen } from '../screens/LaunchScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { SignInCodeScreen } from '../screens/SignInCodeScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StorageUnavailableScreen } from '../screens/StorageUnavailableScreen';
import { SignedInNavigator } from './SignedInNavigator';
import { StackNavigator } from './StackNavigator';
import { useNavigationTheme } from './use-navigation-theme';

const SIGN_IN_SCREENS: ScreenMap = {
  SignIn: SignInScreen,
  SignInCode: SignInCodeScreen,
  DataHandling: DataHandlingScreen,
};
const ACCOUNT_DELETED_SCREENS: ScreenMap = {
  AccountDeleted: AccountDeletedScreen,
  ...SIGN_IN_SCREENS,
};
const PROFILE_SETUP_SCREENS: ScreenMap = { ProfileSetup: ProfileSetupScreen };

export function RootNavigator(): ReactElement {
  const sessionState = useSessionState();

  switch (sessionState.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'storageUnavailable':
      return <StorageUnavailableScreen />;
    case 'signedOut':
      return (
        <ToastProvider>
          <EntryNavigator
            screens={
              sessionState.reason === 'account_deleted' ? ACCOUNT_DELETED_SCREENS : SIGN_IN_SCREENS
            }
          />
        </ToastProvider>
      );
    case 'signedIn':
      // Toasts are inside the gate, so that none appears over the lock screen.
      return (
        <AccountProvider key={sessionState.account.id} account={sessionState.account}>
          <AppLockGate>
            <ToastProvider>
              {sessionState.account.displayName ? (
                <SignedInNavigator />
              ) : (
                <EntryNavigator screens={PROFILE_SETUP_SCREENS} />
              )}
            </ToastProvider>
          </AppLockGate>
        </AccountProvider>
      );
  }
}

function EntryNavigator({ screens }: { screens: ScreenMap }): ReactElement {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme}>
      <StackNavigator screens={screens} />
    </NavigationContainer>
  );
}
