export const account = {
  setup: {
    title: 'Set up your profile',
    nameHint: 'You can change this at any time.',
    submit: 'Continue',
  },
  profile: {
    title: 'Edit profile',
    name: 'Display name',
    purpose: 'This is how you appear in chats and teams.',
    emailHint: 'You sign in with this address. Only your teammates can see it.',
    uploadingPhoto: 'Uploading your photo…',
    saved: 'Profile saved',
  },
  discoverable: {
    title: 'Discoverable',
    hint: 'Let people find your name in Discover and send you a request.',
    turnedOn: 'People can now find you in Discover',
    turnedOff: 'You’re hidden from Discover',
  },
  settings: {
    privacy: 'Privacy',
    app: 'App',
    account: 'Account',
    readReceipts: {
      title: 'Typing and read receipts',
      subtitle: 'Share yours to see others’',
    },
    ai: 'AI features',
    aiTurnedOff: 'AI is off for you. Others can still use it in chats where it’s on.',
  },
  about: {
    title: 'About',
    dataHandling: 'How your data is handled',
    privacyPolicyUrl: 'Privacy policy',
    termsUrl: 'Terms',
    supportUrl: 'Support',
    linkCopied: 'No app can open that, so its address was copied',
  },
  appLock: {
    title: 'App lock',
    enablePrompt: 'Turn on App lock',
    disablePrompt: 'Turn off App lock',
    unlockPrompt: 'Unlock Wardroom',
    enabled: 'Wardroom locks after a minute away',
    needsPasscode: 'Set a passcode on this phone to use App lock.',
    unsupported: 'App lock needs Android 11 or later.',
    lockedTitle: 'Wardroom is locked',
    lockedMessage: 'Unlock it the way you unlock your phone.',
    unlock: 'Unlock',
    unlockFailed: 'Your phone couldn’t confirm it’s you. Try again, or sign out and back in.',
  },
  devices: {
    title: 'Signed-in devices',
    current: 'This device',
    others: 'Other devices',
    noOthers: 'You’re not signed in anywhere else.',
    signedIn: 'Signed in {{date}}',
    lastActive: 'Signed in {{date}}\nActive {{age}}',
    expiry: 'A device is signed out after {{dayCount}} days without use.',
    signOutLabel: 'Sign out {{name}}',
    confirmTitle: 'Sign out {{name}}?',
    confirmMessage:
      'It loses access straight away. Its copy of your chats and receipts is removed the next time it connects.',
    signedOut: '{{name}} is signed out',
  },
  export: {
    title: 'Export my data',
    message: 'Get a copy of your data as one ZIP file, to save or send wherever you like.',
    contents: {
      profile: { title: 'Profile', text: 'Your details, devices and teams' },
      messages: { title: 'Messages', text: 'Everything that you wrote' },
      receipts: { title: 'Receipts', text: 'With their line items' },
      files: { title: 'Files', text: 'Your photos, videos and documents' },
    },
    unencrypted: 'The file has no password, so keep it somewhere private.',
    offline: 'You’re offline. Exporting needs a connection.',
    submit: 'Export',
    preparing: 'Preparing your file…',
  },
  deletion: {
    title: 'Delete account',
    message: 'Deleting your account can’t be undone. Here’s what happens.',
    immediate: {
      title: 'Straight away',
      text: 'You’re signed out everywhere and leave your teams and groups. Your messages disappear for everyone.',
    },
    purge: {
      title: 'Within 30 days',
      text: 'Your messages, attachments and receipts are erased from the server.',
    },
    ownedTeams: 'Teams you own',
    teamPasses: '{{name}} becomes the owner',
    teamDeleted: 'Will be deleted, as you’re its only member',
    providerLinks:
      'Any provider account is unlinked and its access token destroyed. The cloud computers themselves aren’t stopped or deleted.',
    exportFirst: 'Export my data first',
    offline: 'Deleting your account needs a connection.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'The account for {{email}} and everything in it will be deleted for good.',
    unconfirmed:
      'Wardroom didn’t answer, so we can’t tell whether your account was deleted. Check your connection and try again.',
    doneTitle: 'Your account is deleted',
    doneMessage: 'Your messages, attachments and receipts will be erased within 30 days.',
  },
  dataHandling: {
    title: 'How Wardroom handles your data',
    message: 'What’s protected, who can see it, and what you control.',
    topics: {
      encryption: {
        title: 'Encrypted in transit and at rest',
        text: 'Everything travels over an encrypted connection. Messages, files and provider tokens are stored encrypted, and a link to a file works for only 15\u00A0minutes.',
      },
      operator: {
        title: 'Not end-to-end encrypted',
        text: 'The server holds the keys, so the organisation that runs it is able to read what’s stored there.',
      },
      visibility: {
        title: 'What other people see',
        text: 'People you chat with see your name and photo, and when you type and read unless you turn that off. Teammates also see your e-mail address. You’re in Discover only if you turn on Discoverable.',
      },
      ai: {
        title: 'AI only with your consent',
        text: 'Once you agree, your assistant chat and the receipts you scan go to an AI model whose provider is set not to keep them. So does a draft that you ask it to improve. In a chat where AI is turned on, later messages and their senders’ names go too, when someone there asks for AI help. You can withdraw your agreement in Settings.',
      },
      device: {
        title: 'On this phone',
        text: 'Chats and receipts are kept here so that you can read them offline. They’re left out of backups and removed when you sign out.',
      },
      notifications: {
        title: 'Notifications stay on your phone',
        text: 'No push service sees them, so while Wardroom is closed they arrive only when your phone lets it check. An e-mail about unread messages holds no names or text.',
      },
      logs: {
        title: 'Logs without content',
        text: 'A security log records events such as sign-ins and computer actions, and is kept after an account is deleted. Neither it nor a crash report holds your name, messages or files.',
      },
      controls: {
        title: 'Yours to export or delete',
        text: 'Settings lets you export your data, sign out other devices and delete your account. Deleted data is erased within 30 days.',
      },
      compliance: {
        title: 'GDPR and HIPAA',
        text: 'These safeguards support GDPR and HIPAA compliance. Wardroom isn’t certified, and compliance also depends on the organisation that runs your server.',
      },
    },
  },
  crash: {
    title: 'Something went wrong',
    message: 'Wardroom ran into a problem. Your chats and receipts are safe.',
    restart: 'Restart Wardroom',
  },
} as const;
