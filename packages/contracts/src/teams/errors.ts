export const teamsErrorStatuses = {
  invite_invalid: 410,
} as const;
