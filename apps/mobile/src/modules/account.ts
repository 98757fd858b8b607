import Settings from 'lucide-react-native/icons/settings';
import { DataHandlingScreen } from '../screens/DataHandlingScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { ExportDataScreen } from '../screens/ExportDataScreen';
import { NotificationSettingsScreen } from '../screens/NotificationSettingsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import type { AppModule } from './app-module';

export const accountModule: AppModule = {
  tab: { name: 'Settings', icon: Settings, component: SettingsScreen },
  screens: {
    EditProfile: EditProfileScreen,
    NotificationSettings: NotificationSettingsScreen,
    Devices: DevicesScreen,
    ExportData: ExportDataScreen,
    DataHandling: DataHandlingScreen,
    DeleteAccount: DeleteAccountScreen,
  },
};
