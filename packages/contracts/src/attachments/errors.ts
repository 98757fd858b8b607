export const attachmentsErrorStatuses = {
  attachment_link_invalid: 403,
  attachment_too_large: 413,
  storage_limit_reached: 413,
  image_unreadable: 422,
  image_dimensions_too_large: 422,
  upload_limit_reached: 429,
} as const;
