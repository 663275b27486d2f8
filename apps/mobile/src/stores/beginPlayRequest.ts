let latestRequest = new AbortController();

/** Aborts the previous signal, so the latest tap wins even when an earlier file's tags arrive later. */
export function beginPlayRequest(): AbortSignal {
  latestRequest.abort();
  latestRequest = new AbortController();
  return latestRequest.signal;
}
