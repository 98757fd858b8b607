export const discovery = {} as const;

export const discoveryErrors = {
  request_limit_reached: 'You’ve sent as many requests as you can today.',
} as const;
