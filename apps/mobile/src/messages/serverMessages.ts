import type { ErrorCode } from '@linnet/core/errors';

export const SERVER_MESSAGES = {
  offline: 'You’re offline. Connect to a network and try again.',
  server_url_invalid: 'Enter an address such as https://nas.local:5006/music.',
  server_username_invalid: 'A username can’t contain a colon.',
  server_already_added: 'You’ve already added this server.',
  server_unreachable:
    'The server can’t be reached. Check that it is on and that you’re on its network.',
  connection_lost: 'The connection to the server was interrupted. Try again.',
  server_files_not_found:
    'Your songs aren’t at this address. It must lead to the same folder as before.',
  file_type_blocked:
    'The server lists files of this type but won’t send them. On IIS, add a MIME type for their extension.',
  server_path_not_found: 'The server has no folder at this address.',
  auth_failed: 'The server didn’t accept your username or password.',
  auth_unsupported:
    'The server uses a sign-in method that Linnet doesn’t support. Turn on Basic or Digest authentication there.',
  auth_downgraded:
    'This server used Digest sign-in, but this address asks for your password unprotected. It wasn’t sent. Use https, or turn on Digest there.',
  access_denied: 'Your account isn’t allowed to open this.',
  server_busy: 'The server is busy or still starting up. Try again in a moment.',
  server_error: 'The server reported a problem. Try again in a moment.',
  listing_invalid: 'This address is not a WebDAV folder.',
  listing_too_large: 'This folder’s listing is larger than 64 MB.',
  certificate_untrusted: 'The server’s certificate isn’t trusted yet.',
  certificate_changed: 'The server’s certificate has changed.',
  cleartext_declined: 'Your password wasn’t sent. Use an https address to encrypt the connection.',
  new_origin_declined: 'Your saved password wasn’t sent to this address.',
  redirect_refused: 'The server redirected to an address that isn’t safe to follow.',
  too_many_redirects: 'The server redirected more than 5 times.',
} satisfies Partial<Record<ErrorCode, string>>;
