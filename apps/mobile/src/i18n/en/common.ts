export const common = {
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  deletedAccount: 'Deleted account',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  done: 'Done',
  invalidName: 'Enter a name of {{min}} to {{max}} characters.',
  leaveUnconfirmed: {
    title: 'Leave without trying again?',
    message: 'Wardroom didn’t answer, so what you entered may or may not have been saved.',
    confirm: 'Leave',
  },
  loadFailed: 'That didn’t load',
  loading: 'Loading',
  moreOptions: 'More options',
  offline: 'You’re offline',
  offlineWithoutData: 'This will load as soon as you reconnect.',
  refreshFailed: 'Couldn’t refresh',
  retry: 'Retry',
  save: 'Save',
  stillSaving: 'Still saving. You can leave once it’s done.',
  tabWithBadge: '{{title}}, {{count}} new',
  undo: 'Undo',
  you: 'You',
} as const;

export const tabs = {
  Chats: 'Chats',
  Computers: 'Computers',
  Receipts: 'Receipts',
  Teams: 'Teams',
  Settings: 'Settings',
} as const;

export const time = {
  today: 'Today',
  yesterday: 'Yesterday',
  relativeDays: { yesterday: 'yesterday', today: 'today', tomorrow: 'tomorrow' },
  dayAndTime: '{{day}} at {{time}}',
  lastSeenToday: 'Showing what we last saw, at {{time}}.',
  lastSeenEarlier: 'Showing what we last saw ({{day}}, {{time}}).',
  justNow: 'just now',
  secondsAgo: '{{count}} s ago',
  minutesAgo: '{{count}} min ago',
  hoursAgo_one: '{{count}} hour ago',
  hoursAgo_other: '{{count}} hours ago',
  daysAgo_one: '{{count}} day ago',
  daysAgo_other: '{{count}} days ago',
  expiry: {
    days_one: 'Expires in {{count}} day',
    days_other: 'Expires in {{count}} days',
    hours_one: 'Expires in {{count}} hour',
    hours_other: 'Expires in {{count}} hours',
    soon: 'Expires soon',
  },
} as const;

export const commonErrors = {
  network_error: 'Can’t reach Wardroom. Check your connection and try again.',
  invalid_request: 'Something you entered isn’t valid. Check it and try again.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  forbidden: 'Your role doesn’t allow this.',
  not_found: 'This is no longer available.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: 'That’s too many tries for now. Wait a little and try again.',
  internal_error: 'Something went wrong. Try again in a moment.',
} as const;
