import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../common';

export const COMPUTER_POLL_INTERVAL_MS = 30 * SECOND_MS;
export const COMPUTERS_PER_TEAM_MAX_COUNT = 5000;
/** From this length on, the server caches a list, and the app polls only its metrics. */
export const LONG_LIST_MIN_COUNT = 200;
export const COMPUTER_NAME_MAX_LENGTH = 100;
export const HIDDEN_COMPUTER_RETENTION_MS = 30 * DAY_MS;

export const ACTION_TIMEOUT_MS = 5 * MINUTE_MS;
export const TIMEOUT_RECOVERY_MS = 2 * MINUTE_MS;
/** For this long after an action did not finish, it can complete late, and a Stop can be forced. */
export const UNFINISHED_ACTION_WINDOW_MS = 30 * MINUTE_MS;
export const FAILURE_REASON_MAX_LENGTH = 200;
export const ACTIVITY_PAGE_SIZE = 20;
export const ACTIVITY_RETENTION_MS = 90 * DAY_MS;

export const CPU_AVERAGE_INTERVAL_MS = 5 * MINUTE_MS;
export const SPARKLINES_MAX_COUNT = 50;
export const IDLE_CPU_PCT = 5;
export const IDLE_DURATION_MS = 2 * HOUR_MS;

export const LINK_ALERT_DELAY_MS = 2 * MINUTE_MS;
export const ALERT_MAILS_PER_HOUR = 3;

export const LINKS_PER_TEAM_MAX_COUNT = 10;
export const LINK_NAME_LENGTH = { min: 1, max: 40 };
export const LINK_ATTEMPTS_PER_HOUR = 30;
export const PROVIDER_ENDPOINT_LENGTH = { min: 1, max: 2000 };
export const PROVIDER_TOKEN_MAX_LENGTH = 4000;
