import { SECOND_MS } from '../common';

export const RECEIPT_READS_PER_DAY = 100;
export const RECEIPT_READ_TIMEOUT_MS = 60 * SECOND_MS;
export const RECEIPT_SYNC_PAGE_SIZE = 500;
export const RECEIPT_EXPORTS_PER_HOUR = 60;
export const PDF_MAX_PAGE_COUNT = 10;
export const PDF_RENDER_TIMEOUT_MS = 30 * SECOND_MS;
export const NOTE_LENGTH = { min: 0, max: 500 };
export const MERCHANT_LENGTH = { min: 0, max: 120 };
export const LINE_ITEM_DESCRIPTION_LENGTH = { min: 1, max: 200 };
export const LINE_ITEM_MAX_COUNT = 200;
export const AMOUNT_MAX_INTEGER_DIGITS = 12;
export const QUANTITY_MAX_DECIMALS = 4;
/** The length of a typed amount, with its separators and currency symbol. */
export const AMOUNT_MAX_LENGTH = 32;
export const EARLIEST_RECEIPT_DATE = '1900-01-01';
