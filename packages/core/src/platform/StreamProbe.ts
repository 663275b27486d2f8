export interface StreamResponse {
  status: number;
  contentType: string | null;
  /** The URL that answered, after redirects. */
  finalUrl: string;
  body: Uint8Array;
}

export interface StreamProbe {
  /**
   * Sends a GET and aborts it after `maxBodyBytes`, because a live stream never ends; 0 reads only
   * the headers. A redirect to another origin drops `Authorization`. Rejects with
   * `station_unreachable`.
   */
  requestStream: (
    url: string,
    options: { headers?: Record<string, string>; maxBodyBytes: number; timeoutMs: number },
  ) => Promise<StreamResponse>;
}
