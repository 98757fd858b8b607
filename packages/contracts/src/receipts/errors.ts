export const receiptsErrorStatuses = {
  receipt_read_limit_reached: 429,
} as const;
