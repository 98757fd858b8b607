import { Button, ConfirmSheet } from '@wardroom/design';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOptionalErrorMessage } from '../../i18n/error-message';
import type { LinkMutation } from './mutations';

interface RemoveLinkButtonProps {
  removal: LinkMutation<void>;
  teamName: string;
}

export function RemoveLinkButton({ removal, teamName }: RemoveLinkButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    removal.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        label={t('computers.link.remove.label')}
        icon={Unplug}
        variant="dangerSubtle"
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        icon={Unplug}
        title={t('computers.link.remove.title', { teamName })}
        message={t('computers.link.remove.message')}
        confirmLabel={t('computers.link.remove.label')}
        cancelLabel={t('common.cancel')}
        isLoading={removal.isPending}
        error={getOptionalErrorMessage(removal.error)}
        onConfirm={removal.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
