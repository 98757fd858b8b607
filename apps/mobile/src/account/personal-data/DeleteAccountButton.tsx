import { Button, ConfirmSheet } from '@wardroom/design';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOptionalErrorMessage } from '../../i18n/error-message';
import { useAccount } from '../use-account';
import { useDeleteAccount } from './use-delete-account';

export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccount();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerSubtle"
        icon={Trash}
        label={t('account.deletion.submit')}
        isLoading={deleteAccount.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        isLoading={deleteAccount.isPending}
        icon={Trash}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage', { email })}
        error={getOptionalErrorMessage(deleteAccount.error)}
        confirmLabel={t('account.deletion.title')}
        cancelLabel={t('common.cancel')}
        onConfirm={deleteAccount.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
