export type TeamsRouteParams = {
  /** With `next: 'invite'`, the new team's invite form opens afterwards. */
  CreateTeam: { next: 'invite' | 'back' } | undefined;
  TeamDetail: { teamId: string };
};
