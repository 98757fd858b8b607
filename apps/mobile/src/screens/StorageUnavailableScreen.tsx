import { useMutation } from '@tanstack/react-query';
import { Button, ConfirmSheet, EmptyState, Screen, SheetHost } from '@wardroom/design';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/context';

/** Also offers sign-out, because retrying cannot repair a corrupt keychain item. */
export function StorageUnavailableScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const restoreSession = useMutation({ mutationFn: session.restoreSession });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <SheetHost>
      <Screen>
        <EmptyState
          icon={KeyRound}
          tone="warning"
          title={t('auth.storage.title')}
          message={t('auth.storage.message')}
        >
          <Button
            label={t('common.retry')}
            isLoading={restoreSession.isPending}
            onPress={restoreSession.mutate}
          />
          <Button
            label={t('auth.signOut.action')}
            variant="secondary"
            onPress={() => setIsConfirming(true)}
          />
        </EmptyState>
      </Screen>
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        icon={LogOut}
        title={t('auth.signOut.title')}
        message={t('auth.storage.signOutMessage')}
        confirmLabel={t('auth.signOut.action')}
        cancelLabel={t('common.cancel')}
        onConfirm={() => void session.endSession()}
        onClose={() => setIsConfirming(false)}
      />
    </SheetHost>
  );
}
