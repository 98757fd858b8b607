import type { LookupAddress } from 'node:dns';
import { isIP, type LookupFunction, type Socket } from 'node:net';
import { TLSSocket } from 'node:tls';
import { buildConnector } from 'undici';
import {
  isAddressAllowed,
  type EndpointPolicy,
} from '../../../infrastructure/http/endpoint-policy';
import { ProviderError } from './provider-error';

export interface ConnectionOptions {
  /** An origin, as `normalizeEndpoint` returns it. */
  endpoint: string;
  /** When set, this is the only certificate accepted. Otherwise a trusted CA must have signed it. */
  pinnedFingerprint: string | null;
  timeoutMs: number;
}

async function resolveAllowedAddresses(
  policy: EndpointPolicy,
  hostname: string,
): Promise<LookupAddress[]> {
  const addresses = await policy.resolveHost(hostname);
  if (addresses.length === 0) throw new ProviderError('unreachable');
  const allowedAddresses = addresses.filter(address =>
    isAddressAllowed(address, policy.allowedCidrs),
  );
  if (allowedAddresses.length === 0) throw new ProviderError('address_not_allowed');
  return allowedAddresses.map(address => ({ address, family: isIP(address) }));
}

function getCertificateError(
  socket: Socket,
  pinnedFingerprint: string | null,
): ProviderError | null {
  if (!(socket instanceof TLSSocket)) return new ProviderError('address_not_allowed');
  const fingerprint = socket.getPeerCertificate().fingerprint256;
  const isTrusted = pinnedFingerprint ? fingerprint === pinnedFingerprint : socket.authorized;
  return isTrusted ? null : new ProviderError('certificate_untrusted', { fingerprint });
}

function createValidatingConnector(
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
    if (isIP(options.hostname) && !isAddressAllowed(options.hostname, policy.allowedCidrs))
      return queueMicrotask(() => callback(new ProviderError('address_not_allowed'), null));
    connectSocket(options, (error, socket) => {
      if (error) return callback(error, null);
      const certificateError = getCertificateError(socket, pinnedFingerprint);
      if (!certificateError) return callback(null, socket);
      socket.destroy();
      callback(certificateError, null);
    });
  };
}

/**
 * Checks the address and the certificate of each new connection before undici writes to it, so the
 * token reaches no unverified peer. Every failure to connect is a `ProviderError`.
 */
export function createConnector(
  policy: EndpointPolicy,
  connectionOptions: ConnectionOptions,
): buildConnector.connector {
  const connectSocket = policy.trustedOrigins.includes(connectionOptions.endpoint)
    ? buildConnector({ timeout: connectionOptions.timeoutMs })
    : createValidatingConnector(policy, connectionOptions);
  return (options, callback) =>
    connectSocket(options, (error, socket) => {
      if (!error) callback(null, socket);
      else if (error instanceof ProviderError) callback(error, null);
      else callback(new ProviderError('unreachable', {}, { cause: error }), null);
    });
}
