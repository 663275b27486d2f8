import type { ServerErrorCode } from '@linnet/core/errors/serverErrorCodes';

export const SERVER_MESSAGES: Record<ServerErrorCode, string> = {
  offline: 'You’re offline. Connect to a network and try again.',
  server_unreachable:
    'The server can’t be reached. Check that it is on and that you’re on its network.',
  auth_failed: 'The server didn’t accept your username or password.',
  access_denied: 'Your account isn’t allowed to open this.',
  server_error: 'The server reported a problem. Try again in a moment.',
  listing_invalid: 'This address is not a WebDAV folder.',
  listing_too_large: 'This folder’s listing is larger than 64 MB.',
  certificate_untrusted: 'The server’s certificate isn’t trusted yet.',
  certificate_changed: 'The server’s certificate has changed. Review it under More, Servers.',
  redirect_refused: 'The server redirected to an unencrypted address, so Linnet stopped.',
  too_many_redirects: 'The server redirected more than 5 times.',
};
