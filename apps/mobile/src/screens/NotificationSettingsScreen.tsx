import { ListGroup, Screen, ScreenBody, SwitchRow, Text } from '@wardroom/design';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationExample } from '../chat/notifications/NotificationExample';
import { PermissionPrompt } from '../chat/notifications/PermissionPrompt';
import {
  COMPUTER_NOTIFICATIONS_ENABLED,
  MESSAGE_NOTIFICATIONS_ENABLED,
  MESSAGE_PREVIEWS_ENABLED,
} from '../chat/notifications/preferences';
import { usePreference } from '../services/use-preference';
import { ScreenHeader } from '../shell/ScreenHeader';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [areMessagesOn = true, setMessagesOn] = usePreference(MESSAGE_NOTIFICATIONS_ENABLED);
  const [areComputersOn = true, setComputersOn] = usePreference(COMPUTER_NOTIFICATIONS_ENABLED);
  const [arePreviewsOn = false, setPreviewsOn] = usePreference(MESSAGE_PREVIEWS_ENABLED);
  return (
    <Screen>
      <ScreenHeader title={t('chat.notifications.title')} />
      <ScreenBody>
        <PermissionPrompt />
        <ListGroup title={t('chat.notifications.notifyAbout')}>
          <SwitchRow
            icon={MessageCircle}
            tone="accent"
            title={t('chat.notifications.messages')}
            subtitle={t('chat.notifications.messagesDescription')}
            isOn={areMessagesOn}
            onChange={setMessagesOn}
          />
          <SwitchRow
            icon={Monitor}
            tone="success"
            title={t('chat.notifications.computers')}
            subtitle={t('chat.notifications.computersDescription')}
            isOn={areComputersOn}
            onChange={setComputersOn}
          />
        </ListGroup>
        <ListGroup title={t('chat.notifications.privacy')}>
          <SwitchRow
            icon={Eye}
            tone="accentSecondary"
            title={t('chat.notifications.previews')}
            subtitle={t('chat.notifications.previewsDescription')}
            isOn={arePreviewsOn}
            onChange={setPreviewsOn}
          />
        </ListGroup>
        <NotificationExample hasPreview={arePreviewsOn} />
        <Text variant="caption" color="muted" align="center">
          {t('chat.notifications.footnote')}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
