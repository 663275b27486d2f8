import { throwIfAborted } from '../errors/cancellation';

/** Parsing or saving this many stations takes one to two frames without a JIT compiler. */
const DEFAULT_CHUNK_SIZE = 250;

interface ChunkOptions {
  signal?: AbortSignal;
  chunkSize?: number;
}

/** Yields to the event loop between chunks, so that touches and rendering are handled meanwhile. */
export async function processInChunks<Value>(
  values: Iterable<Value>,
  processChunk: (chunk: Value[]) => Promise<void> | void,
  { signal, chunkSize = DEFAULT_CHUNK_SIZE }: ChunkOptions = {},
): Promise<void> {
  throwIfAborted(signal);
  let chunk: Value[] = [];
  for (const value of values) {
    if (chunk.length === chunkSize) {
      await processChunk(chunk);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      throwIfAborted(signal);
      chunk = [];
    }
    chunk.push(value);
  }
  if (chunk.length > 0) await processChunk(chunk);
}
