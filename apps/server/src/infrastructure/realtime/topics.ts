import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Executor } from '../database/connection';

const IDS_PER_NOTIFICATION = 150;

/** A PostgreSQL NOTIFY channel whose JSON payloads hold ids and no content, and stay under 8,000 bytes. */
export interface Topic<Payload> {
  channel: string;
  payloadSchema: z.ZodType<Payload>;
}

export interface Subscription {
  channel: string;
  handleNotification(payload: string): void | Promise<void>;
}

/** Returns chunks of `ids` that each fit in one payload. */
export function splitIds(ids: string[]): string[][] {
  const chunks = [];
  for (let offset = 0; offset < ids.length; offset += IDS_PER_NOTIFICATION)
    chunks.push(ids.slice(offset, offset + IDS_PER_NOTIFICATION));
  return chunks;
}

/** Reaches every server instance, this one included. In a transaction, it is sent on commit. */
export async function publishToTopic<Payload>(
  executor: Executor,
  topic: Topic<Payload>,
  ...payloads: Payload[]
): Promise<void> {
  if (payloads.length === 0) return;
  const encodedPayloads = sql.param(payloads.map(payload => JSON.stringify(payload)));
  await executor.execute(
    sql`SELECT pg_notify(${topic.channel}, payload) FROM unnest(${encodedPayloads}::text[]) payload`,
  );
}

export function subscribeToTopic<Payload>(
  topic: Topic<Payload>,
  handler: (payload: Payload) => void | Promise<void>,
): Subscription {
  return {
    channel: topic.channel,
    handleNotification: payload => handler(topic.payloadSchema.parse(JSON.parse(payload))),
  };
}
