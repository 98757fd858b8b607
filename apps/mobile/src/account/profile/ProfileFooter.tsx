import type { UseMutationResult } from '@tanstack/react-query';
import { Button, FooterNote, ScreenFooter } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsUploadingAvatar } from '../../attachments/use-upload-avatar';
import { getOptionalErrorMessage } from '../../i18n/error-message';

interface ProfileFooterProps {
  submitLabel: string;
  mutation: Pick<UseMutationResult, 'error' | 'isPending'>;
  onSubmit: () => void;
}

/** Waits for a photo's upload, because the form has no `avatarId` to save until then. */
export function ProfileFooter({
  submitLabel,
  mutation,
  onSubmit,
}: ProfileFooterProps): ReactElement {
  const { t } = useTranslation();
  const isUploadingAvatar = useIsUploadingAvatar();
  return (
    <ScreenFooter>
      <FooterNote error={getOptionalErrorMessage(mutation.error)} />
      <Button
        label={isUploadingAvatar ? t('account.profile.uploadingPhoto') : submitLabel}
        isLoading={isUploadingAvatar || mutation.isPending}
        onPress={onSubmit}
      />
    </ScreenFooter>
  );
}
