import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { PDF_MIME, type Attachment } from '@wardroom/contracts/attachments';
import { useShowToast } from '@wardroom/design';
import { useTranslation } from 'react-i18next';
import { cacheAttachment } from '../../attachments/attachment-cache';
import { prepareAttachment } from '../../attachments/picker/prepare-attachment';
import { useServices } from '../../services/context';
import { useShowError } from '../../shell/use-show-error';
import { useScanQueue } from './use-scans';

export function canSaveAsReceipt({ mime }: Attachment): boolean {
  return mime === PDF_MIME || mime.startsWith('image/');
}

/** Scans a copy of a message's file, so the receipt outlives the message. */
export function useSaveAsReceipt(): (attachment: Attachment) => void {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const scanQueue = useScanQueue();
  const showToast = useShowToast();
  const showError = useShowError();
  return useMutation({
    async mutationFn({ id, name, mime, sizeBytes }: Attachment) {
      const kind = mime === PDF_MIME ? 'document' : 'image';
      const file = { uri: await cacheAttachment(services, { id, kind, mime }), name, mime, sizeBytes };
      return scanQueue.scanFile(await prepareAttachment(services, file, kind, { accepts: 'receipt' }));
    },
    onSuccess: receiptId =>
      showToast(t('receipts.scan.addingFromChat'), 'accent', {
        label: t('receipts.review.view'),
        onPress: () => navigation.navigate('ReviewReceipt', { receiptId }),
      }),
    onError: error => showError(error),
  }).mutate;
}
