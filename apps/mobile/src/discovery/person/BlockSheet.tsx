import type { PublicProfile } from '@wardroom/contracts/common';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import { useBlockUser } from '../use-blocks';

interface BlockSheetProps {
  profile: PublicProfile;
  isOpen: boolean;
  onClose: () => void;
}

export function BlockSheet({ profile, isOpen, onClose }: BlockSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useBlockUser();

  return (
    <ConfirmMutationSheet
      isOpen={isOpen}
      isDestructive
      icon={Ban}
      title={t('discovery.block.title', { name: profile.displayName })}
      message={t('discovery.block.message')}
      confirmLabel={t('discovery.block.action')}
      mutation={mutation}
      onConfirm={() => mutation.mutate(profile, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
