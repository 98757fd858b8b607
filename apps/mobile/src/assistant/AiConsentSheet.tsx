import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccount } from '../account/use-update-account';
import { ConfirmMutationSheet } from '../shell/ConfirmMutationSheet';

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
    <ConfirmMutationSheet
      isOpen={isOpen}
      icon={Sparkles}
      title={t('assistant.consent.title')}
      message={t('assistant.consent.message')}
      confirmLabel={t('assistant.consent.confirm')}
      cancelLabel={t('assistant.consent.cancel')}
      mutation={updateAccount}
      onConfirm={() =>
        updateAccount.mutate({ hasAiConsent: true }, { onSuccess: () => onConsent() })
      }
      onClose={onClose}
    />
  );
}
