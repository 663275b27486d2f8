import { LinnetError, type ErrorCode } from '../../../errors';
import { getDisplayHost } from '../../../text';
import { parseServerAddress } from '../servers/serverAddress';
import type { WebDavServer } from '../servers/WebDavServer';

export const MAX_SERVER_NAME_LENGTH = 100;
export const MAX_SERVER_ADDRESSES = 3;

/** What the user typed for a new or edited server. */
export interface ServerDraft {
  /** A blank name is replaced with the host. */
  name: string;
  /** The preferred address. */
  url: string;
  /** Used in this order while `url` does not answer. A blank one is ignored. */
  fallbackUrls?: string[];
  username: string;
  /** Null keeps the saved password. */
  password: string | null;
}

/** A valid draft. */
export interface ServerSettings extends Pick<ServerDraft, 'name' | 'username' | 'password'> {
  /** Normalized and distinct, in order of preference. */
  baseUrls: string[];
}

export interface ServerDraftErrors {
  /** In the order of `listDraftUrls`. */
  urls: (ErrorCode | undefined)[];
  username: ErrorCode | undefined;
}

export function listDraftUrls({ url, fallbackUrls = [] }: ServerDraft): string[] {
  return [url, ...fallbackUrls].slice(0, MAX_SERVER_ADDRESSES);
}

/** Moves the credentials of a pasted URL to their own fields. */
export function extractUrlCredentials(draft: ServerDraft): ServerDraft {
  let { username, password } = draft;
  function removeCredentials(url: string): string {
    const address = parseServerAddress(url);
    if (!address || (address.username === '' && address.password === '')) return url;
    username = address.username || username;
    password = address.password || password;
    return address.baseUrl;
  }
  const fallbackUrls = draft.fallbackUrls?.map(removeCredentials);
  const url = removeCredentials(draft.url);
  return { name: draft.name, url, fallbackUrls, username, password };
}

export function validateServerDraft(draft: ServerDraft): ServerDraftErrors {
  return {
    urls: listDraftUrls(draft).map((url, index) => {
      const isOmitted = index > 0 && url.trim() === '';
      return isOmitted || parseServerAddress(url) ? undefined : 'server_url_invalid';
    }),
    // Basic authentication ends the username at the first colon.
    username: draft.username.includes(':') ? 'server_username_invalid' : undefined,
  };
}

export function findDraftError(draft: ServerDraft): ErrorCode | undefined {
  const { urls, username } = validateServerDraft(draft);
  return urls.find(Boolean) ?? username;
}

/** `savedServer` is the server that is being edited. */
export function parseServerDraft(
  typedDraft: ServerDraft,
  savedServer: WebDavServer | null,
): ServerSettings {
  const draft = extractUrlCredentials(typedDraft);
  const errorCode = findDraftError(draft);
  // The message omits the values, because an invalid URL can contain a password.
  if (errorCode) throw new LinnetError(errorCode, 'a URL or the username of draft is invalid');
  const baseUrls = listDraftUrls(draft).flatMap((url) => parseServerAddress(url)?.baseUrl ?? []);
  const username = draft.username.trim();
  const isUsernameRemoved = username === '' && savedServer?.username !== '';
  return {
    name: draft.name.trim().slice(0, MAX_SERVER_NAME_LENGTH) || getDisplayHost(baseUrls[0] ?? ''),
    baseUrls: [...new Set(baseUrls)],
    username,
    password: draft.password ?? (isUsernameRemoved ? '' : null),
  };
}
