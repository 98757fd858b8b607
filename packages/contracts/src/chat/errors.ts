export const chatErrorStatuses = {
  message_not_allowed: 403,
  not_a_contact: 403,
  deletion_window_expired: 409,
  edit_window_expired: 409,
  cursor_invalid: 409,
  group_full: 409,
  group_limit_reached: 409,
} as const;
