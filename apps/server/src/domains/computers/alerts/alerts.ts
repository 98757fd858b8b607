import type { Alert, Computer } from '@wardroom/contracts/computers';
import { TEAM_MANAGER_ROLES } from '@wardroom/contracts/teams';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import type { Executor } from '../../../infrastructure/database/connection';
import type { ServerContext } from '../../context';
import { requireTeamRole } from '../../teams/membership';
import { teamMembers } from '../../teams/tables';
import { recordComputerEvent } from '../activity';
import {
  changeComputer,
  recordComputerAudit,
  requireControlRole,
  updateComputer,
  type ComputerRequest,
} from '../computer-rows';
import { alerts, providerLinks } from '../tables';
import { isOpen, loadAlerts, publishAlerts } from './alert-views';

interface AlertRequest {
  alertId: string;
  userId: string;
}

function matchUserTeams(executor: Executor, userId: string): SQL {
  const teamIds = executor
    .select({ teamId: teamMembers.teamId })
    .from(teamMembers)
    .where(eq(teamMembers.userId, userId));
  return inArray(providerLinks.teamId, teamIds);
}

export async function listOpenAlerts(
  executor: Executor,
  userId: string,
): Promise<{ alerts: Alert[] }> {
  return { alerts: await loadAlerts(executor, and(matchUserTeams(executor, userId), isOpen)) };
}

export async function getAlert(
  executor: Executor,
  { alertId, userId }: AlertRequest,
): Promise<Alert> {
  const [alert] = await loadAlerts(
    executor,
    and(eq(alerts.id, alertId), matchUserTeams(executor, userId)),
  );
  if (!alert) throw new AppError('not_found', `alert ${alertId} does not exist`);
  return alert;
}

/** An alert that is already acknowledged or resolved is returned unchanged. */
export function acknowledgeAlert(
  { database, clock }: ServerContext,
  request: AlertRequest,
): Promise<Alert> {
  const { alertId, userId } = request;
  return database.transaction(async transaction => {
    const { teamId } = await getAlert(transaction, request);
    await requireTeamRole(transaction, teamId, userId, TEAM_MANAGER_ROLES);
    const now = clock.now();
    const { rowCount } = await transaction
      .update(alerts)
      .set({ acknowledgedAt: now, acknowledgedById: userId })
      .where(and(eq(alerts.id, alertId), isOpen));
    if (rowCount === 1) {
      await publishAlerts(transaction, 'alert.updated', [alertId]);
      await recordAuditEvent(transaction, {
        action: 'alert.acknowledged',
        actorId: userId,
        subjectId: alertId,
        teamId,
        createdAt: now,
      });
    }
    return getAlert(transaction, request);
  });
}

export function silenceComputer(
  context: ServerContext,
  request: ComputerRequest,
  isSilenced: boolean,
): Promise<Computer> {
  const { computerId, userId: actorId } = request;
  return changeComputer(context, request, async (transaction, { computer, role }) => {
    requireControlRole(role);
    if (computer.isSilenced === isSilenced) return;
    const now = context.clock.now();
    const kind = isSilenced ? 'silenced' : 'unsilenced';
    await updateComputer(transaction, computer, { isSilenced }, now);
    await recordComputerEvent(transaction, { computerId, kind, actorId, occurredAt: now });
    await recordComputerAudit(transaction, computer, { action: `computer.${kind}`, actorId }, now);
  });
}
