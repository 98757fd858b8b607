import { DiscoveryProvider } from '../discovery/DiscoveryProvider';
import { BlockedPeopleScreen } from '../screens/BlockedPeopleScreen';
import { DiscoverScreen } from '../screens/DiscoverScreen';
import { RequestsScreen } from '../screens/RequestsScreen';
import type { AppModule } from './app-module';

export const discoveryModule: AppModule = {
  illustration: 'people',
  screens: {
    Discover: DiscoverScreen,
    Requests: RequestsScreen,
    BlockedPeople: BlockedPeopleScreen,
  },
  linkPaths: { Discover: 'discover', Requests: 'requests' },
  Provider: DiscoveryProvider,
};
