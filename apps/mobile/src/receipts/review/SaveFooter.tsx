import { Button, FooterNote, ScreenFooter } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/api-hooks';
import { getOptionalErrorMessage } from '../../i18n/error-message';

interface SaveFooterProps {
  /** Reported here too, because the invalid field may be scrolled out of view. */
  isInvalid: boolean;
  isSaving: boolean;
  error: Error | null;
  onSave: () => void;
}

export function SaveFooter({ isInvalid, isSaving, error, onSave }: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorMessage = isInvalid ? t('receipts.review.invalid') : getOptionalErrorMessage(error);
  return (
    <ScreenFooter>
      {isOnline ? (
        <FooterNote error={errorMessage} />
      ) : (
        <FooterNote hint={t('receipts.review.offline')} />
      )}
      <Button
        label={t('receipts.review.save')}
        isDisabled={!isOnline}
        isLoading={isSaving}
        onPress={onSave}
      />
    </ScreenFooter>
  );
}
