import type { DownloadErrorCode } from '@linnet/core/errors/downloadErrorCodes';

export const DOWNLOAD_MESSAGES: Record<DownloadErrorCode, string> = {
  transfer_interrupted: 'The connection kept dropping before the download finished.',
  local_copy_missing: 'The downloaded file is no longer on this phone.',
};
