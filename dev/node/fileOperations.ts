import { open } from 'node:fs/promises';
import { LinnetError, type ErrorCode } from '@linnet/core/errors';

const ERROR_CODES: Record<string, ErrorCode> = { ENOENT: 'file_not_found', ENOSPC: 'storage_full' };

/** Converts the failure of a Node file operation to a `LinnetError`. */
export async function runFileOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    if (cause instanceof LinnetError) throw cause;
    const code = ERROR_CODES[(cause as NodeJS.ErrnoException).code ?? ''] ?? 'file_io_failed';
    throw new LinnetError(code, String(cause), { cause });
  }
}

export async function readFileRange(
  absolutePath: string,
  start: number,
  end: number,
): Promise<Uint8Array> {
  const file = await open(absolutePath);
  try {
    const { buffer, bytesRead } = await file.read(
      new Uint8Array(end - start),
      0,
      end - start,
      start,
    );
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}
