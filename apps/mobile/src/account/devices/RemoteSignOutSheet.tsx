import type { AuthSession } from '@wardroom/contracts/auth';
import { ConfirmSheet, useShowToast } from '@wardroom/design';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOptionalErrorMessage } from '../../i18n/error-message';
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

  function closeSheet(): void {
    revokeAuthSession.reset();
    onClose();
  }

  function signOutDevice(): void {
    if (!authSession) return;
    revokeAuthSession.mutate(authSession.id, {
      onSuccess() {
        showToast(t('account.devices.signedOut', { name }));
        closeSheet();
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen={authSession !== null}
      isDestructive
      isLoading={revokeAuthSession.isPending}
      icon={LogOut}
      title={t('account.devices.confirmTitle', { name })}
      message={t('account.devices.confirmMessage')}
      error={getOptionalErrorMessage(revokeAuthSession.error)}
      confirmLabel={t('auth.signOut.action')}
      cancelLabel={t('common.cancel')}
      onConfirm={signOutDevice}
      onClose={closeSheet}
    />
  );
}
