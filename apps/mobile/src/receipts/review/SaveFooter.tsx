import { Button, FooterNote, Row, ScreenFooter } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../services/api-hooks';
import { getOptionalErrorMessage } from '../../i18n/error-message';

interface SaveFooterProps {
  /** Reported here too, because the invalid field may be scrolled out of view. */
  isInvalid: boolean;
  isSaving: boolean;
  error: Error | null;
  onSave: () => void;
  /** Set while another receipt follows this one. */
  onSkip?: () => void;
}

export function SaveFooter({
  isInvalid,
  isSaving,
  error,
  onSave,
  onSkip,
}: SaveFooterProps): ReactElement {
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
      <Row gap="sm" align="stretch">
        {onSkip && (
          <Button
            label={t('receipts.review.skip')}
            variant="secondary"
            onPress={onSkip}
            style={styles.skip}
          />
        )}
        <Button
          label={t(onSkip ? 'receipts.review.saveAndNext' : 'receipts.review.save')}
          isDisabled={!isOnline}
          isLoading={isSaving}
          onPress={onSave}
          style={styles.save}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ skip: { minWidth: 96 }, save: { flex: 1 } });
