export const discovery = {} as const;

export const discoveryErrors = {
  recipient_unavailable: 'This person isn’t taking requests right now.',
  request_limit_reached: 'You’ve sent as many requests as you can today.',
} as const;
