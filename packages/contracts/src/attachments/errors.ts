export const attachmentsErrorStatuses = {
  attachment_too_large: 413,
} as const;
