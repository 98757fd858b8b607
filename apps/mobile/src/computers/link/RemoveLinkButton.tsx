import { Button } from '@wardroom/design';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmMutationSheet } from '../../shell/ConfirmMutationSheet';
import type { LinkMutation } from './mutations';

interface RemoveLinkButtonProps {
  removal: LinkMutation<void>;
  teamName: string;
}

export function RemoveLinkButton({ removal, teamName }: RemoveLinkButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('computers.link.remove.label')}
        icon={Unplug}
        variant="dangerSubtle"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmMutationSheet
        mutation={removal}
        isOpen={isConfirming}
        isDestructive
        icon={Unplug}
        title={t('computers.link.remove.title', { teamName })}
        message={t('computers.link.remove.message')}
        confirmLabel={t('computers.link.remove.label')}
        onConfirm={removal.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
