import { LinnetError } from '../../errors';
import type { FileProbe, FileStorage, WebDavClient } from '../../platform';

const COMPARED_TAIL_BYTES = 1024;

interface PartialFile {
  path: string;
  /** That of the plan under which it was written. */
  validator: string | null;
}

export interface TransferPlan {
  /** 0 when the partial file cannot be continued. */
  startOffset: number;
  /** Null when the server does not state a length. */
  bytesTotal: number | null;
  /** The ETag or Last-Modified value of the file's content, for If-Range. */
  validator: string | null;
}

/** If-Range does not accept a weak ETag. */
function getValidator({
  etag,
  'last-modified': lastModified,
}: FileProbe['headers']): string | null {
  return (etag?.startsWith('W/') ? undefined : etag) ?? lastModified ?? null;
}

/**
 * Reads the file's headers with a short ranged request, because the downloader reports none for an
 * interrupted transfer, and appends whatever body it receives. That can have been a 200 with the
 * start of the file, so the request is for the bytes with which the partial file must end.
 */
export async function planTransfer(
  { client, fileStorage }: { client: WebDavClient; fileStorage: FileStorage },
  url: string,
  partial: PartialFile,
): Promise<TransferPlan> {
  const partialSize = (await fileStorage.getFileSize(partial.path)) ?? 0;
  const tailStart = Math.max(0, partialSize - COMPARED_TAIL_BYTES);
  const { headers, rangeBytes, size } = await client.probeFile(url, tailStart, partialSize);
  // A sign-in portal or an error page can answer with status 200.
  if (headers['content-type']?.startsWith('text/html'))
    throw new LinnetError('server_error', 'content-type is text/html, expected audio');

  const validator = getValidator(headers);
  const plan = { startOffset: 0, bytesTotal: size, validator };
  // The validator is compared here too, because some servers ignore If-Range.
  const isSameVersion = validator !== null && validator === partial.validator;
  if (partialSize === 0 || !isSameVersion || !rangeBytes) return plan;

  const tail = await fileStorage.readRange(partial.path, tailStart, partialSize);
  const canResume = tail.every((byte, index) => byte === rangeBytes[index]);
  return canResume ? { ...plan, startOffset: partialSize } : plan;
}
