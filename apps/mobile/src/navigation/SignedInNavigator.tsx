import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { appModules } from '../modules';
import type { AppModule, ScreenMap } from '../modules/app-module';
import { PendingLinkOpener } from './PendingLinkOpener';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './use-navigation-theme';

const screens = appModules.reduce<ScreenMap>((all, module) => ({ ...all, ...module.screens }), {
  Tabs: TabNavigator,
});

function wrapInProvider(children: ReactElement, { Provider }: AppModule): ReactElement {
  return Provider ? <Provider>{children}</Provider> : children;
}

export function SignedInNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const navigator = (
    <StackNavigator screens={screens}>
      {isReady && <PendingLinkOpener navigationRef={navigationRef} />}
    </StackNavigator>
  );

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      {appModules.reduceRight(wrapInProvider, navigator)}
    </NavigationContainer>
  );
}
