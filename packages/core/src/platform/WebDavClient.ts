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

/**
 * Sends requests to one server. Functions reject with `auth_failed` for a 401, `server_unreachable`
 * for a timeout or network error, and a certificate code when the certificate is not trusted.
 */
export interface WebDavClient {
  /** Rejects with `listing_invalid` or `listing_too_large` unless the response is complete. */
  propfind: (url: string, depth: 0 | 1) => Promise<PropfindResult>;
  /** `end` is exclusive. Rejects with `file_io_failed` when the file ends before it. */
  getRange: (url: string, start: number, end: number) => Promise<Uint8Array>;
  /** Finds the size of a file whose listing omits it. */
  getSize: (url: string) => Promise<number>;
  /** Reads a whole file into memory. Audio is streamed through `MediaProxy` instead. */
  get: (url: string) => Promise<Uint8Array>;
}
