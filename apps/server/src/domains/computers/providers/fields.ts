import { isIP } from 'node:net';
import {
  COMPUTER_NAME_MAX_LENGTH,
  COMPUTERS_PER_TEAM_MAX_COUNT,
  FAILURE_REASON_MAX_LENGTH,
  PRICE_MAX_DECIMAL_COUNT,
  type ComputerAddress,
} from '@wardroom/contracts/computers';
import Big from 'big.js';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

// A provider's responses are untrusted. A malformed optional field becomes null, so that it affects
// no other field or computer. `default` handles a missing one, for which `catch` is far slower.

const POSTGRES_INTEGER_MAX = 2 ** 31 - 1;
const ADDRESS_MAX_COUNT = 8;
const PRIVATE_ADDRESS_RANGES = ['private', 'uniqueLocal', 'carrierGradeNat'];
const LOCAL_ADDRESS_RANGES = ['loopback', 'linkLocal', 'unspecified'];

/** One line of at most `maxLength` characters, without control or direction-changing characters. */
function sanitizeText(text: string, maxLength: number): string | null {
  const line = text.replace(/[\p{Cc}\p{Cf}\p{Cs}\s]+/gu, ' ').trim();
  // A code point takes at most two UTF-16 units.
  const characters = Array.from(line.slice(0, 2 * maxLength + 1));
  if (characters.length <= maxLength) return line || null;
  return `${characters.slice(0, maxLength - 1).join('')}…`;
}

function createOptionalTextSchema(maxLength: number): z.ZodType<string | null> {
  return z
    .string()
    .transform(text => sanitizeText(text, maxLength))
    .default(null)
    .catch(null);
}

export const nameSchema = createOptionalTextSchema(COMPUTER_NAME_MAX_LENGTH);
export const failureReasonSchema = createOptionalTextSchema(FAILURE_REASON_MAX_LENGTH);

/** Printable ASCII. It becomes a path segment, so it must not consist of dots alone. */
export const providerIdSchema = z.string().regex(/^(?!\.+$)[ -~]{1,300}$/);

/** A number that is not negative, possibly written as a string. */
export const quantitySchema = z
  .union([z.number(), z.string().min(1).transform(Number)])
  .pipe(z.number().nonnegative().max(Number.MAX_SAFE_INTEGER))
  .nullable()
  .default(null)
  .catch(null);

export const uptimeSchema = quantitySchema.transform(seconds =>
  seconds === null || seconds > POSTGRES_INTEGER_MAX ? null : Math.floor(seconds),
);

/** Rounded, because DigitalOcean sends 0.00744 as 0.00743999984115362. */
export const priceAmountSchema = quantitySchema.transform(amount =>
  amount === null ? null : new Big(amount).round(PRICE_MAX_DECIMAL_COUNT).toFixed(),
);

/** Keeps the IP addresses that another machine can reach, the public ones first. */
export function toAddresses(values: unknown[]): ComputerAddress[] {
  return [...new Set(values)]
    .flatMap(address => {
      if (typeof address !== 'string' || !isIP(address) || address.includes('%')) return [];
      const range = ipaddr.process(address).range();
      if (LOCAL_ADDRESS_RANGES.includes(range)) return [];
      return { address, isPublic: !PRIVATE_ADDRESS_RANGES.includes(range) };
    })
    .sort((first, second) => Number(second.isPublic) - Number(first.isPublic))
    .slice(0, ADDRESS_MAX_COUNT);
}

export function formatGpu(model: string | null, count: number | null): string | null {
  return model && count && count > 1 ? `${count} × ${model}` : model;
}

/** `used` as a percentage of `total`, to one decimal and at most 100. */
export function toPercent(used: number | null, total: number | null): number | null {
  if (used === null || !total) return null;
  return Math.min(100, Math.round((used / total) * 1000) / 10);
}

export const percentSchema = quantitySchema.transform(percent => toPercent(percent, 100));

/** Returns the rows that match `rowSchema`. */
export function parseRows<Row>(rowSchema: z.ZodType<Row>, rows: unknown[]): Row[] {
  return rows.flatMap(row => {
    const result = rowSchema.safeParse(row);
    return result.success ? [result.data] : [];
  });
}

/** Bounds the rows that one response can make the server parse. */
export const rowsSchema = z.array(z.unknown()).max(4 * COMPUTERS_PER_TEAM_MAX_COUNT);
