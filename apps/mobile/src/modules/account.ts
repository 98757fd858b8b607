import Settings from 'lucide-react-native/icons/settings';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { AppModule } from './app-module';

export const accountModule: AppModule = {
  tab: { name: 'Settings', icon: Settings, component: SettingsScreen },
  screens: {},
};
