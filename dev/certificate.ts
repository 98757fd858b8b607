import {
  createPrivateKey,
  createPublicKey,
  hash,
  randomUUID,
  subtle,
  X509Certificate,
} from 'node:crypto';
import { X509CertificateGenerator } from '@peculiar/x509';

/** The DER bytes that precede the 32 bytes of an Ed25519 private key (RFC 8410). */
const PKCS8_PREFIX_HEX = '302e020100300506032b657004220420';
const ALGORITHM = { name: 'Ed25519' };

export interface Certificate {
  cert: string;
  key: string;
  fingerprint: string;
}

/** A self-signed certificate. One `seed` always gives the same one, so a pin survives a restart. */
export async function createCertificate(seed: string = randomUUID()): Promise<Certificate> {
  const pkcs8 = Buffer.from(PKCS8_PREFIX_HEX + hash('sha256', seed), 'hex');
  const privateKey = createPrivateKey({ key: pkcs8, format: 'der', type: 'pkcs8' });
  const spki = createPublicKey(privateKey).export({ format: 'der', type: 'spki' });
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=provider.test',
    serialNumber: '01',
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: ALGORITHM,
    keys: {
      privateKey: await subtle.importKey('pkcs8', pkcs8, ALGORITHM, true, ['sign']),
      publicKey: await subtle.importKey('spki', spki, ALGORITHM, true, ['verify']),
    },
  });
  const cert = certificate.toString('pem');
  const key = privateKey.export({ format: 'pem', type: 'pkcs8' }).toString();
  return { cert, key, fingerprint: new X509Certificate(cert).fingerprint256 };
}
