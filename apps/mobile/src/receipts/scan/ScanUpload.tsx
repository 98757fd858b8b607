import { Banner, Button, ConfirmSheet } from '@wardroom/design';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode, type ApiErrorCode } from '../../api/api-error';
import { getAttachmentLabel } from '../../attachments/format';
import { getErrorMessage } from '../../i18n/error-message';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import { deleteReceipt } from '../sync/receipt-store';
import type { Scan, ScanFile } from './scan-queue';
import { ScanLayout } from './ScanLayout';
import { useScanQueue } from './use-scans';

interface ScanUploadProps {
  scan: Scan;
  file: ScanFile;
  onDiscarded: () => void;
}

/** The server would reject the same file again. */
const FILE_ERROR_CODES: ApiErrorCode[] = [
  'attachment_too_large',
  'image_dimensions_too_large',
  'image_unreadable',
  'pdf_password_protected',
  'pdf_too_complex',
  'pdf_too_many_pages',
  'pdf_unreadable',
];

/** A scan whose file is not a receipt yet. Leaving the screen keeps it under "To review". */
export function ScanUpload({ scan, file, onDiscarded }: ScanUploadProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const showError = useShowError();
  const scanQueue = useScanQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  const { receiptId, error, uploadProgress = 0 } = scan;
  const hasFailed = error !== undefined;
  const isLocal = 'localId' in file;
  const isMessageDeleted = !isLocal && hasErrorCode(error, 'not_found');
  const isFileRejected = isMessageDeleted || hasErrorCode(error, ...FILE_ERROR_CODES);

  function discardScan(): void {
    onDiscarded();
    scanQueue.removeScan(receiptId);
    // A creation whose response was lost may have been applied.
    if (scan.attachmentId && hasErrorCode(error, 'network_error')) {
      deleteReceipt(services, receiptId).catch(showError);
    }
  }

  return (
    <ScanLayout
      image={isLocal && file.kind === 'image' ? file : null}
      fileName={getAttachmentLabel(file)}
      step={hasFailed ? undefined : 'uploading'}
      progress={uploadProgress}
    >
      {hasFailed && (
        <Banner
          isPinned
          tone="danger"
          icon={TriangleAlert}
          title={t(isFileRejected ? 'receipts.scan.fileRejected' : 'receipts.scan.uploadFailed')}
          message={getErrorMessage(error)}
        />
      )}
      {hasFailed && !isFileRejected && (
        <Button label={t('common.retry')} onPress={() => scanQueue.retryScan(receiptId)} />
      )}
      <Button
        label={t('receipts.scan.discard')}
        variant="secondary"
        onPress={isFileRejected ? discardScan : () => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        icon={Trash}
        title={t('receipts.scan.discardTitle')}
        message={t('receipts.scan.discardMessage')}
        confirmLabel={t('receipts.scan.discard')}
        cancelLabel={t('receipts.scan.keep')}
        onConfirm={discardScan}
        onClose={() => setIsConfirming(false)}
      />
    </ScanLayout>
  );
}
