import { z } from 'zod';
import type { Preference } from '../../database/preferences';

export const APP_LOCK_ENABLED: Preference<boolean> = {
  key: 'appLockEnabled',
  schema: z.boolean(),
  defaultValue: false,
};
