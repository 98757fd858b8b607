import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestamptz } from '../database/columns';

/** Append-only, enforced by a trigger. It has no foreign keys, so that it outlives deleted rows. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** `<subject>.<past participle>`, such as `provider_link.removed`. */
    action: text().$type<`${string}.${string}`>().notNull(),
    actorId: uuid(),
    subjectId: uuid(),
    teamId: uuid(),
    createdAt: timestamptz().notNull(),
  },
  table => [index().on(table.actorId, table.createdAt), index().on(table.teamId, table.createdAt)],
);
