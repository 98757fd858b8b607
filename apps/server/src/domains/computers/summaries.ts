import type { ComputerSummary } from '@wardroom/contracts/computers';
import { and, count, eq, exists, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../infrastructure/database/connection';
import { teamMembers } from '../teams/tables';
import { alertComputers, alerts, computers, providerLinks } from './tables';

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) FILTER (WHERE ${condition})`.mapWith(Number);
}

export function listComputerSummaries(
  executor: Executor,
  userId: string,
): Promise<ComputerSummary[]> {
  const openAlerts = executor
    .select()
    .from(alertComputers)
    .innerJoin(alerts, and(eq(alerts.id, alertComputers.alertId), isNull(alerts.acknowledgedAt)))
    .where(and(eq(alertComputers.computerId, computers.id), eq(alertComputers.isResolved, false)));
  return executor
    .select({
      teamId: providerLinks.teamId,
      computerCount: count(computers.id),
      runningCount: countWhere(eq(computers.state, 'running')),
      problemCount: countWhere(or(eq(computers.state, 'error'), exists(openAlerts))),
      hasFailingLink: sql<boolean>`bool_or(${providerLinks.failureReason} IS NOT NULL)`,
    })
    .from(teamMembers)
    .innerJoin(providerLinks, eq(providerLinks.teamId, teamMembers.teamId))
    .leftJoin(computers, and(eq(computers.linkId, providerLinks.id), isNull(computers.hiddenAt)))
    .where(eq(teamMembers.userId, userId))
    .groupBy(providerLinks.teamId);
}
