import { LINK_MANAGER_ROLES } from '@wardroom/contracts/computers';
import { and, eq } from 'drizzle-orm';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import type { Executor } from '../../../infrastructure/database/connection';
import type { ServerContext } from '../../context';
import { lockTeam, requireTeamRole } from '../../teams/membership';
import { notifyComputersChanged } from '../events';
import { providerLinks } from '../tables';
import { dropCredentials } from './provider-cache';
import type { LinkRequest } from './save-link';

/** Deletes one link of the team, or else all, with their computers. Resolves to their count. */
export async function deleteLinks(
  transaction: Executor,
  teamId: string,
  linkId?: string,
): Promise<number> {
  const links = await transaction
    .delete(providerLinks)
    .where(and(eq(providerLinks.teamId, teamId), linkId ? eq(providerLinks.id, linkId) : undefined))
    .returning();
  for (const link of links) await dropCredentials(transaction, link);
  return links.length;
}

/** Succeeds when the link is already removed. */
export function removeProviderLink(
  { database, clock }: ServerContext,
  { teamId, linkId, userId }: LinkRequest,
): Promise<void> {
  return database.transaction(async transaction => {
    await lockTeam(transaction, teamId);
    await requireTeamRole(transaction, teamId, userId, LINK_MANAGER_ROLES);
    if ((await deleteLinks(transaction, teamId, linkId)) === 0) return;
    await recordAuditEvent(transaction, {
      action: 'provider_link.removed',
      actorId: userId,
      subjectId: linkId,
      teamId,
      createdAt: clock.now(),
    });
    await notifyComputersChanged(transaction, teamId);
  });
}
