import { z } from 'zod';
import type { Preference } from '../../database/preferences';

export const MESSAGE_NOTIFICATIONS_ENABLED: Preference<boolean> = {
  key: 'messageNotificationsEnabled',
  schema: z.boolean(),
  defaultValue: true,
};

export const MESSAGE_PREVIEWS_ENABLED: Preference<boolean> = {
  key: 'messagePreviewsEnabled',
  schema: z.boolean(),
  defaultValue: false,
};

export const COMPUTER_NOTIFICATIONS_ENABLED: Preference<boolean> = {
  key: 'computerNotificationsEnabled',
  schema: z.boolean(),
  defaultValue: true,
};
