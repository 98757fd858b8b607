export const chatErrorStatuses = {
  message_not_allowed: 403,
} as const;
