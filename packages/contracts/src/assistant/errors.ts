export const assistantErrorStatuses = {
  assistant_limit_reached: 429,
  ai_consent_required: 403,
  ai_unavailable: 503,
} as const;
