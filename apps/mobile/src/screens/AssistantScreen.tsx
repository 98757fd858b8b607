import { Screen } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiConsentSheet } from '../assistant/AiConsentSheet';
import { AssistantBanner } from '../assistant/AssistantBanner';
import { AssistantHeader } from '../assistant/AssistantHeader';
import { isInProgress } from '../assistant/exchange';
import { AssistantMessages } from '../assistant/messages/AssistantMessages';
import { useAskAssistant } from '../assistant/use-ask-assistant';
import { useAssistantClient } from '../assistant/use-assistant-client';
import { useAssistantStatus, useAvailability } from '../assistant/use-assistant-status';
import { Composer } from '../chat/composer/Composer';
import { useStore } from '../state/store';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation();
  const client = useAssistantClient();
  const status = useAssistantStatus();
  const availability = useAvailability(status);
  const { askAssistant, isConsentRequested, answerConsentRequest } = useAskAssistant();
  const canStop = isInProgress(useStore(client.exchange)) && availability !== 'offline';

  return (
    <Screen>
      <AssistantHeader status={status} />
      <AssistantBanner availability={availability} status={status} />
      <AssistantMessages availability={availability} onAsk={askAssistant} />
      <Composer
        draftKey="assistant"
        placeholder={t(`assistant.placeholders.${availability}`)}
        isDisabled={availability !== 'available'}
        onSend={({ text }) => askAssistant(text.trim())}
        onStop={canStop ? () => client.stopReply() : undefined}
      />
      <AiConsentSheet
        isOpen={isConsentRequested}
        onConsent={() => answerConsentRequest(true)}
        onClose={() => answerConsentRequest(false)}
      />
    </Screen>
  );
}
