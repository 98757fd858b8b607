import { ListGroup, Screen, ScreenBody, spacing, Text } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AccountSwitchRow } from '../account/settings/AccountSwitchRow';
import { LocalNotificationSwitches } from '../notifications/LocalNotificationSwitches';
import { PermissionPrompt } from '../notifications/PermissionPrompt';
import { ScreenHeader } from '../shell/ScreenHeader';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      <ScreenBody>
        <PermissionPrompt />
        <LocalNotificationSwitches />
        <Text variant="caption" color="muted" style={styles.footnote}>
          {t('notifications.timing')}
        </Text>
        <ListGroup title={t('notifications.byEmail')}>
          <AccountSwitchRow
            name="unreadEmailsEnabled"
            {...t('notifications.unreadEmails', { returnObjects: true })}
          />
          <AccountSwitchRow
            name="alertEmailsEnabled"
            {...t('notifications.alertEmails', { returnObjects: true })}
          />
        </ListGroup>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } });
