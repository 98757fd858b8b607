export const assistant = {
  title: 'Assistant',
  tagline: 'Ask, draft or summarise',
  consent: {
    title: 'Use the AI model?',
    message:
      'Messages you write to the assistant and receipts you scan are sent to an AI model. Your other chats are not. The model’s provider is set to keep none of it.',
    confirm: 'Agree and continue',
    cancel: 'Not now',
  },
} as const;

export const assistantErrors = {
  assistant_limit_reached: 'Daily limit reached',
  ai_consent_required: 'Agree to use the AI model first.',
  ai_unavailable: 'The AI model isn’t available.',
} as const;
