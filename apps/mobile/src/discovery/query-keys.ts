export const discoveryQueryKeys = {
  /** What `contacts.updated` makes stale. */
  relationships: ['relationships'],
  contacts: ['relationships', 'contacts'],
  requests: ['relationships', 'requests'],
  blockedUsers: ['relationships', 'blocked-users'],
  bio: ['relationships', 'bio'],
  contactLink: ['relationships', 'contact-link'],
  getContactKey: (userId: string) => ['relationships', 'contact', userId],
  getLinkOwnerKey: (token: string) => ['contact-link-owner', token],
  searches: ['discover'],
  getSearchKey: (search: string) => ['discover', search],
} as const;
