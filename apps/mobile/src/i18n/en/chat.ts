export const chat = {} as const;

export const chatErrors = {
  message_not_allowed: 'You can’t message this person.',
} as const;
