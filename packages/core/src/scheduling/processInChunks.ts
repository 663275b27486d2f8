// Each function yields to the event loop between chunks, so an input of one chunk sets no timer.

/** Parsing or saving this many values takes one to two frames without a JIT compiler. */
const DEFAULT_CHUNK_SIZE = 250;
/** For a callback that does a few string or map operations. */
const VALUES_PER_STEP = 1000;

export async function processInChunks<Value>(
  values: Iterable<Value>,
  processChunk: (chunk: Value[]) => Promise<void> | void,
  { chunkSize = DEFAULT_CHUNK_SIZE }: { chunkSize?: number } = {},
): Promise<void> {
  let chunk: Value[] = [];
  for (const value of values) {
    if (chunk.length === chunkSize) {
      await processChunk(chunk);
      await yieldToEventLoop();
      chunk = [];
    }
    chunk.push(value);
  }
  if (chunk.length > 0) await processChunk(chunk);
}

export function forEachInChunks<Value>(
  values: Iterable<Value>,
  visitValue: (value: Value) => void,
): Promise<void> {
  return processInChunks(values, (chunk) => chunk.forEach(visitValue), {
    chunkSize: VALUES_PER_STEP,
  });
}

export async function mapInChunks<Value, Result>(
  values: Iterable<Value>,
  convertValue: (value: Value) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInChunks(values, (value) => results.push(convertValue(value)));
  return results;
}

/** Lets the app handle touches and render before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
