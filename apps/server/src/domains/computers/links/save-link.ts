import { HOUR_MS } from '@wardroom/contracts/common';
import {
  COMPUTERS_PER_TEAM_MAX_COUNT,
  getDefaultEndpoint,
  LINK_ATTEMPTS_PER_HOUR,
  LINK_MANAGER_ROLES,
  LINKS_PER_TEAM_MAX_COUNT,
  type ProviderLink,
  type ProviderLinkInput,
} from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import { AppError } from '../../../infrastructure/app-error';
import { recordAuditEvent } from '../../../infrastructure/audit/audit-log';
import type { Executor } from '../../../infrastructure/database/connection';
import type { Keyring } from '../../../infrastructure/encryption/keyring';
import { encryptText } from '../../../infrastructure/encryption/text-cipher';
import { normalizeEndpoint } from '../../../infrastructure/http/endpoint-policy';
import { enforceRateLimit } from '../../../infrastructure/rate-limits/rate-limits';
import type { ServerContext } from '../../context';
import { lockTeam, requireTeamRole } from '../../teams/membership';
import { notifyComputersChanged } from '../events';
import { listLinks, toProviderLink } from '../link-rows';
import { applyListing } from '../polling/apply-listing';
import { fetchListing, type ConfirmedListing } from '../polling/fetch-listing';
import { createProviderConnection } from '../providers/adapters';
import type { ProviderCredentials } from '../providers/provider';
import { requireProviderResult } from '../providers/provider-error';
import { providerLinks, type ProviderLinkRow } from '../tables';
import { dropCredentials, readCredentials } from './provider-cache';
import { deleteReplacedComputers } from './replaced-computers';

/** These select where a secret is sent, so a stored secret is valid for their stored values only. */
const DESTINATION_KEYS = ['kind', 'endpoint', 'region', 'accessKeyId'] as const;

export interface LinkRequest {
  teamId: string;
  linkId: string;
  userId: string;
}

interface LinkInput extends Pick<ProviderLinkRow, 'name' | (typeof DESTINATION_KEYS)[number]> {
  token?: string;
  fingerprint?: string;
  isMetricsEnabled?: boolean;
  replaceComputers?: boolean;
}

interface LinkChange {
  storedLink: ProviderLinkRow | undefined;
  otherLinks: ProviderLinkRow[];
  credentials: Required<ProviderCredentials>;
  /** False when the secret and its destination are the stored ones. */
  hasNewSecret: boolean;
}

/** Gives every kind of provider the same fields. */
function normalizeInput(body: ProviderLinkInput): LinkInput {
  const input =
    body.kind === 'ec2'
      ? { ...body, token: body.secretAccessKey }
      : { ...body, region: null, accessKeyId: null, isMetricsEnabled: true };
  const endpoint = body.endpoint ?? getDefaultEndpoint(body.kind, input.region) ?? '';
  return { ...input, endpoint: normalizeEndpoint(endpoint) };
}

/** Merges `input` with the stored link, and checks what needs no provider request. */
async function prepareChange(
  executor: Executor,
  keyring: Keyring,
  { teamId, linkId }: LinkRequest,
  input: LinkInput,
): Promise<LinkChange> {
  const links = await listLinks(executor, teamId);
  const storedLink = links.find(link => link.id === linkId);
  const otherLinks = links.filter(link => link !== storedLink);
  if (otherLinks.length >= LINKS_PER_TEAM_MAX_COUNT)
    throw new AppError('provider_link_limit_reached', `team ${teamId} has ${links.length} links`);

  const isSameDestination =
    storedLink && DESTINATION_KEYS.every(key => storedLink[key] === input[key]);
  const stored = isSameDestination ? readCredentials(keyring, storedLink) : null;
  const { kind, endpoint, region, accessKeyId, token = stored?.token } = input;
  if (!token)
    throw new AppError('provider_secret_required', `link ${linkId} has no secret for ${endpoint}`);
  // Entering the secret again is how an owner returns from a pinned certificate to a trusted CA.
  const pinnedFingerprint =
    input.fingerprint ?? (input.token ? null : stored?.pinnedFingerprint) ?? null;
  return {
    storedLink,
    otherLinks,
    credentials: { kind, endpoint, region, accessKeyId, token, pinnedFingerprint },
    hasNewSecret: token !== stored?.token,
  };
}

