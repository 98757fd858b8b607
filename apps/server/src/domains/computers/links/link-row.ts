import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../context';
import { encryptText } from '../../../infrastructure/encryption/text-cipher';
import type { ProviderCredentials } from '../providers/provider';
import type { ProviderLinkRow } from '../tables';
import { OK_LINK_STATUS } from './link-status';

/** The row of a link whose credentials have just passed their test. */
export function createLinkRow(
  { keyring, clock }: ServerContext,
  teamId: string,
  { endpoint, token, pinnedFingerprint }: Omit<ProviderCredentials, 'kind'>,
): ProviderLinkRow {
  const id = randomUUID();
  const now = clock.now();
  return {
    id,
    teamId,
    endpoint,
    pinnedFingerprint,
    encryptedToken: encryptText(keyring, token, id),
    ...OK_LINK_STATUS,
    lastSuccessAt: now,
    lastViewedAt: now,
    isRefreshRequested: false,
    isPolling: false,
    pollStartedAt: now,
    nextPollAt: now,
  };
}
