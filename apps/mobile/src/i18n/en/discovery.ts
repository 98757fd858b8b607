export const discovery = {
  characterCount: '{{length}} of {{max}} characters',
  tooLong: 'Too long: {{characterCount}}',
  pending: 'Pending',
  discover: {
    title: 'Discover',
    search: 'Search by name',
    footnote: 'People appear here only if they choose to.',
    requestPending: 'Your request is pending.',
    actions: {
      message: { label: 'Message', accessibilityLabel: 'Message {{name}}' },
      viewRequest: { label: 'View request', accessibilityLabel: 'View request from {{name}}' },
      sendRequest: { label: 'Send request', accessibilityLabel: 'Send request to {{name}}' },
    },
    empty: {
      title: 'No one to discover yet',
      message: 'People appear here when they turn on Discoverable in Settings.',
    },
    noMatches: {
      title: 'No one found',
      message:
        'Only people who choose to be discoverable appear here. Anyone else can reach you through your contact link.',
    },
  },
  bio: {
    title: 'Bio',
    none: 'Add a line about yourself',
    message:
      'Your contacts and anyone with your contact link can see it. It also shows in Discover while you’re discoverable.',
    label: 'One line about you (optional)',
    placeholder: 'e.g. Colourist in Lisbon',
    saved: 'Bio saved',
  },
  contactLink: {
    title: 'My contact link',
    qrCode: 'QR code of your contact link',
    explanation:
      'Anyone with this link can send you a chat request, even while you aren’t discoverable.',
    copy: 'Copy',
    copied: 'Link copied',
    share: 'Share',
    reset: {
      action: 'Reset link',
      title: 'Reset your contact link?',
      message:
        'The current link and QR code stop working. Your chats and requests stay as they are.',
      done: 'Link reset',
    },
    openedTitle: 'Contact link',
    invalidTitle: 'Link no longer valid',
    ownLink: 'This is your own link. Share it with someone you’d like to chat with.',
    shareOwnLink: 'Share my link',
  },
  send: {
    title: 'Send request',
    message: 'You can chat once they accept.',
    note: 'Note (optional)',
    placeholder: 'Introduce yourself',
    pending: 'Request sent to {{name}}',
    accepted: 'You can now chat with {{name}}',
  },
  requests: {
    title: 'Requests',
    accept: 'Accept',
    decline: 'Decline',
    declined: 'Request declined',
    restored: 'Request restored',
    withdraw: 'Withdraw',
    withdrawLabel: 'Withdraw request to {{name}}',
    withdrawn: 'Request withdrawn',
    tabWithCount: '{{title}} {{requestCount}}',
    sent: 'Sent {{age}}',
    optionsLabel: 'More options for {{name}}',
    incoming: {
      tab: 'Incoming',
      footnote: 'People aren’t told when you decline.',
      emptyTitle: 'No requests',
      emptyMessage: 'When someone asks to chat with you, it appears here.',
    },
    outgoing: {
      tab: 'Outgoing',
      footnote: 'Requests expire after {{dayCount}}\u00A0days.',
      emptyTitle: 'No requests waiting',
      emptyMessage: 'Requests you send stay here until they’re accepted or expire.',
    },
  },
  notification: { title: 'New chat request', body: 'Someone would like to chat with you.' },
  block: {
    action: 'Block',
    status: 'Blocked',
    title: 'Block {{name}}?',
    message:
      'They won’t be able to message you, send you requests or add you to groups. They won’t be told.',
    done: '{{name}} blocked',
  },
  unblock: { action: 'Unblock', label: 'Unblock {{name}}', done: '{{name}} unblocked' },
  blockedPeople: {
    title: 'Blocked people',
    footnote: 'They can’t message you, send you requests or add you to groups.',
    empty: {
      title: 'No one is blocked',
      message: 'You can block someone from their request, their profile or your chat with them.',
    },
  },
  report: {
    action: 'Report',
    title: 'Report {{name}}',
    message: 'This goes to the people who run this Wardroom server. {{name}} won’t be told.',
    ofMessage: {
      title: 'Report this message',
      message: 'This goes to the people who run this Wardroom server. The sender won’t be told.',
    },
    ofReply: {
      title: 'Report this reply',
      message: 'This goes to the people who run this Wardroom server.',
    },
    includeText: 'Send this text with the report',
    reason: 'Reason',
    reasons: {
      spam: 'Spam or scam',
      harassment: 'Harassment',
      impersonation: 'Impersonation',
      harmful: 'Harmful or offensive',
      inaccurate: 'Wrong or misleading',
      other: 'Something else',
    },
    missingReason: 'Choose a reason.',
    comment: 'What happened? (optional)',
    placeholder: 'Your messages aren’t included, so describe it here',
    send: 'Send report',
    done: 'Report sent. Thank you.',
  },
} as const;

export const discoveryErrors = {
  recipient_unavailable: 'This person isn’t taking requests right now.',
  contact_link_invalid: 'It may have been reset. Ask them for their new link.',
  request_limit_reached: 'You’ve sent as many requests as you can today.',
} as const;
