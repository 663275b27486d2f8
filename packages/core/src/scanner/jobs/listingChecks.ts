import { groupByKey } from '../../scheduling';
import type { DirectoryContents } from '../../sources';
import { getExtension } from '../../text';
import type { ScanFailure } from './ScanResult';

/** A single 404 is more likely a file that was deleted after the listing. */
const MIN_BLOCKED_FILE_COUNT = 2;

/**
 * Returns a value that repeats an ancestor's when a link leads back to that ancestor. Returns null
 * without a subdirectory, and for a lone one, because "Weezer/Weezer/" is no loop.
 */
export function computeListingSignature({
  directories,
  trackFiles,
}: DirectoryContents): string | null {
  if (directories.length === 0 || directories.length + trackFiles.length === 1) return null;
  return [...directories, ...trackFiles.map(({ audio }) => audio)]
    .map(({ name, size, modifiedAt }) => `${name}/${size}/${modifiedAt}`)
    .sort()
    .join('/');
}

/** IIS lists the files of a type that it has no MIME type for, but answers 404 to each. */
export function identifyBlockedFileTypes(
  failures: readonly ScanFailure[],
  listedCountsByExtension: ReadonlyMap<string, number>,
): ScanFailure[] {
  const absentFiles = failures.filter(
    ({ code, isDirectory }) => code === 'file_not_found' && !isDirectory,
  );
  const blockedFiles = new Set(
    [...groupByKey(absentFiles, ({ path }) => getExtension(path))].flatMap(([extension, files]) => {
      const isWholeType = files.length === listedCountsByExtension.get(extension);
      return isWholeType && files.length >= MIN_BLOCKED_FILE_COUNT ? files : [];
    }),
  );
  return failures.map((failure) =>
    blockedFiles.has(failure) ? { ...failure, code: 'file_type_blocked' } : failure,
  );
}
