import Monitor from 'lucide-react-native/icons/monitor';
import { ComputersProvider } from '../computers/ComputersProvider';
import { ComputerDetailScreen } from '../screens/ComputerDetailScreen';
import { ComputersScreen } from '../screens/ComputersScreen';
import { LinkProviderScreen } from '../screens/LinkProviderScreen';
import type { AppModule } from './app-module';

export const computersModule: AppModule = {
  illustration: 'computers',
  tab: {
    name: 'Computers',
    icon: Monitor,
    component: ComputersScreen,
    linkPath: 'teams/:teamId/computers',
  },
  screens: { ComputerDetail: ComputerDetailScreen, LinkProvider: LinkProviderScreen },
  linkPaths: { ComputerDetail: 'computers/:computerId' },
  Provider: ComputersProvider,
};
