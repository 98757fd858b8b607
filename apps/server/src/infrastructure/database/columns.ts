import { customType, timestamp, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

// Column builders are named after their SQL type, as Drizzle's own are.

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** In byte order, the values that share a prefix are one range of an index. */
export const byteOrderedText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** Millisecond precision, so that a value survives a round trip through a JavaScript `Date`. */
export function timestamptz(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
