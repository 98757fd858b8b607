export type ReceiptsRouteParams = {
  ReceiptDetail: { receiptId: string };
};
