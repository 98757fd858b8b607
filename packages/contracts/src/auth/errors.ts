export const authErrorStatuses = {
  invalid_code: 401,
  invalid_refresh_token: 401,
  invalid_identity_token: 401,
  email_code_required: 403,
  account_suspended: 403,
  sign_up_restricted: 403,
  sign_in_locked: 429,
  mail_rejected: 422,
  mail_unavailable: 503,
} as const;
