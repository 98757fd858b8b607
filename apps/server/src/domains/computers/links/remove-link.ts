import { LINK_MANAGER_ROLES } from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import type { ServerContext } from '../../context';
import type { Executor } from '../../../infrastructure/database/connection';
import { lockTeam, requireTeamRole } from '../../teams/membership';
import { notifyComputersChanged } from '../events';
import { providerLinks } from '../tables';
import type { LinkRequest } from './save-link';

/** Deletes the team's link, if it has one, with its token, computers and activity. */
export async function deleteLink(
  transaction: Executor,
  { teamId, userId }: LinkRequest,
  now: Date,
): Promise<void> {
  const [link] = await transaction
    .delete(providerLinks)
    .where(eq(providerLinks.teamId, teamId))
    .returning({ id: providerLinks.id });
  if (!link) return;
  await recordAuditEvent(transaction, {
    action: 'provider_link.removed',
    actorId: userId,
    subjectId: link.id,
    teamId,
    createdAt: now,
  });
  await notifyComputersChanged(transaction, teamId);
}

export function removeProviderLink(
  { database, clock }: ServerContext,
  request: LinkRequest,
): Promise<void> {
  return database.transaction(async transaction => {
    await lockTeam(transaction, request.teamId);
    await requireTeamRole(transaction, request.teamId, request.userId, LINK_MANAGER_ROLES);
    await deleteLink(transaction, request, clock.now());
  });
}
