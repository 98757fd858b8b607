import { useNavigation } from '@react-navigation/native';
import { PDF_MIME, type Attachment, type AttachmentKind } from '@wardroom/contracts/attachments';
import { useShowToast, type MenuItem } from '@wardroom/design';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { cacheAttachment } from '../../attachments/attachment-cache';
import { prepareAttachment } from '../../attachments/picker/prepare-attachment';
import type { PickedFile } from '../../native/media-picker';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import { useScanQueue } from './use-scans';

function canSaveAsReceipt({ mime }: Attachment): boolean {
  return mime === PDF_MIME || mime.startsWith('image/');
}

function getReceiptKind(mime: string): AttachmentKind {
  return mime === PDF_MIME ? 'document' : 'image';
}

/** Returns a message's menu item. It scans a copy of each file, so a receipt outlives the message. */
export function useSaveAsReceipt(): (attachments: Attachment[]) => MenuItem | false {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const scanQueue = useScanQueue();
  const showToast = useShowToast();
  const showError = useShowError();

  async function saveAsReceipts(attachments: Attachment[]): Promise<void> {
    const message = t('receipts.scan.addingFromChat', { count: attachments.length });
    showToast(message, 'accent');
    // No scan starts until every download has succeeded, so that a retry adds no file twice.
    const files: PickedFile[] = [];
    for (const { id, name, mime, sizeBytes } of attachments) {
      const uri = await cacheAttachment(services, { id, kind: getReceiptKind(mime), mime });
      files.push({ uri, name, mime, sizeBytes });
    }
    const receiptIds: string[] = [];
    for (const file of files) {
      const kind = getReceiptKind(file.mime);
      const copy = await prepareAttachment(services, file, kind, { accepts: 'receipt' });
      receiptIds.push(scanQueue.scanFile(copy));
    }
    const [receiptId = ''] = receiptIds;
    showToast(message, 'accent', {
      label: t('receipts.review.view'),
      onPress: () => navigation.navigate('ReviewReceipt', { receiptId, isBatch: files.length > 1 }),
    });
  }

  return attachments => {
    const eligibleAttachments = attachments.filter(canSaveAsReceipt);
    return (
      eligibleAttachments.length > 0 && {
        icon: ReceiptText,
        label: t('receipts.scan.saveFromChat', { count: eligibleAttachments.length }),
        onPress: () => void saveAsReceipts(eligibleAttachments).catch(showError),
      }
    );
  };
}
