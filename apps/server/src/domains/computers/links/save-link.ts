import { HOUR_MS } from '@wardroom/contracts/common';
import {
  LINK_ATTEMPTS_PER_HOUR,
  LINK_MANAGER_ROLES,
  type ProviderLink,
  type ProviderLinkInput,
} from '@wardroom/contracts/computers';
import { and, eq, ne } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import type { ServerContext } from '../../context';
import { decryptText } from '../../../infrastructure/encryption/text-cipher';
import { enforceRateLimit } from '../../../infrastructure/rate-limits/rate-limits';
import { lockTeam, requireTeamRole } from '../../teams/membership';
import { notifyComputersChanged } from '../events';
import { applyListing } from '../polling/apply-listing';
import { fetchListing, type TimedListing } from '../polling/fetch-listing';
import { schedulePoll } from '../polling/schedule';
import { normalizeEndpoint } from '../../../infrastructure/http/endpoint-policy';
import { createProviderConnection } from '../providers/adapters';
import type { ProviderCredentials } from '../providers/provider';
import { isProxmoxToken } from '../providers/proxmox/adapter';
import { requireProviderResult } from '../providers/provider-error';
import { providerLinks } from '../tables';
import { createLinkRow } from './link-row';
import { findLink, toProviderLink } from './link-status';

export interface LinkRequest {
  teamId: string;
  userId: string;
}

async function testCredentials(
  context: ServerContext,
  { teamId, userId }: LinkRequest,
  credentials: Omit<ProviderCredentials, 'kind'>,
): Promise<TimedListing> {
  const limit = {
    key: `link-attempts:${userId}`,
    maxCount: LINK_ATTEMPTS_PER_HOUR,
    windowMs: HOUR_MS,
  };
  await enforceRateLimit(context.database, limit, context.clock.now());

  const connection = createProviderConnection(context, {
    ...credentials,
    kind: isProxmoxToken(credentials.token) ? 'proxmox' : 'wardroom',
  });
  try {
    return await requireProviderResult(fetchListing(context, connection, teamId));
  } finally {
    await connection.close();
  }
}

async function testAndSaveLink(
  context: ServerContext,
  request: LinkRequest,
  credentials: Omit<ProviderCredentials, 'kind'>,
): Promise<ProviderLink> {
  const { teamId, userId } = request;
  const listing = await testCredentials(context, request, credentials);
  const link = createLinkRow(context, teamId, credentials);
  const now = context.clock.now();

  return context.database.transaction(async transaction => {
    await lockTeam(transaction, teamId);
    // The team may have changed owner during the test.
    const role = await requireTeamRole(transaction, teamId, userId, LINK_MANAGER_ROLES);
    // At another endpoint the same ids name other computers, so the cached ones are deleted.
    await transaction
      .delete(providerLinks)
      .where(and(eq(providerLinks.teamId, teamId), ne(providerLinks.endpoint, link.endpoint)));
    await transaction
      .insert(providerLinks)
      .values(link)
      .onConflictDoUpdate({ target: providerLinks.teamId, set: link });
    await applyListing(transaction, teamId, listing, now);
    await schedulePoll(transaction, link, now);
    await recordAuditEvent(transaction, {
      action: 'provider_link.saved',
      actorId: userId,
      subjectId: link.id,
      teamId,
      createdAt: now,
    });
    await notifyComputersChanged(transaction, teamId);
    return toProviderLink(link, role);
  });
}

export async function linkProvider(
  context: ServerContext,
  request: LinkRequest,
  { endpoint, token, fingerprint }: ProviderLinkInput,
): Promise<ProviderLink> {
  await requireTeamRole(context.database, request.teamId, request.userId, LINK_MANAGER_ROLES);
  return testAndSaveLink(context, request, {
    endpoint: normalizeEndpoint(endpoint),
    token,
    pinnedFingerprint: fingerprint ?? null,
  });
}

export async function trustCertificate(
  context: ServerContext,
  request: LinkRequest,
  fingerprint: string,
): Promise<ProviderLink> {
  await requireTeamRole(context.database, request.teamId, request.userId, LINK_MANAGER_ROLES);
  const link = await findLink(context.database, request.teamId);
  if (!link) throw new AppError('not_found', `team ${request.teamId} has no provider link`);
  return testAndSaveLink(context, request, {
    endpoint: link.endpoint,
    token: decryptText(context.keyring, link.encryptedToken, link.id),
    pinnedFingerprint: fingerprint,
  });
}
