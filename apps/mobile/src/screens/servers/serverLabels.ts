import { decodePath, type WebDavServer } from '@linnet/core/sources';
import { getFileName } from '@linnet/core/text';

/** Returns "nas.local:5006/My Music" for "https://nas.local:5006/My%20Music/". */
export function formatServerAddress({ baseUrl }: Pick<WebDavServer, 'baseUrl'>): string {
  return decodePath(baseUrl.replace(/^https?:/, ''));
}

/** The root directory has the server's name. */
export function getDirectoryTitle(server: WebDavServer, path: string): string {
  return getFileName(path) || server.name;
}

const ADDRESS_TITLES = ['Home address', 'Away address', 'Third address'];

export function getAddressTitle(index: number, addressCount: number): string {
  return addressCount === 1 ? 'Address' : (ADDRESS_TITLES[index] ?? 'Address');
}
