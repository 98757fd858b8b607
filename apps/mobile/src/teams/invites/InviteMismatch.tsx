import { Button, EmptyState } from '@wardroom/design';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../i18n/format-email';
import { useAccount } from '../../account/use-account';
import { SignOutSheet } from '../../screens/SignOutSheet';

/** For an invite to an address other than the signed-in one. */
export function InviteMismatch(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <EmptyState
      icon={AtSign}
      tone="warning"
      title={t('errors.invite_email_mismatch')}
      message={t('teams.received.mismatchMessage', { email: formatEmail(email) })}
    >
      <Button
        label={t('teams.received.switchAccount')}
        variant="secondary"
        onPress={() => setIsSigningOut(true)}
      />
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </EmptyState>
  );
}
