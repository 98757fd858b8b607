export const discoveryErrorStatuses = {
  /** The recipient is unknown, not discoverable or blocked. The response is the same for each. */
  recipient_unavailable: 404,
  /** The link is unknown or was reset. */
  contact_link_invalid: 410,
  request_limit_reached: 429,
} as const;
