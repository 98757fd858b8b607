import { MUTED_FOREVER } from '@wardroom/contracts/chat';
import { DAY_MS, HOUR_MS } from '@wardroom/contracts/common';
import { MenuSheet } from '@wardroom/design';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatEngine } from '../ChatProvider';
import { getConversationTitle } from '../conversation-text';
import type { ConversationDetails } from '../local-conversation';

interface MuteSheetProps {
  conversation: ConversationDetails;
  isOpen: boolean;
  onMute: (mutedUntil: string) => void;
  onClose: () => void;
}

const DURATIONS = [
  { name: 'hours', icon: Clock, durationMs: 8 * HOUR_MS },
  { name: 'week', icon: CalendarDays, durationMs: 7 * DAY_MS },
  { name: 'always', icon: BellOff, durationMs: null },
] as const;

export function MuteSheet({ conversation, onMute, ...sheetProps }: MuteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { services, userId } = useChatEngine();

  function getEndTime(durationMs: number | null): string {
    if (durationMs === null) return MUTED_FOREVER;
    return new Date(services.capabilities.clock.now() + durationMs).toISOString();
  }

  return (
    <MenuSheet
      {...sheetProps}
      title={t('conversations.mute.title', { name: getConversationTitle(conversation, userId) })}
      message={t(`conversations.mute.${conversation.kind === 'group' ? 'group' : 'direct'}Message`)}
      items={DURATIONS.map(({ name, icon, durationMs }) => ({
        label: t(`conversations.mute.durations.${name}`),
        icon,
        onPress: () => onMute(getEndTime(durationMs)),
      }))}
    />
  );
}
