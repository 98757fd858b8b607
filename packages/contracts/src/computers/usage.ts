import { z } from 'zod';
import { defineEndpoint, idSchema } from '../common';
import { findCurrency } from '../receipts';
import { teamRoleSchema } from '../teams';
import { PRICE_MAX_DECIMAL_COUNT, priceSchema } from './providers';

export const USAGE_RETENTION_MONTHS = 12;
const PRICE_MAX_INTEGER_DIGIT_COUNT = 9;

/** Days and months are UTC's, as on the providers' bills. */
const monthSchema = z.string().regex(/^2\d{3}-(0[1-9]|1[0-2])$/, 'must be YYYY-MM');

const usageTotalsSchema = z.object({
  runningMinutes: z.int(),
  /** Part of `runningMinutes`. */
  idleMinutes: z.int(),
  stoppedMinutes: z.int(),
  /** Time in which Wardroom did not observe the state. No cost includes it. */
  unknownMinutes: z.int(),
  /** One estimate for each currency, the largest amount first. Empty without a price. */
  costs: z.array(priceSchema),
});
export type UsageTotals = z.infer<typeof usageTotalsSchema>;

const dayUsageSchema = usageTotalsSchema.extend({ day: z.iso.date() });
export type DayUsage = z.infer<typeof dayUsageSchema>;

const computerUsageSchema = usageTotalsSchema.extend({
  id: idSchema,
  name: z.string(),
  /** The provider no longer lists it. */
  isRemoved: z.boolean(),
  isBilledWhileStopped: z.boolean(),
  /** The price that applies now: an admin's, or else `providerPrice`. */
  hourlyPrice: priceSchema.nullable(),
  providerPrice: priceSchema.nullable(),
  hasCustomPrice: z.boolean(),
  /** Null when stopping it would not have saved money. */
  idleCost: priceSchema.nullable(),
});
export type ComputerUsage = z.infer<typeof computerUsageSchema>;

const usageReportSchema = usageTotalsSchema.extend({
  month: monthSchema,
  /** From the current month back to the first one with usage. */
  availableMonths: z.array(monthSchema),
  role: teamRoleSchema,
  /** Every day of the month up to today. */
  days: z.array(dayUsageSchema),
  /** By currency in the order of `costs`, then by cost, then by running time. */
  computers: z.array(computerUsageSchema),
});
export type UsageReport = z.infer<typeof usageReportSchema>;

export const customPriceSchema = z.object({
  amount: z
    .string()
    .regex(
      new RegExp(
        `^\\d{1,${PRICE_MAX_INTEGER_DIGIT_COUNT}}(\\.\\d{1,${PRICE_MAX_DECIMAL_COUNT}})?$`,
      ),
    ),
  currency: z.string().refine(findCurrency, 'must be an ISO 4217 code'),
});

export const getUsageEndpoint = defineEndpoint({
  method: 'get',
  path: '/teams/{teamId}/usage',
  summary: "Get a month's running time and estimated cost, for the team or for one computer",
  isCompressed: true,
  params: z.object({ teamId: idSchema }),
  query: z.object({ month: monthSchema.optional(), computerId: idSchema.optional() }),
  response: usageReportSchema,
});

export const setComputerPriceEndpoint = defineEndpoint({
  method: 'put',
  path: '/computers/{computerId}/price',
  summary: "Set a computer's hourly price for all its usage, or return to the provider's with null",
  params: z.object({ computerId: idSchema }),
  body: z.object({ hourlyPrice: customPriceSchema.nullable() }),
});
