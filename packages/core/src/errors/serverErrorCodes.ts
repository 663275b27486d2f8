export type ServerErrorCode =
  | 'offline'
  | 'server_unreachable'
  | 'auth_failed'
  | 'access_denied'
  | 'server_error'
  | 'listing_invalid'
  | 'listing_too_large'
  | 'certificate_untrusted'
  | 'certificate_changed'
  | 'redirect_refused'
  | 'too_many_redirects';
