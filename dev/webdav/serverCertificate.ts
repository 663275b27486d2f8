import { X509Certificate } from 'node:crypto';
import { generate } from 'selfsigned';
import { LOOPBACK_HOST } from '../node/loopbackServer';

const IP_ADDRESS_NAME_TYPE = 7;

/** Both are PEM. */
export interface ServerCertificate {
  key: string;
  cert: string;
}

export async function createSelfSignedCertificate(
  commonName = 'Linnet development server',
): Promise<ServerCertificate> {
  const pems = await generate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: LOOPBACK_HOST }] },
    ],
  });
  return { key: pems.private, cert: pems.cert };
}

export function getFingerprint({ cert }: ServerCertificate): string {
  return new X509Certificate(cert).fingerprint256.replaceAll(':', '').toLowerCase();
}
