export const auth = {
  welcome: {
    title: 'Welcome to Wardroom',
    message: 'Your chats, cloud computers and receipts, in one private place.',
    pendingInvite: 'To see your team invite, sign in with the invited address.',
  },
  email: {
    label: 'E-mail',
    placeholder: 'you@example.com',
    hint: 'We’ll send you a six-digit code.',
    invalid: 'Enter an e-mail address, such as you@example.com.',
    submit: 'Send code',
  },
  platform: {
    divider: 'or',
    apple: 'Continue with Apple',
    google: 'Continue with Google',
  },
  code: {
    title: 'Check your inbox',
    message: 'We sent a code to',
    hint: 'Enter all six digits within {{minuteCount}}\u00A0minutes.',
    enter: 'Enter code',
    label: 'Six-digit code',
    submit: 'Sign in',
    wrong_one: 'That code is wrong or has expired. {{count}}\u00A0try\u00A0left.',
    wrong_other: 'That code is wrong or has expired. {{count}}\u00A0tries\u00A0left.',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{remainingSeconds}} s',
    resent: 'We sent you a new code',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Wardroom?',
    message:
      'Your chats, files and receipts are removed from this phone. They’ll be back when you sign in again.',
    lossTitle: 'Sign out and lose {{items}}?',
    lastItem: '{{items}} and {{item}}',
    unsentMessages_one: '{{count}}\u00A0unsent message',
    unsentMessages_other: '{{count}}\u00A0unsent messages',
    receipts_one: '{{count}}\u00A0new receipt',
    receipts_other: '{{count}}\u00A0new receipts',
    drafts_one: '{{count}}\u00A0draft',
    drafts_other: '{{count}}\u00A0drafts',
    appLock: 'App lock will be turned off.',
    lossMessage: 'Your other messages, files and receipts will be back when you sign in again.',
  },
  storage: {
    title: 'Can’t open your data',
    message: 'This phone’s storage didn’t respond. Check that it has free space, then try again.',
    signOutMessage:
      'Everything that Wardroom keeps on this phone is removed, including any messages that haven’t been sent.',
  },
} as const;

export const authErrors = {
  invalid_code: 'That code is wrong or has expired.',
  invalid_refresh_token: 'You’ve been signed out. Sign in again to continue.',
  invalid_identity_token: 'That sign-in didn’t work. Try again, or use your e-mail.',
  email_code_required:
    'That account doesn’t confirm your e-mail address. Sign in with a code instead.',
  account_suspended: 'This account is suspended. Contact support to find out more.',
  sign_up_restricted:
    'New accounts here are by invitation. Ask your team to invite this address, or use your work e-mail.',
  sign_in_locked: 'Too many wrong codes. Try again in {{retryAfterMinutes}}\u00A0min.',
  mail_rejected: 'That address can’t receive e-mail. Check the spelling.',
  mail_unavailable: 'We couldn’t send the e-mail. Try again in a moment.',
} as const;
