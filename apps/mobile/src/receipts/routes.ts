import type { LocalAttachment } from '../attachments/local-attachment';

export type ReceiptsRouteParams = {
  ScanReceipt: { image: LocalAttachment };
  ReviewReceipt: { receiptId: string };
  ReceiptDetail: { receiptId: string };
};
