import type { ErrorCode } from '@linnet/core/errors';

export const DOWNLOAD_MESSAGES = {
  transfer_interrupted: 'The connection kept dropping before the download finished.',
  local_copy_missing: 'The downloaded file is no longer on this phone.',
} satisfies Partial<Record<ErrorCode, string>>;
