import type { Receipt } from '@wardroom/contracts/receipts';
import { Banner, TextButton } from '@wardroom/design';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { getErrorMessage } from '../../i18n/error-message';
import { useIsOnline } from '../../services/api-hooks';
import { useScan, useScanQueue } from '../scan/use-scans';

interface ReadStatusBannerProps {
  receipt: Receipt;
  isReading: boolean;
}

/** Explains why the form is empty. Renders nothing for a receipt that has been read or saved. */
export function ReadStatusBanner({
  receipt: { id, state },
  isReading,
}: ReadStatusBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const scanQueue = useScanQueue();
  const error = useScan(id)?.error;
  if (state === 'review' || state === 'confirmed') return null;
  if (isReading) {
    return (
      <Banner
        tone="accent"
        icon="spinner"
        title={t('receipts.statuses.reading')}
        message={t('receipts.review.readingHint')}
      />
    );
  }

  const hasFailed = state === 'failed';
  const tone = hasFailed ? 'warning' : 'accent';
  const canRead = isOnline && !hasErrorCode(error, 'ai_unavailable', 'receipt_read_limit_reached');
  return (
    <Banner
      tone={tone}
      icon={Pencil}
      title={t(hasFailed ? 'receipts.review.readFailed' : 'receipts.review.enterDetails')}
      message={error ? getErrorMessage(error) : t('receipts.review.manualHint')}
      trailing={
        canRead && (
          <TextButton
            label={t(hasFailed || error ? 'common.retry' : 'receipts.review.read')}
            tone={tone}
            onPress={() => scanQueue.retryScan(id)}
          />
        )
      }
    />
  );
}
