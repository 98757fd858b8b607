import type { LookupAddress } from 'node:dns';
import { isIP, type LookupFunction, type Socket } from 'node:net';
import { TLSSocket } from 'node:tls';
import { buildConnector } from 'undici';
import {
  isAddressAllowed,
  type EndpointPolicy,
} from '../../../infrastructure/http/endpoint-policy';
import type { ProviderCredentials } from './provider';
import { ProviderError } from './provider-error';

export interface ConnectionOptions extends Pick<
  ProviderCredentials,
  'endpoint' | 'pinnedFingerprint'
> {
  timeoutMs: number;
}

async function resolveAllowedAddresses(
  policy: EndpointPolicy,
  hostname: string,
): Promise<LookupAddress[]> {
  const addresses = await policy.resolveHost(hostname);
  if (addresses.length === 0)
    throw new ProviderError('unreachable', `hostname ${hostname} has no address`);
  const allowedAddresses = addresses.filter(address =>
    isAddressAllowed(address, policy.allowedCidrs),
  );
  if (allowedAddresses.length === 0)
    throw new ProviderError(
      'address_not_allowed',
      `hostname ${hostname} has no address that is public or in PROVIDER_ALLOWED_CIDRS`,
    );
  return allowedAddresses.map(address => ({ address, family: isIP(address) }));
}

function getCertificateError(
  socket: Socket,
  pinnedFingerprint: string | null,
): ProviderError | null {
  if (!(socket instanceof TLSSocket))
    return new ProviderError('unreachable', 'endpoint does not use TLS');
  const fingerprint = socket.getPeerCertificate().fingerprint256;
  const isTrusted = pinnedFingerprint ? fingerprint === pinnedFingerprint : socket.authorized;
  if (isTrusted) return null;
  return new ProviderError('certificate_untrusted', `certificate ${fingerprint} is not trusted`, {
    fingerprint,
  });
}

function toConnectionError(cause: Error, hostname: string): ProviderError {
  if (cause instanceof ProviderError) return cause;
  return new ProviderError('unreachable', `connection to ${hostname} failed`, {}, { cause });
}

/**
 * Checks the address and the certificate of each new connection before undici writes to it, so the
 * token reaches no unverified peer. Every failure to connect is a `ProviderError`.
 */
export function createConnector(
  policy: EndpointPolicy,
  { pinnedFingerprint, timeoutMs }: ConnectionOptions,
): buildConnector.connector {
  const lookup: LookupFunction = (hostname, _options, callback) => {
    resolveAllowedAddresses(policy, hostname).then(
      addresses => callback(null, addresses),
      (error: Error) => callback(error, []),
    );
  };
  const connectSocket = buildConnector({
    lookup,
    // Makes Node expect a list of addresses from `lookup`, and try each.
    autoSelectFamily: true,
    timeout: timeoutMs,
    // `getCertificateError` decides instead, because a pinned certificate has no trusted CA.
    rejectUnauthorized: false,
    // A resumed TLS session presents no certificate.
    maxCachedSessions: 0,
  });

  return (options, callback) => {
    // Node does not call `lookup` for an IP literal.
    if (isIP(options.hostname) && !isAddressAllowed(options.hostname, policy.allowedCidrs)) {
      const message = `address ${options.hostname} is neither public nor in PROVIDER_ALLOWED_CIDRS`;
      return queueMicrotask(() =>
        callback(new ProviderError('address_not_allowed', message), null),
      );
    }
    connectSocket(options, (error, socket) => {
      if (error) return callback(toConnectionError(error, options.hostname), null);
      const certificateError = getCertificateError(socket, pinnedFingerprint);
      if (!certificateError) return callback(null, socket);
      socket.destroy();
      callback(certificateError, null);
    });
  };
}
