export const teams = {
  title: 'Team',
  newTeam: 'New team',
  yourTeams: 'Your teams',
  ownRoles: { owner: 'You’re the owner', admin: 'You’re an admin', member: 'You’re a member' },
  empty: {
    title: 'No teams yet',
    message: 'Create a team to share cloud computers and chat. Invites to you appear here too.',
  },
  create: {
    title: 'Create team',
    message: 'A team shares its cloud computers, and its members can message each other.',
    name: 'Team name',
    hint: 'You’ll be the owner, and can invite people next.',
    done: '{{name}} created',
  },
  detail: {
    pendingInvites: 'Pending invites',
    revoke: 'Revoke',
    revokeLabel: 'Revoke the invite for {{email}}',
    ownerCannotLeave: 'To leave this team, transfer ownership first.',
    chooseOwner: 'Choose the new owner',
    unavailable: {
      title: 'You’re no longer in this team',
      message: 'You were removed, or the team was deleted.',
    },
  },
  changes: {
    promote: {
      title: 'Make {{name}} an admin?',
      message: 'Admins can start, stop and restart computers, invite people and change roles.',
      action: 'Make admin',
      done: '{{name}} is now an admin',
    },
    demote: {
      title: 'Make {{name}} a member?',
      message: 'Members can see the team’s computers, but can’t control them or invite people.',
      action: 'Make member',
      done: '{{name}} is now a member',
    },
    transfer: {
      title: 'Make {{name}} the owner?',
      message:
        'They’ll manage the team and its provider account, and you’ll become an admin. Only they can undo this.',
      action: 'Transfer ownership',
      done: '{{name}} is now the owner',
    },
    remove: {
      title: 'Remove {{name}}?',
      message:
        'They’ll lose access to the team’s computers at once, and any invites they sent will stop working.',
      action: 'Remove from team',
      done: '{{name}} was removed',
    },
    revoke: {
      title: 'Revoke this invite?',
      message: '{{name}} won’t be able to use it to join the team.',
      action: 'Revoke invite',
      done: 'Invite revoked',
    },
    leave: {
      title: 'Leave {{name}}?',
      message: 'You’ll lose access to its computers, and will need a new invite to come back.',
      action: 'Leave team',
      done: 'You left {{name}}',
    },
    delete: {
      title: 'Delete {{name}}?',
      message:
        'This can’t be undone. Everyone loses access and the provider account is unlinked. The computers themselves aren’t touched.',
      action: 'Delete team',
      done: '{{name}} deleted',
    },
  },
  invite: {
    title: 'Invite by e-mail',
    message: 'They’ll join as a member. You can make them an admin later.',
    placeholder: 'name@example.com',
    hint: 'The invite works once, for this address, within {{dayCount}} days.',
    invalidEmail: 'Enter an e-mail address, such as name@example.com.',
    send: 'Send invite',
    done: 'Invite sent to {{email}}',
  },
  received: {
    title: 'Team invite',
    section: 'Invites',
    heading: 'Join {{name}}',
    invitedBy: '{{name}} invited you',
    computers: 'See the team’s cloud computers',
    chat: 'Message your teammates',
    visibility: 'Share your e-mail and name',
    accept: 'Join team',
    decline: 'Decline',
    switchAccount: 'Switch account',
    accepted: 'You joined {{name}}',
    declined: 'Invite declined',
    invalidMessage: 'It may have been used, revoked or left to expire. Ask the team for a new one.',
    mismatchMessage: 'You’re signed in as {{email}}. The invited account will find it under Teams.',
  },
  showTeams: 'Go to Teams',
} as const;

export const teamsErrors = {
  already_team_member: 'That person is already in the team.',
  team_limit_reached: 'You can own up to {{maxCount}} teams. Delete or transfer one first.',
  invite_email_mismatch: 'Invite for another address',
  invite_invalid: 'Invite no longer valid',
  invite_limit_reached: 'You’ve sent as many invites as you can today.',
} as const;
