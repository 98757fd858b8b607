import { useQuery } from '@tanstack/react-query';
import { Button } from '@wardroom/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { readPreference } from '../../database/preferences';
import { useServices } from '../../services/context';
import { ReceiptFallback } from '../ReceiptFallback';
import { ScanLayout } from '../scan/ScanLayout';
import { ScanUpload } from '../scan/ScanUpload';
import { useScan } from '../scan/use-scans';
import { getUnsavedChangesPreference } from '../unsaved-changes';
import { useReceipt } from '../use-receipts';
import { ReceiptForm, type ReviewPosition } from './ReceiptForm';

interface ReceiptReviewProps {
  receiptId: string;
  position: ReviewPosition;
  /** Called after a save, a skip or a deletion. */
  onFinished: () => void;
}

/** Shows the upload, then "Reading…", then the form. */
export function ReceiptReview({ receiptId, ...formProps }: ReceiptReviewProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const scan = useScan(receiptId);
  const receipt = useReceipt(receiptId);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const { data: unsavedChanges } = useQuery({
    queryKey: ['receipts', 'unsavedChanges', receiptId],
    queryFn: () => readPreference(database, getUnsavedChangesPreference(receiptId)),
    networkMode: 'always',
    gcTime: 0,
  });

  if (scan?.file && scan.step === 'uploading') {
    return <ScanUpload scan={scan} file={scan.file} onDiscarded={formProps.onFinished} />;
  }
  const isReading = scan ? !scan.error : receipt?.state === 'reading';
  if (!receipt || !unsavedChanges)
    return <ReceiptFallback isMissing={receipt === null && !isReading} />;
  if (isFormOpen) {
    return (
      <ReceiptForm
        {...formProps}
        receipt={receipt}
        initialChanges={unsavedChanges}
        isReading={isReading}
      />
    );
  }
  // Once open, the form stays through a later read, which fills the fields that are still untouched.
  if (!isReading && !hasErrorCode(scan?.error, 'ai_consent_required')) setIsFormOpen(true);
  return (
    <ScanLayout
      image={scan?.file?.kind === 'image' ? scan.file : receipt.imageId}
      step={isReading ? 'reading' : undefined}
    >
      <Button
        label={t('receipts.scan.enterManually')}
        variant="secondary"
        onPress={() => setIsFormOpen(true)}
      />
    </ScanLayout>
  );
}
