import { useNavigation } from '@react-navigation/native';
import { Banner, Button } from '@wardroom/design';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { getErrorMessage } from '../../i18n/error-message';

interface UploadFailureProps {
  error: Error;
  onRetry: () => void;
}

/** Offers Retry, unless the server would refuse the same photo again. */
export function UploadFailure({ error, onRetry }: UploadFailureProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isRefused = hasErrorCode(error, 'upload_limit_reached', 'image_unreadable');
  return (
    <>
      <Banner
        isPinned
        tone="danger"
        icon={TriangleAlert}
        title={t('receipts.scan.uploadFailed')}
        message={getErrorMessage(error)}
      />
      {isRefused ? (
        <Button label={t('common.close')} variant="secondary" onPress={() => navigation.goBack()} />
      ) : (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
    </>
  );
}
