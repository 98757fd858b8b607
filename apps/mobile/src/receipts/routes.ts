export type ReceiptsRouteParams = {
  /** With `isBatch`, the screen continues with the other receipts under "To review". */
  ReviewReceipt: { receiptId: string; isBatch?: boolean };
  ReceiptViewer: { receiptId: string; pageId: string };
  ReceiptDetail: { receiptId: string };
};
