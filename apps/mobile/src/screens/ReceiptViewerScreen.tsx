import { IMAGE_MIME } from '@wardroom/contracts/attachments';
import type { Receipt } from '@wardroom/contracts/receipts';
import { useState, type ReactElement } from 'react';
import {
  MediaViewer,
  type ViewerHeading,
  type ViewerItem,
} from '../attachments/viewer/MediaViewer';
import { i18n } from '../i18n/i18n';
import { getListDate } from '../database/receipts/receipt-record';
import { formatCalendarDate } from '../receipts/format';
import { useReceipt } from '../receipts/use-receipts';
import type { ScreenProps } from './routes';

function listPages(receipt: Receipt): (ViewerItem & ViewerHeading)[] {
  const date = getListDate(receipt);
  return receipt.pageIds.map(id => ({
    id,
    kind: 'image',
    name: `receipt-${date}.jpg`,
    mime: IMAGE_MIME,
    title: receipt.merchant ?? i18n.t('receipts.untitled'),
    subtitle: formatCalendarDate(date, 'longDate'),
  }));
}

export function ReceiptViewerScreen({ route }: ScreenProps<'ReceiptViewer'>): ReactElement {
  const receipt = useReceipt(route.params.receiptId);
  const [pageId, setPageId] = useState(route.params.pageId);
  const pages = receipt === null ? [] : receipt && listPages(receipt);
  return (
    <MediaViewer
      keys={pages?.map(({ id }) => id)}
      currentKey={pageId}
      getItem={key => pages?.find(({ id }) => id === key)}
      getHeading={page => page}
      onCurrentKeyChange={setPageId}
    />
  );
}
