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
  const { services, sync } = useChatEngine();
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

  return (
    <ConfirmMutationSheet
      isOpen={change !== null}
      icon={Sparkles}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
      confirmLabel={t(`${key}.action`)}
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
  isDisabled?: boolean;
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
  const { t } = useTranslation();
  const { userId } = useChatEngine();
  const [change, setChange] = useState<AiSettingChange | null>(null);

  function getDisabledReason(): string | undefined {
    if (!canChangeSettings(conversation, userId)) return t('chat.expiry.adminsOnly');
    if (conversation.sendPermission !== 'allowed' && conversation.aiEnabledAt === null)
      return t('errors.message_not_allowed');
    return conversation.expiryDays ? t('errors.ai_messages_disappear') : undefined;
  }

  const disabledReason = getDisabledReason();
  return (
    <>
      <AiSwitchRow
        isOn={conversation.aiEnabledAt !== null}
        subtitle={disabledReason}
        isDisabled={disabledReason !== undefined}
        onChange={isOn => setChange(isOn ? 'turnOn' : 'turnOff')}
      />
      <AiSettingSheet conversation={conversation} change={change} onClose={() => setChange(null)} />
    </>
  );
}
