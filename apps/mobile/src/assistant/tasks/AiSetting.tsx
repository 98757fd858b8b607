import { useMutation } from '@tanstack/react-query';
import { canChangeSettings, setConversationAiEndpoint } from '@wardroom/contracts/chat';
import { SwitchRow } from '@wardroom/design';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatEngine, type ConversationDetails } from '../../chat';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { AiProviderNotice } from '../AiConsentSheet';
import { useAiProviderName } from '../use-assistant-status';

export type AiSettingChange = 'turnOn' | 'turnOff';

interface AiSettingSheetProps {
  conversation: ConversationDetails;
  /** Null closes the sheet. */
  change: AiSettingChange | null;
  onClose: () => void;
}

export function AiSettingSheet({
  conversation,
  change,
  onClose,
}: AiSettingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { services, sync, userId } = useChatEngine();
  const providerName = useAiProviderName();
  const isEnabled = change === 'turnOn';
  const key = `chatAi.${change ?? 'turnOff'}` as const;
  const mutation = useMutation({
    async mutationFn() {
      const params = { conversationId: conversation.id };
      await services.api.request(setConversationAiEndpoint, { params, body: { isEnabled } });
      await sync.syncConversation(conversation.id);
    },
    onSuccess: onClose,
  });

  function getDisabledReason(): string | undefined {
    if (!canChangeSettings(conversation, userId)) return t('chatAi.adminsOnly');
    return isEnabled && conversation.expiryDays ? t('errors.ai_messages_disappear') : undefined;
  }

  return (
    <ConfirmMutationSheet
      isOpen={change !== null}
      icon={Sparkles}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      confirmLabel={t(`${key}.action`)}
      disabledReason={getDisabledReason()}
      mutation={mutation}
      onConfirm={() => mutation.mutate()}
      onClose={onClose}
    >
      {isEnabled && <AiProviderNotice providerName={providerName} />}
    </ConfirmMutationSheet>
  );
}

export function AiSwitchRow(props: {
  isOn: boolean;
  subtitle?: string;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  return <SwitchRow {...props} icon={Sparkles} tone="accentSecondary" title={t('chatAi.title')} />;
}

export function AiSettingRow({
  conversation,
}: {
  conversation: ConversationDetails;
}): ReactElement {
  const [change, setChange] = useState<AiSettingChange | null>(null);
  return (
    <>
      <AiSwitchRow
        isOn={conversation.aiEnabledAt !== null}
        onChange={isOn => setChange(isOn ? 'turnOn' : 'turnOff')}
      />
      <AiSettingSheet conversation={conversation} change={change} onClose={() => setChange(null)} />
    </>
  );
}
