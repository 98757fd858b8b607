import {
  getStateFromPath,
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useCloseSheets } from '@wardroom/design';
import { useEffect } from 'react';
import { appModules } from '../modules';
import { useServices } from '../services/context';
import { useStore } from '../state/store';

interface PendingLinkOpenerProps {
  navigationRef: NavigationContainerRef<ReactNavigation.RootParamList>;
}

const tabLinkPaths = Object.fromEntries(
  appModules.flatMap(({ tab }) => (tab?.linkPath ? [[tab.name, tab.linkPath]] : [])),
);
const linkPaths = appModules.reduce(
  (all, module) => ({ ...all, ...module.linkPaths }),
  tabLinkPaths,
);

/** Opens the screen or tab of each deep link. Render it once the navigator is ready. */
export function PendingLinkOpener({ navigationRef }: PendingLinkOpenerProps): null {
  const { pendingLink } = useServices();
  const linkPath = useStore(pendingLink);
  const closeSheets = useCloseSheets();

  useEffect(() => {
    if (linkPath === null) return;
    pendingLink.setValue(null);
    const route = getStateFromPath(linkPath, { screens: linkPaths })?.routes[0];
    if (!route) return;
    // A sheet is drawn above the navigator, so it would cover the linked screen.
    closeSheets();
    if (route.name in tabLinkPaths) {
      navigationRef.dispatch(
        StackActions.popTo('Tabs', { screen: route.name, params: route.params }),
      );
      return;
    }
    const currentRoute = navigationRef.getCurrentRoute();
    const isOpen =
      currentRoute?.name === route.name &&
      JSON.stringify(currentRoute.params) === JSON.stringify(route.params);
    if (!isOpen) navigationRef.dispatch(StackActions.push(route.name, route.params));
  }, [linkPath, pendingLink, navigationRef, closeSheets]);

  return null;
}
