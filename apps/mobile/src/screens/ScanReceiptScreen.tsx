import { Button } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import type { ScreenProps } from './routes';
import { ReceiptFallback } from '../receipts/ReceiptFallback';
import { ReceiptReview } from '../receipts/review/ReceiptReview';
import { ScanLayout } from '../receipts/scan/ScanLayout';
import { UploadFailure } from '../receipts/scan/UploadFailure';
import { useUploadReceipt } from '../receipts/scan/use-upload-receipt';
import { useReceipt } from '../receipts/use-receipts';

export function ScanReceiptScreen({ route, navigation }: ScreenProps<'ScanReceipt'>): ReactElement {
  const { t } = useTranslation();
  const { image } = route.params;
  const [receiptId] = useState(() => generateUuid());
  const upload = useUploadReceipt(receiptId, image);
  const receipt = useReceipt(receiptId);

  if (receipt) return <ReceiptReview receipt={receipt} scannedImage={image} />;
  if (upload.isSuccess) return <ReceiptFallback isMissing={receipt === null} />;
  if (upload.error) {
    return (
      <ScanLayout image={image}>
        <UploadFailure error={upload.error} onRetry={upload.retryUpload} />
      </ScanLayout>
    );
  }
  return (
    <ScanLayout image={image} step="uploading" progress={upload.progress}>
      <Button label={t('common.cancel')} variant="secondary" onPress={() => navigation.goBack()} />
    </ScanLayout>
  );
}
