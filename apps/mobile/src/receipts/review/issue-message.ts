import { findCurrency, receiptIssueSchema } from '@wardroom/contracts/receipts';
import type { FieldError } from 'react-hook-form';
import { i18n } from '../../i18n/i18n';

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
      return i18n.t('receipts.issues.amount_ambiguous', {
        whole: text.replace(',', ''),
        decimal: text.replace(',', '.'),
      });
    case 'amount_has_excess_decimals':
      return i18n.t('receipts.issues.amount_has_excess_decimals', {
        currency,
        count: findCurrency(currency)?.decimalCount ?? 0,
      });
    default:
      return i18n.t(`receipts.issues.${issue}`);
  }
}
