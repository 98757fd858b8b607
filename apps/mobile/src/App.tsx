import { QueryClientProvider } from '@tanstack/react-query';
import {
  createThemedStyles,
  DoubleTapGuard,
  ThemeProvider,
  useIsDarkTheme,
} from '@wardroom/design';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from './ErrorBoundary';
import { i18n } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './services/context';
import { getLinkPath } from './services/pending-link';
import type { Services } from './services/services';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <ThemeProvider>
      <ThemedApp services={services} />
    </ThemeProvider>
  );
}

function ThemedApp({ services }: AppProps): ReactElement {
  const styles = useStyles();
  const isDarkTheme = useIsDarkTheme();
  const { session, capabilities, pendingLink } = services;

  // Android unmounts the app when it destroys the activity, and can keep the process. A layout
  // effect's clean-up runs first, so that a form can tell this from being closed by the user.
  useLayoutEffect(() => {
    void session.restoreSession();
    return session.suspendSession;
  }, [session]);

  // Above the error boundary, because each subscription reports the launch URL again.
  useEffect(
    () => capabilities.links.subscribeToUrls(url => pendingLink.setValue(getLinkPath(url))),
    [capabilities, pendingLink],
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={isDarkTheme ? 'light-content' : 'dark-content'} />
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <I18nextProvider i18n={i18n}>
            <KeyboardProvider>
              <ErrorBoundary onError={capabilities.reportError}>
                <DoubleTapGuard>
                  <RootNavigator />
                </DoubleTapGuard>
              </ErrorBoundary>
            </KeyboardProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
