import { useNavigation } from '@react-navigation/native';
import { PICK_MAX_COUNT } from '@wardroom/contracts/attachments';
import { Button, IntroIcon, Sheet, Text, useShowToast } from '@wardroom/design';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/api-hooks';
import { MediaPickerSheet } from '../../attachments/MediaPickerSheet';
import type { LocalAttachment } from '../../database/stored-attachment';
import { useScanQueue } from './use-scans';

interface ScanSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Starts scans from the camera, the photo library or files. Offline, it shows a notice instead. */
export function ScanSourceSheet({ isOpen, onClose }: ScanSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const scanQueue = useScanQueue();
  const showToast = useShowToast();

  function scanFiles(files: LocalAttachment[]): void {
    const [receiptId] = files.map(file => scanQueue.scanFile(file));
    if (receiptId && files.length === 1) navigation.navigate('ReviewReceipt', { receiptId });
    else showToast(t('receipts.scan.batchStarted', { count: files.length }), 'accent');
  }

  return (
    <>
      <MediaPickerSheet
        isOpen={isOpen && isOnline}
        onClose={onClose}
        title={t('receipts.scan.title')}
        accepts="receipt"
        maxCount={PICK_MAX_COUNT}
        onPicked={scanFiles}
      />
      <Sheet
        isOpen={isOpen && !isOnline}
        onClose={onClose}
        label={t('common.offline')}
        footer={<Button label={t('common.close')} variant="secondary" onPress={onClose} />}
      >
        <IntroIcon icon={WifiOff} tone="warning" />
        <Text role="heading" variant="title">
          {t('common.offline')}
        </Text>
        <Text color="muted">{t('receipts.scan.offline')}</Text>
      </Sheet>
    </>
  );
}
