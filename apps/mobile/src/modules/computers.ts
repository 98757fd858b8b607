import Monitor from 'lucide-react-native/icons/monitor';
import { useOpenAlertCount } from '../computers/alerts/use-alerts';
import { ComputersProvider } from '../computers/ComputersProvider';
import { syncComputerNotifications } from '../computers/notifications';
import { ComputerActivityScreen } from '../screens/ComputerActivityScreen';
import { ComputerDetailScreen } from '../screens/ComputerDetailScreen';
import { ComputersScreen } from '../screens/ComputersScreen';
import { LinkProviderScreen } from '../screens/LinkProviderScreen';
import { ProviderAccountsScreen } from '../screens/ProviderAccountsScreen';
import { ScheduleScreen } from '../screens/ScheduleScreen';
import { UsageScreen } from '../screens/UsageScreen';
import type { AppModule } from './app-module';

export const computersModule: AppModule = {
  illustration: 'computers',
  tab: {
    name: 'Computers',
    icon: Monitor,
    component: ComputersScreen,
    linkPath: 'teams/:teamId/computers',
    useBadgeCount: useOpenAlertCount,
    badgeTone: 'danger',
  },
  screens: {
    ComputerDetail: ComputerDetailScreen,
    ComputerActivity: ComputerActivityScreen,
    Schedule: ScheduleScreen,
    LinkProvider: LinkProviderScreen,
    ProviderAccounts: ProviderAccountsScreen,
    Usage: UsageScreen,
  },
  linkPaths: { ComputerDetail: 'computers/:computerId' },
  Provider: ComputersProvider,
  syncInBackground: syncComputerNotifications,
};
