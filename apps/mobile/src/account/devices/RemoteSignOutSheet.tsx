import type { AuthSession } from '@wardroom/contracts/auth';
import { useShowToast } from '@wardroom/design';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { useRevokeAuthSession } from './use-auth-sessions';

interface RemoteSignOutSheetProps {
  /** Null closes the sheet. */
  authSession: AuthSession | null;
  onClose: () => void;
}

export function RemoteSignOutSheet({
  authSession,
  onClose,
}: RemoteSignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const revokeAuthSession = useRevokeAuthSession();
  const name = authSession?.device.name ?? '';

  function signOutDevice(): void {
    if (!authSession) return;
    revokeAuthSession.mutate(authSession.id, {
      onSuccess() {
        showToast(t('account.devices.signedOut', { name }));
        onClose();
      },
    });
  }

  return (
    <ConfirmMutationSheet
      isOpen={authSession !== null}
      isDestructive
      mutation={revokeAuthSession}
      icon={LogOut}
      title={t('account.devices.confirmTitle', { name })}
      message={t('account.devices.confirmMessage')}
      confirmLabel={t('auth.signOut.action')}
      onConfirm={signOutDevice}
      onClose={onClose}
    />
  );
}
