import type { LocalAttachment } from '../database/stored-attachment';

export type ReceiptsRouteParams = {
  ScanReceipt: { image: LocalAttachment };
  ReviewReceipt: { receiptId: string };
  ReceiptViewer: { receiptId: string; pageId: string };
  ReceiptDetail: { receiptId: string };
};
