import { isMuted, MUTED_FOREVER, type ConversationPreferences } from '@wardroom/contracts/chat';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { Banner } from '@wardroom/design';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeTime } from '../../i18n/format-time';
import { useNow } from '../../shell/use-now';

interface MuteBannerProps {
  preferences: ConversationPreferences;
}

export function MuteBanner({ preferences }: MuteBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { mutedUntil } = preferences;
  const nowMs = useNow(MINUTE_MS);
  if (!isMuted(preferences, nowMs) || !mutedUntil) return null;
  const time = formatRelativeTime(Date.parse(mutedUntil), nowMs);
  const message =
    mutedUntil === MUTED_FOREVER
      ? t('conversations.mute.always')
      : t('conversations.mute.until', { time });
  return <Banner tone="muted" icon={BellOff} message={message} />;
}
