import { X509Certificate } from 'node:crypto';
import { generate } from 'selfsigned';

/** A new self-signed certificate, as options for a TLS server, with its SHA-256 fingerprint. */
export async function createCertificate() {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'provider.test' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  return { cert, key, fingerprint: new X509Certificate(cert).fingerprint256 };
}
