export const auth = {} as const;

export const authErrors = {
  invalid_code: 'That code is wrong or has expired.',
  invalid_refresh_token: 'You’ve been signed out. Sign in again to continue.',
  invalid_identity_token: 'That sign-in didn’t work. Try again, or use your e-mail.',
  email_code_required:
    'That account doesn’t confirm your e-mail address. Sign in with a code instead.',
  sign_in_locked: 'Too many wrong codes. Try again in 15 minutes.',
  mail_unavailable: 'We couldn’t send the e-mail. Try again in a moment.',
} as const;
