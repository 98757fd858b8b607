export const discoveryQueryKeys = {
  all: ['discovery'],
  contacts: ['discovery', 'contacts'],
  requests: ['discovery', 'requests'],
  blockedUsers: ['discovery', 'blocked-users'],
} as const;
