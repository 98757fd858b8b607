export const teams = {} as const;

export const teamsErrors = {
  invite_invalid: 'Invite no longer valid',
} as const;
