import { SwitchRow, useShowToast } from '@wardroom/design';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AiConsentSheet } from './AiConsentSheet';
import { useShowError } from '../shell/use-show-error';
import { useAccount, useUpdateAccount } from '../account/use-account';

export function AiConsentRow(): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showError = useShowError();
  const { hasAiConsent } = useAccount();
  const updateAccount = useUpdateAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  function withdrawConsent(): void {
    updateAccount.mutate(
      { hasAiConsent: false },
      { onSuccess: () => showToast(t('account.settings.aiTurnedOff')), onError: showError },
    );
  }

  return (
    <>
      <SwitchRow
        icon={Sparkles}
        tone="accentSecondary"
        title={t('account.settings.ai')}
        isOn={hasAiConsent}
        isDisabled={updateAccount.isPending}
        onChange={isOn => (isOn ? setIsSheetOpen(true) : withdrawConsent())}
      />
      <AiConsentSheet isOpen={isSheetOpen} onClose={closeSheet} onConsent={closeSheet} />
    </>
  );
}
