import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteAccountEndpoint } from '@wardroom/contracts/account';
import { MINUTE_MS } from '@wardroom/contracts/common';
import { Button, FooterNote } from '@wardroom/design';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/api-hooks';
import { useServices } from '../../services/context';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { formatEmail } from '../../i18n/format-email';
import { useAccount } from '../use-account';

/** The server ends every membership of the account before it responds. */
const DELETION_TIMEOUT_MS = MINUTE_MS;

function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, session, capabilities } = useServices();
  return useMutation({
    mutationFn: () => api.request(deleteAccountEndpoint, {}, { timeoutMs: DELETION_TIMEOUT_MS }),
    onSuccess() {
      capabilities.playHaptic('success');
      return session.endSession('account_deleted');
    },
  });
}

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const isOnline = useIsOnline();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {!isOnline && <FooterNote hint={t('account.deletion.offline')} />}
      <Button
        variant="dangerSubtle"
        icon={Trash}
        label={t('account.deletion.submit')}
        isDisabled={!isOnline}
        isLoading={deleteAccount.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmMutationSheet
        isOpen={isConfirming}
        isDestructive
        mutation={deleteAccount}
        icon={Trash}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage', { email: formatEmail(email) })}
        unconfirmedMessage={t('account.deletion.unconfirmed')}
        confirmLabel={t('account.deletion.title')}
        onConfirm={deleteAccount.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
