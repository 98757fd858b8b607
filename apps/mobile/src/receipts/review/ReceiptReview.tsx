import type { Receipt } from '@wardroom/contracts/receipts';
import { Button } from '@wardroom/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/api-error';
import { AiConsentSheet } from '../../assistant/AiConsentSheet';
import type { LocalAttachment } from '../../database/stored-attachment';
import { ScanLayout } from '../scan/ScanLayout';
import { useReadReceipt } from '../scan/use-read-receipt';
import { ReceiptForm } from './ReceiptForm';

interface ReceiptReviewProps {
  receipt: Receipt;
  /** The photo of a new scan, which is read at once and shown without a download. */
  scannedImage?: LocalAttachment;
}

/** Shows "Reading…" while the model reads the receipt, and the form otherwise. */
export function ReceiptReview({ receipt, scannedImage }: ReceiptReviewProps): ReactElement {
  const { t } = useTranslation();
  const { isReading, error, startRead, skipRead } = useReadReceipt(receipt, Boolean(scannedImage));
  const needsConsent = hasErrorCode(error, 'ai_consent_required');
  return (
    <>
      {isReading || needsConsent ? (
        <ScanLayout
          image={scannedImage ?? receipt.imageId}
          step={isReading ? 'reading' : undefined}
        >
          <Button label={t('receipts.scan.enterManually')} variant="secondary" onPress={skipRead} />
        </ScanLayout>
      ) : (
        <ReceiptForm initialReceipt={receipt} readError={error} onRead={startRead} />
      )}
      <AiConsentSheet isOpen={needsConsent} onConsent={startRead} onClose={skipRead} />
    </>
  );
}
