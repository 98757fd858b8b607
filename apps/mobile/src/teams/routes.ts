export type TeamsRouteParams = {
  /** `next` replaces Team detail as the destination: the new team's invite form, or the caller. */
  CreateTeam: { next: 'invite' | 'back' } | undefined;
  TeamDetail: { teamId: string };
  InviteMember: { teamId: string };
  AcceptInvite: { token: string };
};
