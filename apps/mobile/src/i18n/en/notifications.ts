export const notifications = {
  title: 'Notifications',
  onThisPhone: 'On this phone',
  channels: {
    messages: { title: 'Messages and requests', subtitle: 'In muted chats, only mentions' },
    alerts: { title: 'Computer alerts', subtitle: 'When one needs attention' },
    computers: { title: 'Your computer actions', subtitle: 'When one finishes' },
    reservations: {
      title: 'Reservations and schedules',
      subtitle: 'Your requests, and 15\u00A0minutes before a stop',
    },
  },
  previews: { title: 'Show message text', subtitle: 'Anyone who sees your screen can read it' },
  byEmail: 'By e-mail',
  unreadEmails: {
    title: 'Unread messages',
    subtitle: 'When a direct message or mention waits 10\u00A0minutes. No names or text.',
  },
  alertEmails: {
    title: 'Alerts',
    subtitle: 'Straight away, for teams where you’re an owner or admin',
  },
  deniedTitle: 'Notifications are off for Wardroom',
  deniedMessage: 'You’ll still see unread counts inside the app.',
  openSettings: 'Open phone settings',
  allow: 'Allow notifications',
  timing:
    'These arrive at once while Wardroom is open. Otherwise your phone checks every 15\u00A0minutes at best, and may stop checking if you quit the app.',
} as const;
