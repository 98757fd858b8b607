import { DiscoveryProvider } from '../discovery/DiscoveryProvider';
import { notifyOfNewRequests } from '../discovery/requests/request-notification';
import { BlockedPeopleScreen } from '../screens/BlockedPeopleScreen';
import { ContactLinkScreen } from '../screens/ContactLinkScreen';
import { DiscoverScreen } from '../screens/DiscoverScreen';
import { MyContactLinkScreen } from '../screens/MyContactLinkScreen';
import { RequestsScreen } from '../screens/RequestsScreen';
import type { AppModule } from './app-module';

export const discoveryModule: AppModule = {
  illustration: 'people',
  screens: {
    Discover: DiscoverScreen,
    Requests: RequestsScreen,
    BlockedPeople: BlockedPeopleScreen,
    MyContactLink: MyContactLinkScreen,
    ContactLink: ContactLinkScreen,
  },
  linkPaths: { Discover: 'discover', Requests: 'requests', ContactLink: 'contact/:token' },
  Provider: DiscoveryProvider,
  syncInBackground: notifyOfNewRequests,
};
