import type { ErrorCode } from '@linnet/core/errors';

export const BACKUP_MESSAGES = {
  backup_too_large: 'This backup is larger than 100 MB, the most that Linnet can restore.',
  backup_unsupported: 'This file isn’t a Linnet backup. Choose a file that Back up saved.',
  backup_too_new: 'This backup is from a newer version of Linnet. Update the app, then try again.',
  backup_truncated: 'This backup is incomplete: part of the file is missing. Copy it again.',
  backup_invalid: 'This backup is damaged or has been edited. Choose another one.',
} satisfies Partial<Record<ErrorCode, string>>;
