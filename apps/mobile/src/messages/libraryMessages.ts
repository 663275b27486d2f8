import type { ErrorCode } from '@linnet/core/errors';

export const LIBRARY_MESSAGES = {
  unexpected: 'Something went wrong. Please try again.',
  cancelled: 'Cancelled',
  storage_full: 'Not enough storage',
  database_failed:
    'Linnet couldn’t read or save its data. Check that your phone has free space, then try again.',
  database_too_new:
    'Your library was saved by a newer version of Linnet. Update the app to open it.',
  file_not_found: 'This file has been moved or deleted.',
  file_io_failed: 'This file couldn’t be opened.',
  file_copy_failed: 'This file couldn’t be copied. Check that it is on your phone, then try again.',
  source_removed: 'Its folder or server has been removed from Linnet.',
  folder_access_revoked: 'Linnet can no longer open this folder.',
  folder_already_added: 'That folder is already in your library.',
  directory_too_deep: 'This folder is more than 64 levels deep.',
  too_many_unread_files:
    'Linnet hasn’t read all of these songs yet. You can play them now, or try again after the scan.',
  audio_unreadable: 'This file is damaged or isn’t audio.',
  tags_too_large: 'This file’s tags are larger than 32 MB, so only part of them was read.',
  artwork_unreadable: 'The cover is damaged, so it was left out.',
  artwork_too_large: 'The cover is larger than 20 MB, so it was left out.',
  cue_sheet_invalid:
    'The CUE sheet has no tracks, or a track has no start time, so the album stays one song.',
  cue_sheet_too_large:
    'The CUE sheet has more than 1 MB or 999 tracks, so the album stays one song.',
  cue_index_out_of_order:
    'The times in the CUE sheet are out of order, so the album stays one song.',
  cue_index_past_end:
    'A track in the CUE sheet starts after the audio ends, so the album stays one song.',
  lyrics_too_large: 'The lyrics are larger than 1 MB, so they were left out.',
  playlist_name_invalid: 'Enter a name of 1 to 100 characters.',
} satisfies Partial<Record<ErrorCode, string>>;
