import type { DownloadErrorCode } from './downloadErrorCodes';
import type { LibraryErrorCode } from './libraryErrorCodes';
import type { PlaybackErrorCode } from './playbackErrorCodes';
import type { PremiumErrorCode } from './premiumErrorCodes';
import type { RadioErrorCode } from './radioErrorCodes';
import type { ServerErrorCode } from './serverErrorCodes';

export type ErrorCode =
  | DownloadErrorCode
  | LibraryErrorCode
  | PlaybackErrorCode
  | PremiumErrorCode
  | RadioErrorCode
  | ServerErrorCode;
