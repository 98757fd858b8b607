export const receiptsErrorStatuses = {
  pdf_password_protected: 422,
  pdf_unreadable: 422,
  pdf_too_many_pages: 422,
  pdf_too_complex: 422,
  receipt_read_limit_reached: 429,
} as const;
