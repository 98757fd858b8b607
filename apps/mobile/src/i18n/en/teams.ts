export const teams = {} as const;

export const teamsErrors = {
  already_team_member: 'That person is already in the team.',
  invite_email_mismatch: 'This invite is for another e-mail',
  invite_invalid: 'Invite no longer valid',
  invite_limit_reached: 'You’ve sent as many invites as you can today.',
} as const;
