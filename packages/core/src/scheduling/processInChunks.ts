// Each function yields to the event loop between chunks, so an input of one chunk sets no timer.
import { throwIfAborted } from '../errors/cancellation';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Parsing or saving this many values takes one to two frames without a JIT compiler. */
const DEFAULT_CHUNK_SIZE = 250;
/** For a callback that does a few string or map operations. */
const VALUES_PER_STEP = 1000;

interface ChunkOptions {
  signal?: AbortSignal;
  chunkSize?: number;
}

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
      await yieldToEventLoop();
      throwIfAborted(signal);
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
