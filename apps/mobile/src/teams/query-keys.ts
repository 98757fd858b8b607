export const teamQueryKeys = {
  all: ['teams'],
  list: ['teams', 'list'],
  successions: ['teams', 'successions'],
  receivedInvites: ['teams', 'received-invites'],
  /** Outside `all`, whose refresh after an acceptance would report the invite as used. */
  inviteLookups: ['invite-lookup'],
  getInviteLookupKey: (token: string) => ['invite-lookup', token],
  getDetailKey: (teamId: string) => ['teams', 'detail', teamId],
} as const;
