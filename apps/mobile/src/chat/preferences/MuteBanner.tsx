import { isMuted, MUTED_FOREVER, type ConversationPreferences } from '@wardroom/contracts/chat';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { Banner } from '@wardroom/design';
import BellOff from 'lucide-react-native/icons/bell-off';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../shell/use-now';

interface MuteBannerProps {
  preferences: ConversationPreferences;
}

const END_TIME_FORMAT = { ...DateTime.DATETIME_MED_WITH_WEEKDAY, year: undefined };

export function MuteBanner({ preferences }: MuteBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { mutedUntil } = preferences;
  if (!isMuted(preferences, useNow(MINUTE_MS)) || !mutedUntil) return null;
  const time = DateTime.fromISO(mutedUntil).toLocaleString(END_TIME_FORMAT);
  const message =
    mutedUntil === MUTED_FOREVER
      ? t('conversations.mute.always')
      : t('conversations.mute.until', { time });
  return <Banner tone="muted" icon={BellOff} message={message} />;
}
