import type { AssistantStatus } from '@wardroom/contracts/assistant';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../api/hooks';
import { ConnectionStrip } from '../chat/conversation/ConnectionStrip';
import { StatusStrip } from '../chat/conversation/StatusStrip';
import { useAssistantConversation } from '../chat/use-conversations';
import { ScreenHeader } from '../shell/ScreenHeader';
import { AssistantAvatar } from './AssistantAvatar';
import { ClearHistoryButton } from './ClearHistoryButton';

interface AssistantHeaderProps {
  status: AssistantStatus | undefined;
}

export function AssistantHeader({ status }: AssistantHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const conversation = useAssistantConversation();
  const subtitle = status?.isAvailable
    ? t('assistant.remainingCount', { count: status.remainingCount })
    : undefined;
  return (
    <>
      <ScreenHeader
        title={t('assistant.title')}
        subtitle={subtitle}
        leading={<AssistantAvatar size={36} />}
      >
        {conversation && <ClearHistoryButton conversation={conversation} />}
      </ScreenHeader>
      {isOnline ? (
        <ConnectionStrip />
      ) : (
        <StatusStrip icon={WifiOff} tone="warning" text={t('assistant.offline')} />
      )}
    </>
  );
}
