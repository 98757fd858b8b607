import {
  canManageProviderLink,
  LINK_ALERT_DELAY_MS,
  type LinkFailureReason,
  type ProviderLink,
} from '@wardroom/contracts/computers';
import type { TeamRole } from '@wardroom/contracts/teams';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { addMilliseconds } from '../../infrastructure/clock';
import type { Executor } from '../../infrastructure/database/connection';
import { notifyComputersChanged } from './events';
import { computers, providerLinks, type ProviderLinkRow } from './tables';

export function listLinks(executor: Executor, teamId: string): Promise<ProviderLinkRow[]> {
  return executor.select().from(providerLinks).where(eq(providerLinks.teamId, teamId));
}

/** A transaction locks a link after its team and before its computers. */
export async function lockLink(
  transaction: Executor,
  linkId: string,
): Promise<ProviderLinkRow | undefined> {
  const [link] = await transaction
    .select()
    .from(providerLinks)
    .where(eq(providerLinks.id, linkId))
    .for('no key update');
  return link;
}

export async function updateLink(
  executor: Executor,
  linkId: string,
  changes: Partial<ProviderLinkRow>,
): Promise<void> {
  await executor.update(providerLinks).set(changes).where(eq(providerLinks.id, linkId));
}

/** Requires the link's lock. */
export async function markLinkFailing(
  transaction: Executor,
  link: ProviderLinkRow,
  { reason, details }: { reason: LinkFailureReason; details?: { fingerprint?: string } },
  now: Date,
): Promise<void> {
  await updateLink(transaction, link.id, {
    failureReason: reason,
    untrustedFingerprint: details?.fingerprint ?? null,
    failureAlertAt: link.failureReason
      ? link.failureAlertAt
      : addMilliseconds(now, LINK_ALERT_DELAY_MS),
  });
  if (link.failureReason === reason) return;
  // Missing data is not idle.
  const revision = sql`${computers.revision} + 1`;
  await transaction
    .update(computers)
    .set({ idleSince: null, revision, publishedRevision: revision })
    .where(and(eq(computers.linkId, link.id), isNotNull(computers.idleSince)));
  await notifyComputersChanged(transaction, link.teamId);
}

/** The part of `link` that a team member with `role` may see. */
export function toProviderLink(link: ProviderLinkRow, role: TeamRole): ProviderLink {
  const canManage = canManageProviderLink(role);
  return {
    id: link.id,
    kind: link.kind,
    name: link.name,
    region: link.region,
    computerCount: link.computerCount,
    status: link.failureReason ? 'failing' : 'ok',
    failureReason: link.failureReason,
    isSecretDestroyed: link.encryptedToken === null,
    isViewOnly: link.isViewOnly,
    isMetricsEnabled: link.isMetricsEnabled,
    lastSuccessAt: link.lastSuccessAt.toISOString(),
    isRefreshing: link.isRefreshRequested,
    endpoint: canManage ? link.endpoint : null,
    accessKeyId: canManage ? link.accessKeyId : null,
    untrustedFingerprint: canManage ? link.untrustedFingerprint : null,
  };
}
