import { ASSISTANT_MESSAGES_PER_DAY, type AssistantStatus } from '@wardroom/contracts/assistant';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { Banner, spacing } from '@wardroom/design';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDayAndTime } from '../i18n/format-time';
import { useNow } from '../shell/use-now';
import { useHasAssistantHistory } from './use-assistant-conversation';
import type { Availability } from './use-assistant-status';

interface AssistantBannerProps {
  availability: Availability;
  status: AssistantStatus | undefined;
}

/** Shows where the user's messages go, or why none can be sent. */
export function AssistantBanner({
  availability,
  status,
}: AssistantBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const hasHistory = useHasAssistantHistory();
  if (availability === 'offline') return null;
  return (
    <View style={styles.banner}>
      {availability === 'available' && (
        <Banner isPinned tone="accentSecondary" icon={Info} message={t('assistant.notice')} />
      )}
      {availability === 'limitReached' && status && <LimitBanner resetsAt={status.resetsAt} />}
      {availability === 'unavailable' && hasHistory && (
        <Banner
          isPinned
          tone="warning"
          icon={Unplug}
          title={t('assistant.unavailable.title')}
          message={t('assistant.unavailable.message')}
        />
      )}
    </View>
  );
}

export function LimitBanner({ resetsAt }: Pick<AssistantStatus, 'resetsAt'>): ReactElement {
  const { t } = useTranslation();
  const time = formatDayAndTime(Date.parse(resetsAt), useNow(MINUTE_MS));
  return (
    <Banner
      isPinned
      tone="warning"
      icon={Hourglass}
      title={t('errors.assistant_limit_reached')}
      message={t('assistant.limitReached', { max: ASSISTANT_MESSAGES_PER_DAY, time })}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
