// The part of RFC 7616 that WebDAV servers use: MD5 or SHA-256, with qop=auth or without qop.
import { createHash, randomUUID } from 'node:crypto';

const PARAMETER = /(\w+)=(?:"([^"]*)"|([^\s,]*))/g;

type DigestParameters = Partial<Record<string, string>>;

interface Login {
  username: string;
  password: string;
}

/** Reads the Digest challenge or credentials in `header`. Returns null when it has none. */
export function parseDigestHeader(header = ''): DigestParameters | null {
  const schemeIndex = header.search(/\bDigest\s/i);
  if (schemeIndex === -1) return null;
  const parameters: DigestParameters = {};
  for (const [, name = '', quoted, bare] of header.slice(schemeIndex).matchAll(PARAMETER))
    parameters[name] ??= quoted ?? bare;
  return parameters;
}

export function computeDigestResponse(
  { username, password }: Login,
  method: string,
  { algorithm = 'MD5', realm, nonce, nc, cnonce, qop, uri }: DigestParameters,
): string {
  const hashFields = (...fields: (string | undefined)[]): string =>
    createHash(algorithm.replace('-', '')).update(fields.join(':')).digest('hex');
  const nonces = qop === undefined ? [nonce] : [nonce, nc, cnonce, qop];
  return hashFields(hashFields(username, realm, password), ...nonces, hashFields(method, uri));
}

export function buildDigestAuthorization(
  login: Login,
  { method, url }: { method: string; url: string },
  { algorithm, realm, nonce, opaque, qop }: DigestParameters,
): string {
  const { pathname, search } = new URL(url);
  const protection = qop === undefined ? {} : { qop: 'auth', nc: '00000001', cnonce: randomUUID() };
  const parameters = { algorithm, realm, nonce, opaque, uri: pathname + search, ...protection };
  const fields = Object.entries({
    // Node writes a header's characters as Latin-1 bytes.
    username: Buffer.from(login.username).toString('latin1'),
    ...parameters,
    response: computeDigestResponse(login, method, parameters),
  }).flatMap(([name, value]) => {
    if (value === undefined) return [];
    return ['algorithm', 'nc', 'qop'].includes(name) ? `${name}=${value}` : `${name}="${value}"`;
  });
  return `Digest ${fields.join(', ')}`;
}
