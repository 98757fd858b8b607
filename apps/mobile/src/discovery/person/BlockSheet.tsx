import type { PublicProfile } from '@wardroom/contracts/common';
import { ConfirmSheet } from '@wardroom/design';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOptionalErrorMessage } from '../../i18n/error-message';
import { useBlockUser } from '../use-blocks';

interface BlockSheetProps {
  profile: PublicProfile;
  isOpen: boolean;
  onClose: () => void;
}

export function BlockSheet({ profile, isOpen, onClose }: BlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useBlockUser();

  function closeSheet(): void {
    mutation.reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      icon={Ban}
      title={t('discovery.block.title', { name: profile.displayName })}
      message={t('discovery.block.message')}
      confirmLabel={t('discovery.block.action')}
      cancelLabel={t('common.cancel')}
      isLoading={mutation.isPending}
      error={getOptionalErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(profile, { onSuccess: closeSheet })}
      onClose={closeSheet}
    />
  );
}
