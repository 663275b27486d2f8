import { decodePath, type WebDavServer } from '@linnet/core/sources';
import { getFileName } from '@linnet/core/text';

/** Returns "nas.local:5006/My Music" for "https://nas.local:5006/My%20Music/". */
export function formatServerAddress({ baseUrl }: WebDavServer): string {
  return decodePath(baseUrl.replace(/^https?:/, ''));
}

/** The root directory has the server's name. */
export function getDirectoryTitle(server: WebDavServer, path: string): string {
  return getFileName(path) || server.name;
}
