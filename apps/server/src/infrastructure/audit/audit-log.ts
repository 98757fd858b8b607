import type { Executor } from '../database/connection';
import { auditEvents } from './tables';

export type AuditEvent = typeof auditEvents.$inferInsert;

/** Call it in the transaction of the change that it records. */
export async function recordAuditEvent(executor: Executor, event: AuditEvent): Promise<void> {
  await executor.insert(auditEvents).values(event);
}
