import { useNavigation } from '@react-navigation/native';
import { PDF_MIME, type Attachment } from '@wardroom/contracts/attachments';
import { useShowToast, type MenuItem } from '@wardroom/design';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { useScanQueue } from './use-scans';

function canSaveAsReceipt({ mime }: Attachment): boolean {
  return mime === PDF_MIME || mime.startsWith('image/');
}

/** Returns a message's menu item, which scans each of its photos and PDFs. */
export function useSaveAsReceipt(): (attachments: Attachment[]) => MenuItem | false {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scanQueue = useScanQueue();
  const showToast = useShowToast();

  function saveAsReceipts(attachments: Attachment[]): void {
    const [receiptId = ''] = attachments.map(attachment => scanQueue.scanFile(attachment));
    const isBatch = attachments.length > 1;
    showToast(t('receipts.scan.addingFromChat', { count: attachments.length }), 'accent', {
      label: t('receipts.review.view'),
      onPress: () => navigation.navigate('ReviewReceipt', { receiptId, isBatch }),
    });
  }

  return attachments => {
    const eligibleAttachments = attachments.filter(canSaveAsReceipt);
    return (
      eligibleAttachments.length > 0 && {
        icon: ReceiptText,
        label: t('receipts.scan.saveFromChat', { count: eligibleAttachments.length }),
        onPress: () => saveAsReceipts(eligibleAttachments),
      }
    );
  };
}
