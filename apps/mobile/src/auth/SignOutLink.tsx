import { TextButton } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutSheet } from './SignOutSheet';

/** For the signed-in screens from which Settings cannot be reached. */
export function SignOutLink(): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <TextButton label={t('auth.signOut.action')} onPress={() => setIsConfirming(true)} />
      <SignOutSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </>
  );
}
