import { useNavigation } from '@react-navigation/native';
import {
  Chip,
  IconTile,
  ListGroupItem,
  ListRow,
  Spinner,
  useIsLargeText,
  type Tone,
} from '@wardroom/design';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTransferredSize, getAttachmentLabel } from '../../attachments/format';
import { getListDate } from '../../database/receipts/receipt-record';
import { getErrorMessage } from '../../i18n/error-message';
import { useServices } from '../../services/context';
import { CategoryTile } from '../CategoryTile';
import { formatReceiptDay } from '../format';
import { useScan, type ReceiptDraft } from '../scan/use-scans';
import type { RowPosition } from './list-items';

interface DraftRowProps {
  draft: ReceiptDraft;
  position: RowPosition;
}

const TONES_BY_STATUS: Record<ReceiptDraft['status'], Tone> = {
  uploading: 'accent',
  uploadFailed: 'danger',
  reading: 'accent',
  ready: 'warning',
};

export function DraftRow({
  draft: { receiptId, receipt, status },
  position,
}: DraftRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { clock } = useServices().capabilities;
  const { file, error, uploadProgress = 0 } = useScan(receiptId) ?? {};
  const pdfName = file?.kind === 'document' ? getAttachmentLabel(file) : undefined;
  const isBusy = status === 'uploading' || status === 'reading';

  function renderTile(): ReactElement {
    if (pdfName || receipt?.documentId) return <IconTile icon={FileText} tone="accentSecondary" />;
    if (receipt?.state === 'review') return <CategoryTile category={receipt.category} />;
    return <IconTile icon={ImageIcon} tone="muted" />;
  }

  function getSubtitle(): string {
    if (status === 'uploadFailed') return getErrorMessage(error);
    if (!receipt) return file ? formatTransferredSize(uploadProgress, file.sizeBytes) : '';
    const day = formatReceiptDay(getListDate(receipt), clock.now());
    if (receipt.documentId)
      return `${day} · ${t('receipts.list.pdf', { count: receipt.pageIds.length })}`;
    return receipt.state === 'review'
      ? `${day} · ${t(`receipts.categories.${receipt.category}`)}`
      : day;
  }

  return (
    <ListGroupItem {...position}>
      <ListRow
        leading={!isLargeText && renderTile()}
        title={receipt?.merchant ?? pdfName ?? t('receipts.list.newReceipt')}
        subtitle={getSubtitle()}
        trailing={
          <Chip
            label={t(`receipts.statuses.${status}`)}
            tone={TONES_BY_STATUS[status]}
            leading={isBusy && <Spinner size={12} color="accent" />}
          />
        }
        onPress={() =>
          navigation.navigate('ReviewReceipt', { receiptId, isBatch: status !== 'uploadFailed' })
        }
      />
    </ListGroupItem>
  );
}
