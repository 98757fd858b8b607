export const receipts = {} as const;

export const receiptsErrors = {
  receipt_read_limit_reached: 'You’ve scanned as many receipts as you can today.',
} as const;
