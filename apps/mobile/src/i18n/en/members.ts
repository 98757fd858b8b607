/** Shared by teams and groups. */
export const members = {
  title: 'Members',
  count_one: '{{count}} member',
  count_other: '{{count}} members',
  ownName: '{{name}} (you)',
  roles: { owner: 'Owner', admin: 'Admin', member: 'Member' },
  message: 'Message',
} as const;