async function testCredentials(
  context: ServerContext,
  { linkId, userId }: LinkRequest,
  credentials: ProviderCredentials,
): Promise<{ listing: ConfirmedListing; isViewOnly: boolean }> {
  const limit = {
    key: `link-attempts:${userId}`,
    maxCount: LINK_ATTEMPTS_PER_HOUR,
    windowMs: HOUR_MS,
  };
  await enforceRateLimit(context.database, limit, context.clock.now());

  const connection = createProviderConnection(context, credentials);
  try {
    const link = { id: linkId, kind: credentials.kind };
    const listing = await requireProviderResult(fetchListing(context, connection, link));
    return { listing, ...(await requireProviderResult(connection.checkAccess(listing))) };
  } finally {
    await connection.close();
  }
}

function requireComputerCapacity({ otherLinks }: LinkChange, listing: ConfirmedListing): void {
  const computerCount = otherLinks.reduce(
    (total, link) => total + link.computerCount,
    listing.computers.length,
  );
  if (computerCount > COMPUTERS_PER_TEAM_MAX_COUNT)
    throw new AppError('computer_limit_reached', `the team would have ${computerCount} computers`);
}

/** Tests the link, then creates or edits it. */
export async function linkProvider(
  context: ServerContext,
  request: LinkRequest,
  body: ProviderLinkInput,
): Promise<ProviderLink> {
  const { database, keyring, clock } = context;
  const { teamId, linkId, userId } = request;
  await requireTeamRole(database, teamId, userId, LINK_MANAGER_ROLES);
  const input = normalizeInput(body);
  const testedChange = await prepareChange(database, keyring, request, input);
  const { listing, isViewOnly } = await testCredentials(context, request, testedChange.credentials);

  return database.transaction(async transaction => {
    await lockTeam(transaction, teamId);
    // The owner, the links and the stored secret may all have changed during the test.
    const role = await requireTeamRole(transaction, teamId, userId, LINK_MANAGER_ROLES);
    const change = await prepareChange(transaction, keyring, request, input);
    if (change.credentials.token !== testedChange.credentials.token)
      throw new AppError('provider_secret_required', `the secret of link ${linkId} was replaced`);
    requireComputerCapacity(change, listing);

    const { storedLink, hasNewSecret } = change;
    const { token, ...destination } = change.credentials;
    const now = clock.now();
    const columns = {
      ...destination,
      name: input.name,
      encryptedToken: encryptText(keyring, token, linkId),
      tokenOwnerId: input.token ? userId : storedLink?.tokenOwnerId,
      credentialsVersion: (storedLink?.credentialsVersion ?? 0) + 1,
      isViewOnly,
      isMetricsEnabled: input.isMetricsEnabled,
      nextReadAt: now,
    };
    const [link] = await transaction
      .insert(providerLinks)
      .values({ ...columns, id: linkId, teamId, lastSuccessAt: now })
      .onConflictDoUpdate({
        target: providerLinks.id,
        set: columns,
        setWhere: eq(providerLinks.teamId, teamId),
      })
      .returning();
    if (!link) throw new AppError('not_found', `team ${teamId} has no link ${linkId}`);

    if (storedLink) await dropCredentials(transaction, storedLink);
    if (storedLink && hasNewSecret)
      await deleteReplacedComputers(transaction, storedLink, input, listing, now);
    const listedLink = await applyListing(context, transaction, link, listing);
    await recordAuditEvent(transaction, {
      action: 'provider_link.saved',
      actorId: userId,
      subjectId: linkId,
      teamId,
      createdAt: now,
    });
    await notifyComputersChanged(transaction, teamId);
    return toProviderLink(listedLink, role);
  });
}
