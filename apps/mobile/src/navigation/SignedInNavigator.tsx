import {
  getStateFromPath,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { appModules } from '../modules';
import type { AppModule, ScreenMap } from '../modules/app-module';
import { useStore, type Store } from '../state/store';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './use-navigation-theme';

interface SignedInNavigatorProps {
  pendingLink: Store<string | null>;
}

const screens = appModules.reduce<ScreenMap>((all, module) => ({ ...all, ...module.screens }), {
  Tabs: TabNavigator,
});
const linkPaths = appModules.reduce((all, module) => ({ ...all, ...module.linkPaths }), {});

function wrapInProvider(children: ReactElement, { Provider }: AppModule): ReactElement {
  return Provider ? <Provider>{children}</Provider> : children;
}

export function SignedInNavigator({ pendingLink }: SignedInNavigatorProps): ReactElement {
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const linkPath = useStore(pendingLink);

  useEffect(() => {
    if (!isReady || linkPath === null) return;
    pendingLink.setValue(null);
    const route = getStateFromPath(linkPath, { screens: linkPaths })?.routes[0];
    if (!route) return;
    const currentRoute = navigationRef.getCurrentRoute();
    const isOpen =
      currentRoute?.name === route.name &&
      JSON.stringify(currentRoute.params) === JSON.stringify(route.params);
    if (!isOpen) navigationRef.dispatch(StackActions.push(route.name, route.params));
  }, [isReady, linkPath, pendingLink, navigationRef]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      {appModules.reduceRight(wrapInProvider, <StackNavigator screens={screens} />)}
    </NavigationContainer>
  );
}
