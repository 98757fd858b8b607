import { useNavigation } from '@react-navigation/native';
import { ListGroup, ListRow, Screen, ScreenBody, TabHeader, useShowToast } from '@wardroom/design';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Compass from 'lucide-react-native/icons/compass';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AboutGroup } from '../account/AboutLinks';
import { AppLockRow } from '../account/app-lock/AppLockRow';
import { AccountSwitchRow } from '../account/settings/AccountSwitchRow';
import { AiConsentRow } from '../assistant/AiConsentRow';
import { NavigationRow } from '../account/settings/NavigationRow';
import { ProfileCard } from '../account/settings/ProfileCard';
import { SignOutSheet } from './SignOutSheet';
import { BioRow } from '../discovery/BioRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen>
      <TabHeader title={t('tabs.Settings')} />
      <ScreenBody>
        <ProfileCard />
        <ListGroup>
          <BioRow />
          <NavigationRow
            route="MyContactLink"
            icon={QrCode}
            tone="accent"
            title={t('discovery.contactLink.title')}
          />
        </ListGroup>
        <ListGroup title={t('account.settings.privacy')}>
          <AccountSwitchRow
            name="discoverable"
            icon={Compass}
            tone="accent"
            title={t('account.discoverable.title')}
            onSaved={isOn =>
              showToast(t(`account.discoverable.${isOn ? 'turnedOn' : 'turnedOff'}`))
            }
          />
          <AccountSwitchRow
            name="readReceiptsEnabled"
            icon={CheckCheck}
            tone="success"
            {...t('account.settings.readReceipts', { returnObjects: true })}
          />
          <NavigationRow
            route="BlockedPeople"
            icon={Ban}
            title={t('discovery.blockedPeople.title')}
          />
        </ListGroup>
        <ListGroup title={t('account.settings.app')}>
          <NavigationRow
            route="NotificationSettings"
            icon={Bell}
            tone="warning"
            title={t('notifications.title')}
          />
          <AppLockRow />
          <AiConsentRow />
        </ListGroup>
        <ListGroup title={t('account.settings.account')}>
          <NavigationRow
            route="Devices"
            icon={Smartphone}
            tone="success"
            title={t('account.devices.title')}
          />
          <NavigationRow
            route="ExportData"
            icon={Download}
            tone="accentSecondary"
            title={t('account.export.title')}
          />
          <ListRow
            icon={LogOut}
            title={t('auth.signOut.action')}
            onPress={() => setIsSigningOut(true)}
          />
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('account.deletion.title')}
            titleColor="danger"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
        <AboutGroup />
      </ScreenBody>
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </Screen>
  );
}
