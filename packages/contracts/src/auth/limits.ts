import { DAY_MS, MINUTE_MS, SECOND_MS } from '../common';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 30 * DAY_MS;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const SIGN_IN_CODE_RESEND_DELAY_MS = 30 * SECOND_MS;
export const SIGN_IN_CODES_PER_EMAIL_PER_HOUR = 10;
export const SIGN_IN_MAX_FAILURE_COUNT = 5;
export const SIGN_IN_LOCK_DURATION_MS = 15 * MINUTE_MS;
export const DEVICE_NAME_LENGTH = { min: 1, max: 80 };
