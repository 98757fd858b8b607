import type { Alert } from '@wardroom/contracts/computers';
import { and, desc, eq, isNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import { matchAnyId } from '../../../infrastructure/database/rows';
import { publicProfileColumns, users } from '../../account/tables';
import { teams } from '../../teams/tables';
import { compareByName, computerName } from '../computer-views';
import { alertComputers, alerts, computers, providerLinks } from '../tables';

const ALERT_MAX_COUNT = 200;

export const isOpen = and(isNull(alerts.acknowledgedAt), isNull(alerts.resolvedAt));

/** The newest alerts that match `condition`, which may refer to the alert's link. */
export async function loadAlerts(executor: Executor, condition: SQL | undefined): Promise<Alert[]> {
  const rows = await executor
    .select({
      alert: alerts,
      linkName: providerLinks.name,
      teamId: teams.id,
      teamName: teams.name,
      acknowledgedBy: publicProfileColumns,
    })
    .from(alerts)
    .innerJoin(providerLinks, eq(providerLinks.id, alerts.linkId))
    .innerJoin(teams, eq(teams.id, providerLinks.teamId))
    .leftJoin(users, eq(users.id, alerts.acknowledgedById))
    .where(condition)
    .orderBy(desc(alerts.raisedAt), alerts.id)
    .limit(ALERT_MAX_COUNT);
  const alertIds = rows.map(({ alert }) => alert.id);
  const computerRows = await executor
    .select({
      alertId: alertComputers.alertId,
      computer: { id: computers.id, name: computerName, isResolved: alertComputers.isResolved },
    })
    .from(alertComputers)
    .innerJoin(computers, eq(computers.id, alertComputers.computerId))
    .where(matchAnyId(alertComputers.alertId, alertIds));

  return rows.map(({ alert, ...names }) => ({
    ...names,
    id: alert.id,
    kind: alert.kind,
    linkId: alert.linkId,
    node: alert.node,
    computers: computerRows
      .filter(({ alertId }) => alertId === alert.id)
      .map(({ computer }) => computer)
      .sort(compareByName),
    raisedAt: alert.raisedAt.toISOString(),
    acknowledgedAt: alert.acknowledgedAt?.toISOString() ?? null,
    resolvedAt: alert.resolvedAt?.toISOString() ?? null,
  }));
}
