import type { ErrorCode } from '../../../errors';
import { parseServerAddress } from './serverAddress';

export const MAX_SERVER_NAME_LENGTH = 100;

/** What the user typed for a new or edited server. */
export interface ServerDraft {
  /** A blank name is replaced with the host. */
  name: string;
  url: string;
  username: string;
  /** Null keeps the saved password. */
  password: string | null;
}

export type ServerDraftErrors = Partial<Record<'url' | 'username', ErrorCode>>;

/** Moves the credentials of a pasted URL to their own fields. */
export function extractUrlCredentials(draft: ServerDraft): ServerDraft {
  const address = parseServerAddress(draft.url);
  if (!address || (address.username === '' && address.password === '')) return draft;
  return {
    name: draft.name,
    url: address.baseUrl,
    username: address.username || draft.username,
    password: address.password || draft.password,
  };
}

export function validateServerDraft({ url, username }: ServerDraft): ServerDraftErrors {
  return {
    url: parseServerAddress(url) ? undefined : 'server_url_invalid',
    // Basic authentication ends the username at the first colon.
    username: username.includes(':') ? 'server_username_invalid' : undefined,
  };
}
