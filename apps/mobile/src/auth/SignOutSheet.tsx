import { Banner, ConfirmSheet } from '@wardroom/design';
import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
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
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      cancelLabel={t('common.cancel')}
      onConfirm={() => void session.signOut()}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon={Clock}
          message={t('auth.signOut.unsent', { count: unsentCount })}
        />
      )}
    </ConfirmSheet>
  );
}
