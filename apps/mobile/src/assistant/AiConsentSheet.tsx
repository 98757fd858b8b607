import { ConfirmSheet } from '@wardroom/design';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccount } from '../account/use-update-account';
import { getOptionalErrorMessage } from '../i18n/error-message';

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
  return (
    <ConfirmSheet
      isOpen={isOpen}
      icon={Sparkles}
      title={t('assistant.consent.title')}
      message={t('assistant.consent.message')}
      confirmLabel={t('assistant.consent.confirm')}
      cancelLabel={t('assistant.consent.cancel')}
      isLoading={updateAccount.isPending}
      error={getOptionalErrorMessage(updateAccount.error)}
      onConfirm={() =>
        updateAccount.mutate({ hasAiConsent: true }, { onSuccess: () => onConsent() })
      }
      onClose={onClose}
    />
  );
}
