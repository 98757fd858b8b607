import type { AssistantStatus } from '@wardroom/contracts/assistant';
import { useIsLargeText } from '@wardroom/design';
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
  const countKey = useIsLargeText() ? 'remainingCountShort' : 'remainingCount';
  const subtitle =
    status?.isAvailable && status.remainingCount <= MAX_SHOWN_REMAINING_COUNT
      ? t(`assistant.${countKey}`, { count: status.remainingCount })
      : undefined;
  return (
    <ScreenHeader
      title={t('assistant.title')}
      subtitle={subtitle}
      leading={<AssistantAvatar size={36} />}
    >
      {conversationId && <ClearHistoryButton conversationId={conversationId} />}
    </ScreenHeader>
  );
}
