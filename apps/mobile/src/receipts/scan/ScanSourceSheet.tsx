import { useNavigation } from '@react-navigation/native';
import { Button, IntroIcon, Sheet, Text } from '@wardroom/design';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/api-hooks';
import { MediaPickerSheet } from '../../attachments/MediaPickerSheet';

interface ScanSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Starts a scan from the camera or the photo library, or says that it needs a connection. */
export function ScanSourceSheet({ isOpen, onClose }: ScanSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      <MediaPickerSheet
        isOpen={isOpen && isOnline}
        onClose={onClose}
        title={t('receipts.scan.title')}
        accepts="photo"
        onPicked={([image]) => navigation.navigate('ScanReceipt', { image })}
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
