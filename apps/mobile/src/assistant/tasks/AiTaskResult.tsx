import type { AiTask } from '@wardroom/contracts/assistant';
import {
  Banner,
  Column,
  IconTile,
  MediaObject,
  Skeleton,
  Text,
  useIsLargeText,
} from '@wardroom/design';
import AtSign from 'lucide-react-native/icons/at-sign';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/api-error';
import { getErrorMessage } from '../../i18n/error-message';
import { LimitBanner } from '../AssistantBanner';
import { Markdown } from '../markdown/Markdown';
import { removeMarkdown } from '../markdown/plain-text';
import { StreamingMarkdown } from '../messages/StreamingReply';
import { useAiProviderName, useAssistantStatusQuery } from '../use-assistant-status';
import type { AiTaskState } from './use-ai-task';

interface AiTaskResultProps {
  task: AiTask;
  state: AiTaskState;
}

export function AiTaskResult({ task, state }: AiTaskResultProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const providerName = useAiProviderName() ?? t('assistant.title');
  const { text, messageCount, outcome } = state;
  const subtitle =
    task.kind === 'summarize' && messageCount
      ? t(task.since ? 'chatAi.result.unreadCount' : 'chatAi.result.messageCount', {
          count: messageCount,
        })
      : t('chatAi.result.private');
  return (
    <>
      <MediaObject
        gap="md"
        leading={!isLargeText && <IconTile icon={Sparkles} tone="accentSecondary" size={44} />}
      >
        <Text role="heading" variant="title">
          {t(`chatAi.tasks.${task.kind}.title`)}
        </Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </MediaObject>
      {text === '' && !outcome && (
        <Column gap="md" accessible role="progressbar" aria-label={t('chatAi.result.working')}>
          <Skeleton />
          <Skeleton />
          <Skeleton width="60%" />
        </Column>
      )}
      {text !== '' &&
        (task.kind === 'summarize' ? (
          <Summary {...state} />
        ) : (
          <Text variant="message">{text}</Text>
        ))}
      {outcome && outcome !== 'completed' && <FailureBanner {...state} />}
      {text !== '' && (
        <Text variant="caption" color="muted">
          {t('chatAi.result.disclaimer', { providerName })}
        </Text>
      )}
    </>
  );
}

/** By the prompt, a final blockquote holds the open request to the reader. */
function Summary({ text, outcome }: AiTaskState): ReactElement {
  const { t } = useTranslation();
  const [points = '', ...quotedLines] = text.split(/^>/m);
  const request = removeMarkdown(quotedLines.join(''));
  return (
    <>
      {outcome || request ? <Markdown text={points} /> : <StreamingMarkdown text={points} />}
      {request !== '' && (
        <Banner tone="accent" icon={AtSign} title={t('chatAi.result.waiting')} message={request} />
      )}
    </>
  );
}

function FailureBanner({ text, errorCode }: AiTaskState): ReactElement {
  const { t } = useTranslation();
  const isLimitReached = errorCode === 'assistant_limit_reached';
  const status = useAssistantStatusQuery({ enabled: isLimitReached }).data;
  if (isLimitReached && status) return <LimitBanner resetsAt={status.resetsAt} />;
  const message = errorCode
    ? getErrorMessage(new ApiError(errorCode, `ai.task failed with ${errorCode}`))
    : t(`assistant.incompleteReasons.${text ? 'interrupted' : 'failed'}`);
  return <Banner tone="warning" icon={TriangleAlert} message={message} />;
}
