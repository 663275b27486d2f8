const METADATA_LENGTH_UNIT_BYTES = 16;

/** Resolves with exactly `byteCount` bytes, or with null at the end of the stream. */
type ReadBytes = (byteCount: number) => Promise<Uint8Array | null>;

function createByteReader(stream: ReadableStream<Uint8Array>): ReadBytes {
  const reader = stream.getReader();
  let unreadBytes = new Uint8Array();
  return async (byteCount) => {
    while (unreadBytes.length < byteCount) {
      const { done, value } = await reader.read();
      if (done) return null;
      unreadBytes = Uint8Array.from([...unreadBytes, ...value]);
    }
    const bytes = unreadBytes.subarray(0, byteCount);
    unreadBytes = unreadBytes.subarray(byteCount);
    return bytes;
  };
}

async function readStreamTitles(
  url: string,
  signal: AbortSignal,
  onTitle: (title: string) => void,
): Promise<void> {
  const response = await fetch(url, { headers: { 'Icy-MetaData': '1' }, signal });
  const audioByteCount = Number(response.headers.get('Icy-MetaInt'));
  if (!response.body || !audioByteCount) return;
  const readBytes = createByteReader(response.body);
  let previousTitle: string | undefined;

  // The stream repeats: audio bytes, one length byte, then that many units of metadata.
  for (;;) {
    const unitCount = (await readBytes(audioByteCount + 1))?.at(-1);
    if (unitCount === undefined) return;
    const metadata = await readBytes(unitCount * METADATA_LENGTH_UNIT_BYTES);
    if (!metadata || signal.aborted) return;
    const title = /StreamTitle='(.*?)';/s.exec(new TextDecoder().decode(metadata))?.[1];
    if (title === undefined || title === previousTitle) continue;
    previousTitle = title;
    onTitle(title);
  }
}

/**
 * Reads the ICY titles of a plain HTTP stream over a second connection, because `<audio>` hides
 * them. It needs a server that allows CORS. Returns a function that stops reading.
 */
export function watchStreamTitles(url: string, onTitle: (title: string) => void): () => void {
  const abortController = new AbortController();
  readStreamTitles(url, abortController.signal, onTitle)
    .catch((error: unknown) => {
      if (!abortController.signal.aborted) console.info('ICY titles are unavailable:', error);
    })
    .finally(() => abortController.abort());
  return () => abortController.abort();
}
