export const discoveryQueryKeys = {
  /** What `contacts.updated` makes stale. */
  relationships: ['relationships'],
  contacts: ['relationships', 'contacts'],
  requests: ['relationships', 'requests'],
  blockedUsers: ['relationships', 'blocked-users'],
  searches: ['discover'],
  getSearchKey: (search: string) => ['discover', search],
} as const;
