import { ListGroup, SwitchRow, type IconGlyph, type Tone } from '@wardroom/design';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Monitor from 'lucide-react-native/icons/monitor';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../services/use-preference';
import { CHANNEL_PREFERENCES, MESSAGE_PREVIEWS_ENABLED, type NotificationChannel } from './kinds';

const CHANNELS = Object.keys(CHANNEL_PREFERENCES) as NotificationChannel[];

const CHANNEL_TILES: Record<NotificationChannel, { icon: IconGlyph; tone: Tone }> = {
  messages: { icon: MessageCircle, tone: 'accent' },
  alerts: { icon: TriangleAlert, tone: 'danger' },
  computers: { icon: Monitor, tone: 'success' },
  reservations: { icon: Bookmark, tone: 'accentSecondary' },
};

export function LocalNotificationSwitches(): ReactElement {
  const { t } = useTranslation();
  const [arePreviewsOn = false, setPreviewsOn] = usePreference(MESSAGE_PREVIEWS_ENABLED);
  return (
    <ListGroup title={t('notifications.onThisPhone')}>
      {CHANNELS.map(channel => (
        <ChannelSwitch key={channel} channel={channel} />
      ))}
      <SwitchRow
        icon={Eye}
        tone="accentSecondary"
        {...t('notifications.previews', { returnObjects: true })}
        isOn={arePreviewsOn}
        onChange={setPreviewsOn}
      />
    </ListGroup>
  );
}

function ChannelSwitch({ channel }: { channel: NotificationChannel }): ReactElement {
  const { t } = useTranslation();
  const [isOn = true, setIsOn] = usePreference(CHANNEL_PREFERENCES[channel]);
  return (
    <SwitchRow
      {...CHANNEL_TILES[channel]}
      {...t(`notifications.channels.${channel}`, { returnObjects: true })}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}
