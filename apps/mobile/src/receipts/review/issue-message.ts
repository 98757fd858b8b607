import {
  applyCurrencyScale,
  findAmbiguousValues,
  findCurrency,
  fitsDecimalCount,
  receiptIssueSchema,
} from '@wardroom/contracts/receipts';
import type { FieldError } from 'react-hook-form';
import { i18n } from '../../i18n/i18n';

/** Suggests both values of `1,200` or `1.200`, unless the currency would reject the decimal one. */
function getAmbiguityMessage(text: string, currencyCode: string): string | undefined {
  const values = findAmbiguousValues(text);
  // Validation is asynchronous, so the error outlasts a corrected `text` by one render.
  if (!values) return undefined;
  const { integer, decimal } = values;
  const currency = findCurrency(currencyCode);
  if (currency && !fitsDecimalCount(decimal, currency.decimalCount)) {
    return i18n.t('receipts.issues.amountAmbiguousInteger', { integer });
  }
  return i18n.t('receipts.issues.amount_ambiguous', {
    integer,
    decimal: applyCurrencyScale(decimal, currencyCode),
  });
}

/** Maps a validation issue to the user's words. An amount's message also needs its text and currency. */
export function getIssueMessage(
  error: FieldError | undefined,
  text = '',
  currency = '',
): string | undefined {
  if (!error) return undefined;
  const issue = receiptIssueSchema.safeParse(error.message).data;
  switch (issue) {
    case undefined:
      return i18n.t('errors.invalid_request');
    case 'amount_ambiguous':
      return getAmbiguityMessage(text, currency);
    case 'amount_has_excess_decimals':
      return i18n.t('receipts.issues.amount_has_excess_decimals', {
        currency,
        count: findCurrency(currency)?.decimalCount ?? 0,
      });
    default:
      return i18n.t(`receipts.issues.${issue}`, { currency });
  }
}
