import type { AssistantStatus } from '@wardroom/contracts/assistant';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../shell/ScreenHeader';
import { AssistantAvatar } from './AssistantAvatar';
import { ClearHistoryButton } from './ClearHistoryButton';
import { useAssistantConversation } from './use-assistant-conversation';

interface AssistantHeaderProps {
  status: AssistantStatus | undefined;
}

const MAX_SHOWN_REMAINING_COUNT = 10;

export function AssistantHeader({ status }: AssistantHeaderProps): ReactElement {
  const { t } = useTranslation();
  const conversationId = useAssistantConversation(({ id }) => id);
  const count = status?.isAvailable ? status.remainingCount : 0;
  // At 0 the banner reports the limit.
  const showsCount = count > 0 && count <= MAX_SHOWN_REMAINING_COUNT;
  return (
    <ScreenHeader
      title={t('assistant.title')}
      subtitle={showsCount ? t('assistant.remainingCount', { count }) : undefined}
      leading={<AssistantAvatar size={36} />}
    >
      {conversationId && <ClearHistoryButton conversationId={conversationId} />}
    </ScreenHeader>
  );
}
