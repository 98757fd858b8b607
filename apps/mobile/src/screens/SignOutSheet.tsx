import { ConfirmSheet, TextButton } from '@wardroom/design';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnsentMessageCount } from '../chat/use-unsent-count';
import { useServices } from '../services/context';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const unsentCount = useUnsentMessageCount();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive={unsentCount > 0}
      icon={LogOut}
      // The warning is in the title, which large text cannot push out of sight.
      title={
        unsentCount > 0
          ? t('auth.signOut.unsentTitle', { count: unsentCount })
          : t('auth.signOut.title')
      }
      message={t(unsentCount > 0 ? 'auth.signOut.unsentMessage' : 'auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      cancelLabel={t('common.cancel')}
      onConfirm={() => void session.signOut()}
      onClose={onClose}
    />
  );
}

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
