import type { Alert, Computer } from '@wardroom/contracts/computers';
import { TEAM_MANAGER_ROLES } from '@wardroom/contracts/teams';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import type { Executor } from '../../../infrastructure/database/connection';
import type { ServerContext } from '../../context';
import { selectTeamIds } from '../../discovery/contacts';
import { requireTeamRole } from '../../teams/membership';
import { requireControlRole, type ComputerRequest } from '../computer-rows';
import { publishAlerts } from '../events';
import {
  changeComputer,
  publishRevision,
  recordComputerAudit,
  recordComputerEvent,
} from '../locked-computer';
import { alerts, providerLinks } from '../tables';
import { isOpen, loadAlerts } from './alert-views';

interface AlertRequest {
  alertId: string;
  userId: string;
}

function matchUserTeams(executor: Executor, userId: string): SQL {
  return inArray(providerLinks.teamId, selectTeamIds(executor, userId));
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
  return changeComputer(context, request, async (locked, { role }) => {
    requireControlRole(role);
    if (locked.computer.isSilenced === isSilenced) return;
    const kind = isSilenced ? 'silenced' : 'unsilenced';
    await publishRevision(locked, { isSilenced });
    await recordComputerEvent(locked, kind, request.userId);
    await recordComputerAudit(locked, `computer.${kind}`, request.userId);
  });
}
