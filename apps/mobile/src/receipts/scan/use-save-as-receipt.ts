import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { PDF_MIME, type Attachment } from '@wardroom/contracts/attachments';
import { useShowToast, type MenuItem } from '@wardroom/design';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { cacheAttachment } from '../../attachments/attachment-cache';
import { prepareAttachment } from '../../attachments/picker/prepare-attachment';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import { useScanQueue } from './use-scans';

function canSaveAsReceipt({ mime }: Attachment): boolean {
  return mime === PDF_MIME || mime.startsWith('image/');
}

/** Returns a message's menu item. It scans a copy of the file, so the receipt outlives the message. */
export function useSaveAsReceipt(): (attachment: Attachment | null) => MenuItem | false {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const scanQueue = useScanQueue();
  const showToast = useShowToast();
  const showError = useShowError();
  const { mutate } = useMutation({
    async mutationFn({ id, name, mime, sizeBytes }: Attachment) {
      const kind = mime === PDF_MIME ? 'document' : 'image';
      const file = {
        uri: await cacheAttachment(services, { id, kind, mime }),
        name,
        mime,
        sizeBytes,
      };
      return scanQueue.scanFile(
        await prepareAttachment(services, file, kind, { accepts: 'receipt' }),
      );
    },
    onSuccess: receiptId =>
      showToast(t('receipts.scan.addingFromChat'), 'accent', {
        label: t('receipts.review.view'),
        onPress: () => navigation.navigate('ReviewReceipt', { receiptId }),
      }),
    onError: error => showError(error),
  });

  return attachment =>
    attachment !== null &&
    canSaveAsReceipt(attachment) && {
      icon: ReceiptText,
      label: t('receipts.scan.saveFromChat'),
      onPress: () => mutate(attachment),
    };
}
