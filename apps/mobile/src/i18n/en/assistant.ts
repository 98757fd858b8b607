export const assistant = {
  title: 'Assistant',
  tagline: 'Ask, draft or summarise',
  notice:
    'Messages you write here are sent to the AI model. The assistant can’t see your other chats.',
  remainingCount_one: '{{count}} message left today',
  remainingCount_other: '{{count}} messages left today',
  replying: 'Writing a reply…',
  copyReply: 'Copy reply',
  offline: 'Offline. The assistant needs a connection.',
  placeholders: {
    available: 'Ask anything',
    offline: 'You’re offline',
    limitReached: 'Limit reached',
    unavailable: 'Not available',
  },
  limitReached: 'Your {{max}} messages reset {{time}}.',
  unavailable: {
    title: 'The assistant is unavailable',
    message: 'No AI model is connected. Whoever runs your Wardroom server can add one.',
  },
  empty: {
    title: 'How can I help?',
    message: 'Ask a question, or paste something to rewrite or summarise.',
  },
  suggestions: {
    draft: 'Draft a note to my team about planned maintenance',
    explain: 'Explain what a vCPU is in plain words',
    plan: 'Make a packing checklist for a three-day business trip',
  },
  incompleteReasons: {
    failed: 'The assistant couldn’t answer.',
    interrupted: 'The reply was cut short.',
    stopped: 'You stopped this reply.',
    missing: 'This message has no reply yet.',
  },
  clearHistory: {
    action: 'Clear history',
    title: 'Clear the assistant’s history?',
    message:
      'Your messages and its replies are erased from all your devices. This doesn’t reset your daily limit.',
    done: 'History cleared',
  },
  consent: {
    title: 'Use the AI model?',
    message:
      'Your assistant messages, receipts you scan and drafts you ask to improve are sent to an AI model. In a chat with AI turned on, its messages are sent when someone there asks for help.',
    provider: 'Provider: {{providerName}}',
    retention: 'It’s set to keep none of it.',
    loading: 'Checking who provides the model…',
    confirm: 'Agree and continue',
    cancel: 'Not now',
  },
} as const;

export const chatAi = {
  title: 'AI in this chat',
  menuMessage: 'Only you see the results. To translate a message, touch and hold it.',
  newGroupNotice:
    'Messages go to {{providerName}} when a member asks for a summary, reply or translation.',
  draftReplaced: 'Draft replaced',
  tasks: {
    summarize: { action: 'Summarise', title: 'Summary' },
    draft_reply: { action: 'Draft a reply', title: 'Suggested reply' },
    translate: { action: 'Translate', title: 'Translation' },
    improve_draft: { action: 'Improve my draft', title: 'Improved draft' },
  },
  result: {
    private: 'Only you see this',
    messageCount_one: '{{count}} message · only you see this',
    messageCount_other: 'Last {{count}} messages · only you see this',
    unreadCount_one: '{{count}} unread message · only you see this',
    unreadCount_other: '{{count}} unread messages · only you see this',
    working: 'Working on it…',
    waiting: 'Waiting for you',
    disclaimer: 'From {{providerName}}. AI can make mistakes.',
    use: 'Use as draft',
  },
  turnOn: {
    title: 'Turn on AI in this chat?',
    message:
      'Anyone here can get summaries, suggested replies and translations. When they ask, messages sent from now on go to the AI model with their senders’ names. Files and earlier messages never do. Everyone here is told.',
    action: 'Turn on AI',
  },
  turnOff: {
    title: 'Turn off AI in this chat?',
    message:
      'No one can send this chat’s messages to the AI model any more. Everyone here is told.',
    action: 'Turn off AI',
  },
  notices: {
    turnedOn: '{{actor}} turned on AI. New messages can go to the AI model when someone here asks.',
    alreadyOn: 'AI is on. Messages can go to the AI model when someone here asks.',
    turnedOff: '{{actor}} turned off AI',
  },
} as const;

export const assistantErrors = {
  assistant_limit_reached: 'Daily limit reached',
  ai_consent_required: 'Agree to use the AI model first.',
  ai_disabled: 'AI is turned off in this chat.',
  ai_no_messages: 'There’s nothing to read yet. AI only sees messages sent after it was turned on.',
  ai_messages_disappear: 'AI isn’t available with disappearing messages.',
  ai_unavailable: 'The AI model isn’t available.',
} as const;
