import { Screen } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiConsentSheet } from '../assistant/AiConsentSheet';
import { AssistantBanner } from '../assistant/AssistantBanner';
import { AssistantHeader } from '../assistant/AssistantHeader';
import { findActiveClientId } from '../assistant/exchange';
import { AssistantMessages } from '../assistant/messages/AssistantMessages';
import { ASSISTANT_DRAFT_KEY } from '../assistant/unsent-question';
import { useAskAssistant } from '../assistant/use-ask-assistant';
import { useAssistantClient } from '../assistant/AssistantProvider';
import { useAssistantStatus, useAvailability } from '../assistant/use-assistant-status';
import { Composer } from '../chat';
import { ConnectionStrip } from '../chat/conversation/ConnectionStrip';
import { useStore } from '../state/store';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation();
  const client = useAssistantClient();
  const status = useAssistantStatus();
  const availability = useAvailability(status);
  const { askAssistant, isConsentRequested, resolveConsentRequest } = useAskAssistant();
  const activeClientId = findActiveClientId(useStore(client.exchange), status);

  return (
    <Screen>
      <AssistantHeader status={status} />
      <ConnectionStrip offlineText={t('assistant.offline')} />
      <AssistantBanner availability={availability} status={status} />
      <AssistantMessages
        availability={availability}
        activeClientId={activeClientId}
        onAsk={askAssistant}
      />
      <Composer
        draftKey={ASSISTANT_DRAFT_KEY}
        placeholder={t(`assistant.placeholders.${availability}`)}
        isDisabled={availability !== 'available'}
        onSend={({ text }) => askAssistant(text.trim())}
        onStop={activeClientId ? () => client.stopReply(activeClientId) : undefined}
      />
      <AiConsentSheet
        isOpen={isConsentRequested}
        onConsent={() => resolveConsentRequest(true)}
        onClose={() => resolveConsentRequest(false)}
      />
    </Screen>
  );
}
