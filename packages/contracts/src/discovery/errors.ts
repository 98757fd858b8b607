export const discoveryErrorStatuses = {
  request_limit_reached: 429,
} as const;
