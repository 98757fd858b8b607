import {
  customPriceSchema,
  PRICE_MAX_DECIMAL_COUNT,
  type Price,
} from '@wardroom/contracts/computers';
import {
  findAmbiguousValues,
  hasOtherCurrencyMark,
  parseAmount,
} from '@wardroom/contracts/receipts';
import { z } from 'zod';
import { i18n } from '../../i18n/i18n';

function findAmountError({ amount, currency }: Price): string | null {
  if (hasOtherCurrencyMark(amount, currency))
    return i18n.t('usage.price.otherCurrency', { currency });
  const decimal = parseAmount(amount, currency);
  if (customPriceSchema.shape.amount.safeParse(decimal).success) return null;
  const ambiguousValues = decimal === null && findAmbiguousValues(amount);
  if (ambiguousValues) return i18n.t('usage.price.ambiguous', ambiguousValues);
  return i18n.t('usage.price.invalid', { count: PRICE_MAX_DECIMAL_COUNT });
}

/** Parses a price by the rules for a receipt's amount. An empty `amount` parses as null. */
export const priceInputSchema = z
  .object({ amount: z.string().trim(), currency: z.string() })
  .transform((input, context): Price | null => {
    const { amount, currency } = input;
    if (!amount) return null;
    const message = currency ? findAmountError(input) : i18n.t('usage.price.currencyRequired');
    if (message)
      context.addIssue({ code: 'custom', path: [currency ? 'amount' : 'currency'], message });
    return { amount: parseAmount(amount, currency) ?? amount, currency };
  });
