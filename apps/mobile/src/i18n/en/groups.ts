export const groups = {
  contacts: {
    title: 'Contacts',
    search: 'Search contacts',
    empty: {
      title: 'No contacts yet',
      message: 'Your teammates appear here, and so does anyone who accepts your chat request.',
    },
    allExcluded: {
      title: 'No one left to add',
      message: 'All your contacts are already in this group.',
    },
    noMatches: {
      title: 'No contacts found',
      message: 'None of your contacts matches “{{searchText}}”.',
    },
  },
  picker: {
    count: '{{count}} selected',
    deselect: 'Remove {{name}}',
    required: 'Choose at least one person.',
  },
  name: {
    label: 'Group name',
    placeholder: 'e.g. Book club',
  },
  create: 'Create group',
  add: {
    title: 'Add members',
    submit_zero: 'Add members',
    submit_one: 'Add {{count}} member',
    submit_other: 'Add {{count}} members',
    done_one: '{{count}} member added',
    done_other: '{{count}} members added',
    note: 'New members see messages sent from now on.',
  },
  rename: { title: 'Rename group', done: 'Group renamed' },
  photo: { saved: 'Group photo changed', removed: 'Group photo removed' },
  info: {
    adminsOnly: 'Only admins can rename the group and add or remove members.',
    offline: 'Offline. Changes need a connection.',
  },
  changes: {
    promote: {
      action: 'Make admin',
      title: 'Make {{name}} an admin?',
      message:
        'Admins can rename the group and add or remove anyone, including you. You can’t undo this.',
      done: '{{name}} is now an admin',
    },
    remove: {
      action: 'Remove from group',
      title: 'Remove {{name}}?',
      message: 'They’ll lose access to this group and its messages. What they sent stays here.',
      done: '{{name}} was removed',
    },
  },
  leave: {
    action: 'Leave group',
    title: 'Leave {{name}}?',
    message:
      'The group and its messages are removed from your devices. An admin can add you again.',
    lastAdminMessage:
      'The group and its messages are removed from your devices. You’re its only admin, so {{name}} takes over.',
    lastMemberMessage:
      'You’re the last member, so the group and its messages are deleted for good.',
    done: 'You left {{name}}',
  },
} as const;
