import { Button } from '@wardroom/design';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { formatEmail } from '../format-email';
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
      <ConfirmMutationSheet
        isOpen={isConfirming}
        isDestructive
        mutation={deleteAccount}
        icon={Trash}
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage', { email: formatEmail(email) })}
        confirmLabel={t('account.deletion.title')}
        onConfirm={deleteAccount.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
