import { Banner } from '@wardroom/design';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccount } from '../account/use-account';
import { getErrorMessage } from '../i18n/error-message';
import { ConfirmMutationSheet } from '../shell/ConfirmMutationSheet';
import { useAssistantStatusQuery } from './use-assistant-status';

interface AiConsentSheetProps {
  isOpen: boolean;
  /** Called when the user declines. */
  onClose: () => void;
  /** Called once the server has stored the consent. The caller closes the sheet. */
  onConsent: () => void;
}

export function AiConsentSheet({ isOpen, onClose, onConsent }: AiConsentSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount();
  const { data: status, error, isPaused } = useAssistantStatusQuery({ enabled: isOpen });

  /** The user cannot consent before the sheet names the provider. */
  function getDisabledReason(): string | undefined {
    if (status) return status.providerName ? undefined : t('errors.ai_unavailable');
    if (error) return getErrorMessage(error);
    return t(isPaused ? 'errors.network_error' : 'assistant.consent.loading');
  }

  return (
    <ConfirmMutationSheet
      isOpen={isOpen}
      icon={Sparkles}
      title={t('assistant.consent.title')}
      message={t('assistant.consent.message')}
      confirmLabel={t('assistant.consent.confirm')}
      cancelLabel={t('assistant.consent.cancel')}
      disabledReason={getDisabledReason()}
      mutation={updateAccount}
      onConfirm={() =>
        updateAccount.mutate({ hasAiConsent: true }, { onSuccess: () => onConsent() })
      }
      onClose={onClose}
    >
      <AiProviderNotice providerName={status?.providerName} />
    </ConfirmMutationSheet>
  );
}

export function AiProviderNotice({
  providerName,
}: {
  providerName?: string | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!providerName) return null;
  return (
    <Banner
      tone="accentSecondary"
      icon={ShieldCheck}
      title={t('assistant.consent.provider', { providerName })}
      message={t('assistant.consent.retention')}
    />
  );
}
