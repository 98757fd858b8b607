export const teamQueryKeys = {
  all: ['teams'],
  list: ['teams', 'list'],
  successions: ['teams', 'successions'],
  receivedInvites: ['teams', 'received-invites'],
  getDetailKey: (teamId: string) => ['teams', 'detail', teamId],
} as const;
