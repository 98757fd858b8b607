export const assistantErrorStatuses = {
  assistant_limit_reached: 429,
  ai_consent_required: 403,
  ai_disabled: 403,
  ai_no_messages: 409,
  ai_messages_disappear: 409,
  ai_unavailable: 503,
} as const;
