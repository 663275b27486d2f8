/** With `digest`, the password itself is never sent, even to a server that asks for Basic. */
export type AuthScheme = 'basic' | 'digest';

export interface ProxyServer {
  serverId: string;
  /** `credentials` and `pinnedFingerprint` apply only to this URL's scheme, host and port. */
  baseUrl: string;
  credentials: { username: string; password: string; scheme: AuthScheme } | null;
  /** The leaf certificate's SHA-256 as 64 lowercase hexadecimal digits; null uses system trust. */
  pinnedFingerprint: string | null;
}

export interface ProxyRequest {
  serverId: string;
  method: 'GET' | 'PROPFIND';
  url: string;
  /** Only Depth, Content-Type, Range and If-Range are forwarded. */
  headers: Record<string, string>;
  body: string | null;
  /** The transfer stops after this many bytes, and `isTruncated` is set when more remained. */
  maxBodyBytes: number;
  /** Identifies the request to `cancelRequest`. */
  requestId?: string;
}

export interface ProxyResponse {
  status: number;
  /** Names are lowercase. */
  headers: Record<string, string>;
  body: Uint8Array;
  isTruncated: boolean;
  /** The URL that answered, after redirects. */
  finalUrl: string;
}

/** The part of a file that one track of a CUE sheet covers. */
export interface SampleRange {
  start: number;
  /** Exclusive. Null extends the range to the end of the file. */
  end: number | null;
  /** The rate at which `start` and `end` are counted. */
  sampleRate: number;
}

export interface ProxyDecoding {
  /** The time in the file at which the served audio ends, according to the tags. */
  durationMs: number;
  /** Without it, the whole file is served. */
  sampleRange?: SampleRange;
  /** The gains of the ten octaves from 31.25 Hz to 16 kHz. A gain above 0 can clip. */
  equalizerGainsDb?: readonly number[];
}

export interface ProxySource {
  /** A `file://` or `content://` URI, or a URL on the server `serverId`. */
  uri: string;
  serverId: string | null;
  /** The lowercase file extension without a dot. */
  extension: string;
  /** When set, the source is decoded and served as WAV. */
  decoding: ProxyDecoding | null;
}

export interface ProxyStation {
  url: string;
  /** The value of the Authorization header, which is sent only to the origin of `url`. */
  authorization: string;
}

export type ProxyFailureCode =
  | 'server_unreachable'
  | 'server_busy'
  | 'certificate_untrusted'
  | 'certificate_changed'
  | 'redirect_refused'
  | 'too_many_redirects'
  | 'auth_failed'
  | 'access_denied'
  | 'file_not_found'
  | 'server_error'
  | 'decode_failed';

export interface ProxyFailure {
  code: ProxyFailureCode;
  /** The presented leaf certificate's SHA-256, for the two certificate codes. */
  fingerprint: string | null;
  /** For developers. Contains no URL or credential. */
  message?: string;
  /** The response's Retry-After header, for `server_busy`. */
  retryAfter?: string;
}

/**
 * A loopback HTTP server that adds pinned HTTPS and decoding to the OS player. Every function can
 * reject with `proxy_unavailable`, which says nothing about the remote server.
 */
export interface MediaProxy {
  /**
   * Replaces an earlier registration of the same `serverId`, and drops its idle connections. A
   * source on another origin than `baseUrl` then fails with `server_unreachable`.
   */
  registerServer: (server: ProxyServer) => Promise<void>;
  /** Aborts the server's transfers. Its sources fail until it is registered again. */
  unregisterServer: (serverId: string) => Promise<void>;
  /**
   * Resolves for any HTTP status. Rejects with a `LinnetError` whose code is a transport failure;
   * a certificate failure carries `details.fingerprint`.
   */
  sendRequest: (request: ProxyRequest) => Promise<ProxyResponse>;
  /** Closes the request's connection. Does nothing once the request has ended. */
  cancelRequest: (requestId: string) => Promise<void>;
  /**
   * Resolves with a loopback URL that serves the source and honors Range. An undecoded remote source
   * also forwards If-Range, ETag and Last-Modified. A failure is a 502 with an empty body.
   */
  registerSource: (source: ProxySource) => Promise<string>;
  /**
   * Resolves with a loopback URL that relays a live stream with its ICY metadata. In an HLS playlist,
   * URIs on the station's origin become loopback paths, and the others absolute URLs. The station's
   * error statuses are relayed, a transport failure is a 502, and no failure is recorded.
   */
  registerStation: (station: ProxyStation) => Promise<string>;
  /** `sourceUrl` is the result of `registerSource` or `registerStation`. */
  unregisterSource: (sourceUrl: string) => Promise<void>;
  /** Resolves with the cause of the last failed transfer, which the OS player does not report. */
  getSourceFailure: (sourceUrl: string) => Promise<ProxyFailure | null>;
  /** Restarts the listener on the same port if iOS closed it. Registrations are kept. */
  ensureListening: () => Promise<{ wasRestarted: boolean }>;
}
