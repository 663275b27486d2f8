import { X509Certificate } from 'node:crypto';
import { generate } from 'selfsigned';
import { LOOPBACK_HOST } from '../node/loopbackServer';

/** Both are PEM. */
export interface ServerCertificate {
  key: string;
  cert: string;
}

export async function createSelfSignedCertificate(): Promise<ServerCertificate> {
  const pems = await generate([{ name: 'commonName', value: LOOPBACK_HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  return { key: pems.private, cert: pems.cert };
}

export function getFingerprint({ cert }: ServerCertificate): string {
  return new X509Certificate(cert).fingerprint256.replaceAll(':', '').toLowerCase();
}
