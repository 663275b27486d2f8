import { getErrorCode, getFailureKind, LinnetError } from '../../../errors';
import type { PropfindResult } from '../../../platform';
import type { SourceLocation } from '../../LibrarySource';
import { selectDirectoryMembers } from '../protocol/directoryMembers';
import { getEncodedPath } from '../protocol/remoteLocations';
import { isSameOrigin, parseServerAddress } from '../servers/serverAddress';

/** Sends a PROPFIND of depth 0. */
export type DescribeResource = (url: string) => Promise<PropfindResult>;

/** Resolves with the directory's URL, which differs from `baseUrl` after a redirect. */
export async function resolveBaseDirectory(
  describeResource: DescribeResource,
  baseUrl: string,
): Promise<string> {
  const listing = await describeResource(baseUrl).catch((cause: unknown) => {
    if (getErrorCode(cause) !== 'file_not_found') throw cause;
    throw new LinnetError('server_path_not_found', `${baseUrl} does not exist`, { cause });
  });
  if (!isSameOrigin(listing.url, baseUrl))
    throw new LinnetError('redirect_refused', `${baseUrl} redirects to another origin`);
  // Throws unless the URL is a collection.
  selectDirectoryMembers(listing);
  return parseServerAddress(listing.url)?.baseUrl ?? baseUrl;
}

/** Resolves with whether at least half of `files` exist under `baseUrl`. */
export async function hasExpectedFiles(
  describeResource: DescribeResource,
  baseUrl: string,
  files: readonly SourceLocation[],
): Promise<boolean> {
  let foundCount = 0;
  for (const file of files) {
    try {
      await describeResource(baseUrl + getEncodedPath(file));
      foundCount++;
    } catch (error) {
      if (getFailureKind(getErrorCode(error)) !== 'permanent') throw error;
    }
  }
  return 2 * foundCount >= files.length;
}
