import { ListGroup, Screen, ScreenBody, spacing, SwitchRow, Text } from '@wardroom/design';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccountSwitchRow } from '../account/settings/AccountSwitchRow';
import { ChannelSwitches } from '../notifications/ChannelSwitches';
import { MESSAGE_PREVIEWS_ENABLED } from '../notifications/kinds';
import { PermissionPrompt } from '../notifications/PermissionPrompt';
import { usePreference } from '../services/use-preference';
import { ScreenHeader } from '../shell/ScreenHeader';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [arePreviewsOn = false, setPreviewsOn] = usePreference(MESSAGE_PREVIEWS_ENABLED);
  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      <ScreenBody>
        <PermissionPrompt />
        <ChannelSwitches />
        <Text variant="caption" color="muted" style={styles.footnote}>
          {t('notifications.timing')}
        </Text>
        <ListGroup title={t('notifications.byEmail')}>
          <AccountSwitchRow
            name="unreadEmailsEnabled"
            icon={Mail}
            tone="accent"
            {...t('notifications.unreadEmails', { returnObjects: true })}
          />
          <AccountSwitchRow
            name="alertEmailsEnabled"
            icon={MailWarning}
            tone="danger"
            {...t('notifications.alertEmails', { returnObjects: true })}
          />
        </ListGroup>
        <ListGroup title={t('notifications.privacy')}>
          <SwitchRow
            icon={Eye}
            tone="accentSecondary"
            {...t('notifications.previews', { returnObjects: true })}
            isOn={arePreviewsOn}
            onChange={setPreviewsOn}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } });
