import { LinnetError } from '../../../errors';
import type { PropfindResult, WebDavProperties } from '../../../platform';
import { isSameOrigin } from '../servers/serverAddress';
import { decodePath, splitHref, type HrefParts } from './hrefs';

export interface DirectoryMember extends HrefParts {
  properties: WebDavProperties | null;
}

function memoizeByKey<Value>(compute: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return (key) => {
    const value = values.get(key) ?? compute(key);
    values.set(key, value);
    return value;
  };
}

/** Servers on Windows and macOS answer in the stored letter case and Unicode form. */
function computePathKey(encodedPath: string): string {
  return decodePath(encodedPath).normalize('NFC').toLowerCase();
}

export function isCollection({ properties, hasTrailingSlash }: DirectoryMember): boolean {
  return hasTrailingSlash || (properties?.isCollection ?? false);
}

/**
 * Returns the direct members of the directory that answered, and ignores every other href. Throws
 * `listing_invalid` when the response does not describe that directory, which would otherwise look
 * as if all its files had been deleted.
 */
export function selectDirectoryMembers({ url, resources }: PropfindResult): DirectoryMember[] {
  const getPathKey = memoizeByKey(computePathKey);
  const requested = splitHref(url);
  const directoryKey = getPathKey(requested.parentPath + requested.lastSegment);

  const members: DirectoryMember[] = [];
  let directory: DirectoryMember | undefined;
  for (const { href, properties } of resources) {
    const member = { ...splitHref(href), properties };
    const { parentPath, lastSegment } = member;
    const hasDirectoryAsParent = parentPath === '' || getPathKey(parentPath) === directoryKey;
    if (lastSegment !== '' && hasDirectoryAsParent) members.push(member);
    else if (getPathKey(parentPath + lastSegment) === directoryKey) directory ??= member;
  }

  const isListed = directory
    ? directory.properties !== null && isCollection(directory)
    : members.length > 0;
  if (!isListed) throw new LinnetError('listing_invalid', `${url} is not listed as a collection`);

  // Behind a reverse proxy, a server names the directory and its members by its internal origin.
  const isOwnOrigin = memoizeByKey(
    (origin) => origin === '' || origin === directory?.origin || isSameOrigin(origin, url),
  );
  return members.filter((member) => isOwnOrigin(member.origin));
}
