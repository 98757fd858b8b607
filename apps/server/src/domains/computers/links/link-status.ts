import { canManageProviderLink, type ProviderLink } from '@wardroom/contracts/computers';
import type { TeamRole } from '@wardroom/contracts/teams';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../../infrastructure/database/connection';
import type { ProviderError } from '../providers/provider-error';
import { providerLinks, type ProviderLinkRow } from '../tables';

export type LinkStatusColumns = Pick<ProviderLinkRow, 'failureReason' | 'untrustedFingerprint'>;

export const OK_LINK_STATUS: LinkStatusColumns = {
  failureReason: null,
  untrustedFingerprint: null,
};

export function toFailingLinkStatus({ reason, details }: ProviderError): LinkStatusColumns {
  return { failureReason: reason, untrustedFingerprint: details.fingerprint ?? null };
}

export async function findLink(
  executor: Executor,
  teamId: string,
): Promise<ProviderLinkRow | undefined> {
  const [link] = await executor
    .select()
    .from(providerLinks)
    .where(eq(providerLinks.teamId, teamId));
  return link;
}

/** The part of `link` that a team member with `role` may see. */
export function toProviderLink(link: ProviderLinkRow, role: TeamRole): ProviderLink {
  const canManage = canManageProviderLink(role);
  return {
    status: link.failureReason ? 'failing' : 'ok',
    failureReason: link.failureReason,
    lastSuccessAt: link.lastSuccessAt.toISOString(),
    isRefreshing: link.isRefreshRequested,
    endpoint: canManage ? link.endpoint : null,
    untrustedFingerprint: canManage ? link.untrustedFingerprint : null,
  };
}
