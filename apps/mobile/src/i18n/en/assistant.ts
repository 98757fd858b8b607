export const assistant = {} as const;

export const assistantErrors = {
  assistant_limit_reached: 'Daily limit reached',
  ai_consent_required: 'Agree to use the AI model first.',
  ai_unavailable: 'The AI model isn’t available.',
} as const;
