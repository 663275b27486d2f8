export interface WebDavProperties {
  isCollection: boolean;
  contentLength: number | null;
  /** An ISO 8601 time. */
  modifiedAt: string | null;
}

export interface WebDavResource {
  /** As the server wrote it: a path or a URL, and not always percent-encoded. */
  href: string;
  /** Null when the server lists the resource but withholds its properties. */
  properties: WebDavProperties | null;
}

export interface PropfindResult {
  /** The URL that answered, after redirects. */
  url: string;
  resources: WebDavResource[];
}

export interface FileProbe {
  /** Null when the server does not state a length. */
  size: number | null;
  /** The requested bytes. Null when the server ignores Range. */
  rangeBytes: Uint8Array | null;
  /** The names are in lowercase. */
  headers: Record<string, string>;
}

/**
 * Sends requests to one server. Functions reject with `auth_failed` for a 401, `server_unreachable`
 * for a timeout or network error, and a certificate code when the certificate is not trusted.
 */
export interface WebDavClient {
  /** Rejects with `listing_invalid` or `listing_too_large` unless the response is complete. */
  propfind: (url: string, depth: 0 | 1) => Promise<PropfindResult>;
  /** `end` is exclusive. Rejects with `file_io_failed` when the file ends before it. */
  getRange: (url: string, start: number, end: number) => Promise<Uint8Array>;
  /** Describes a file with a request for a short range, by default its first bytes. */
  probeFile: (url: string, start?: number, end?: number) => Promise<FileProbe>;
  /** Reads a whole file into memory. Audio is streamed through `MediaProxy` instead. */
  get: (url: string) => Promise<Uint8Array>;
}
