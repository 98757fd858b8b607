import { DAY_MS } from '../common';

export const DISCOVER_PAGE_SIZE = 30;
export const DISCOVER_SEARCH_LENGTH = { min: 0, max: 100 };
export const BIO_LENGTH = { min: 0, max: 80 };
export const REQUEST_NOTE_LENGTH = { min: 0, max: 200 };
export const REQUEST_LIFETIME_DAYS = 14;
export const REQUEST_LIFETIME_MS = REQUEST_LIFETIME_DAYS * DAY_MS;
export const PENDING_REQUESTS_PER_DAY = 20;
export const REPORT_COMMENT_LENGTH = { min: 0, max: 1000 };
export const REPORTS_PER_DAY = 20;
export const REPORTED_TEXT_RETENTION_MS = 90 * DAY_MS;
