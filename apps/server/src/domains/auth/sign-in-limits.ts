import {
  SIGN_IN_CODES_PER_EMAIL_PER_HOUR,
  SIGN_IN_MAX_FAILURE_COUNT,
} from '@wardroom/contracts/auth';
import { HOUR_MS } from '@wardroom/contracts/common';
import ipaddr from 'ipaddr.js';
import type { Config } from '../../infrastructure/config/config';
import { computeKeyedHash } from '../../infrastructure/encryption/tokens';
import type { RateLimit } from '../../infrastructure/rate-limits/rate-limits';

/** An IPv6 subscriber can use any address of a /64, so the whole network counts as one client. */
function hashClientNetwork(config: Config, clientAddress: string): string {
  const address = ipaddr.parse(clientAddress);
  const network =
    address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : clientAddress;
  return computeKeyedHash(config.TOKEN_SECRET, 'client-network', network);
}

export function getEmailSendLimit(emailHash: string): RateLimit {
  return {
    key: `sign-in-code:email:${emailHash}`,
    maxCount: SIGN_IN_CODES_PER_EMAIL_PER_HOUR,
    windowMs: HOUR_MS,
  };
}

export function getClientSendLimit(config: Config, clientAddress: string): RateLimit {
  return {
    key: `sign-in-code:client:${hashClientNetwork(config, clientAddress)}`,
    maxCount: config.SIGN_IN_CODES_PER_IP_PER_HOUR,
    windowMs: HOUR_MS,
  };
}

/** The lock counts per e-mail address. This limit stops one client from guessing across many. */
export function getClientAttemptLimit(config: Config, clientAddress: string): RateLimit {
  return {
    key: `sign-in-attempt:client:${hashClientNetwork(config, clientAddress)}`,
    maxCount: config.SIGN_IN_CODES_PER_IP_PER_HOUR * SIGN_IN_MAX_FAILURE_COUNT,
    windowMs: HOUR_MS,
  };
}
