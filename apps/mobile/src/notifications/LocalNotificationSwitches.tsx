import { ListGroup, SwitchRow } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../services/use-preference';
import { CHANNEL_PREFERENCES, MESSAGE_PREVIEWS_ENABLED, type NotificationChannel } from './kinds';

const CHANNELS = Object.keys(CHANNEL_PREFERENCES) as NotificationChannel[];

export function LocalNotificationSwitches(): ReactElement {
  const { t } = useTranslation();
  const [arePreviewsOn = false, setPreviewsOn] = usePreference(MESSAGE_PREVIEWS_ENABLED);
  return (
    <ListGroup title={t('notifications.onThisPhone')}>
      {CHANNELS.map(channel => (
        <ChannelSwitch key={channel} channel={channel} />
      ))}
      <SwitchRow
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
      {...t(`notifications.channels.${channel}`, { returnObjects: true })}
      isOn={isOn}
      onChange={setIsOn}
    />
  );
}
