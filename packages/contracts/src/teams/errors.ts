export const teamsErrorStatuses = {
  invite_email_mismatch: 403,
  already_team_member: 409,
  team_limit_reached: 409,
  invite_invalid: 410,
  invite_limit_reached: 429,
} as const;
