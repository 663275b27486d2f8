export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** A `FileStorage` path. The response body is appended to it, whatever the status. */
  path: string;
  signal: AbortSignal;
  /** `receivedBytes` counts only this response. */
  onProgress: (receivedBytes: number) => void;
}

export interface DownloadResponse {
  status: number;
  /** Names are lowercase. */
  headers: Record<string, string>;
}

export interface FileDownloader {
  /**
   * Rejects with `cancelled`, `storage_full` or `transfer_interrupted`, and leaves the partial file.
   * iOS ignores write errors, so the caller must verify the file size.
   */
  downloadFile: (request: DownloadRequest) => Promise<DownloadResponse>;
}
