import type { IncomingHttpHeaders } from 'node:http';
import { escapeUTF8 } from 'entities';

import { computeDigestResponse, parseDigestHeader } from './digestAuthentication';
import { encodePath } from '../../packages/core/src/sources/webdav/protocol/hrefs';

export const BASE_PATH = '/music/';

export interface ServedEntry {
  /** Relative to the served root, which is ''. */
  path: string;
  isDirectory: boolean;
  size: number;
  modifiedAtMs: number;
}

export interface ServedTree {
  findEntry: (path: string) => ServedEntry | undefined;
  listDirectory: (path: string) => ServedEntry[];
  /** `end` is exclusive. */
  readRange: (path: string, start: number, end: number) => Promise<Uint8Array>;
}

export interface ServerRequest {
  method: string;
  /** The request target as it was sent. */
  url: string;
  /** Decoded and relative to `BASE_PATH`; null outside it. */
  path: string | null;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface ServerReply {
  status: number;
  headers?: Record<string, string>;
  body?: Uint8Array | string;
  /** Interrupts the body: the connection is dropped, or stalls until `resumption` resolves. */
  interruption?: { afterBytes: number; resumption: Promise<void> | null };
}

/** Returns null for a target outside `BASE_PATH`. */
export function getServedPath(requestUrl: string): string | null {
  const path = decodeURIComponent(requestUrl);
  if (!path.startsWith(BASE_PATH) || path.split('/').includes('..')) return null;
  return path.slice(BASE_PATH.length).replace(/\/$/, '');
}

function describeEntry({ path, isDirectory, size, modifiedAtMs }: ServedEntry): string {
  const href = BASE_PATH + encodePath(path) + (isDirectory && path !== '' ? '/' : '');
  const typeAndSize = isDirectory
    ? '<D:resourcetype><D:collection/></D:resourcetype>'
    : `<D:resourcetype/><D:getcontentlength>${size}</D:getcontentlength>`;
  return `<D:response><D:href>${escapeUTF8(href)}</D:href><D:propstat><D:prop>${typeAndSize}
    <D:getlastmodified>${new Date(modifiedAtMs).toUTCString()}</D:getlastmodified>
    </D:prop><D:status>HTTP/1.1 200 OK</D:status></D:propstat></D:response>`;
}

function buildMultistatus(entries: ServedEntry[]): string {
  return `<?xml version="1.0" encoding="utf-8"?>
    <D:multistatus xmlns:D="DAV:">${entries.map(describeEntry).join('\n')}</D:multistatus>`;
}

async function buildFileReply(
  tree: ServedTree,
  { path, size, modifiedAtMs }: ServedEntry,
  requestHeaders: IncomingHttpHeaders,
): Promise<ServerReply> {
  const validators = {
    ETag: `"${size}-${Math.round(modifiedAtMs)}"`,
    'Last-Modified': new Date(modifiedAtMs).toUTCString(),
  };
  const headers = {
    ...validators,
    'Accept-Ranges': 'bytes',
    'Content-Type': 'application/octet-stream',
  };
  const range = /^bytes=(\d+)-(\d*)$/.exec(requestHeaders.range ?? '');
  const condition = String(requestHeaders['if-range'] ?? validators.ETag);
  if (!range || !Object.values(validators).includes(condition))
    return { status: 200, headers, body: await tree.readRange(path, 0, size) };

  const start = Number(range[1]);
  const end = range[2] ? Math.min(Number(range[2]) + 1, size) : size;
  if (start >= end) return { status: 416, headers: { 'Content-Range': `bytes */${size}` } };
  return {
    status: 206,
    headers: { ...headers, 'Content-Range': `bytes ${start}-${end - 1}/${size}` },
    body: await tree.readRange(path, start, end),
  };
}

/** Answers an authorized request as a read-only WebDAV server does. */
export async function buildWebDavReply(
  tree: ServedTree,
  { method, path, headers }: ServerRequest,
): Promise<ServerReply> {
  const entry = path === null ? undefined : tree.findEntry(path);
  if (!entry) return { status: 404 };
  if (method === 'GET' && !entry.isDirectory) return buildFileReply(tree, entry, headers);
  if (method !== 'PROPFIND') return { status: 405 };

  const members = entry.isDirectory && headers.depth !== '0' ? tree.listDirectory(entry.path) : [];
  return {
    status: 207,
    headers: { 'Content-Type': 'application/xml; charset=utf-8' },
    body: buildMultistatus([entry, ...members]),
  };
}

export interface ServerAccount {
  realm: string;
  username: string;
  password: string;
  /** Requires Digest authentication in place of Basic. */
  usesDigest?: boolean;
}

function isAuthorized(account: ServerAccount, { method, url, headers }: ServerRequest): boolean {
  const { realm, username, password, usesDigest } = account;
  if (!usesDigest)
    return (
      headers.authorization === `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`
    );
  const answer = parseDigestHeader(headers.authorization);
  return (
    answer?.response === computeDigestResponse(account, method, { ...answer, realm, uri: url })
  );
}

/** Returns the 401 reply for `request`, or null when it has the credentials of `account`. */
export function buildChallenge(account: ServerAccount, request: ServerRequest): ServerReply | null {
  if (isAuthorized(account, request)) return null;
  const challenge = account.usesDigest
    ? `Digest realm="${account.realm}", nonce="${crypto.randomUUID()}", qop="auth"`
    : `Basic realm="${account.realm}"`;
  return { status: 401, headers: { 'WWW-Authenticate': challenge }, body: 'Unauthorized' };
}
