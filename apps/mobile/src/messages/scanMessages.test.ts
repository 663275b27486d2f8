import { getScanToastMessage } from './scanMessages';

it('counts a directory that failed as a folder, not as a song', () => {
  const failures = [
    { path: 'Ana/01.flac', code: 'audio_unreadable' },
    { path: 'Bo', code: 'access_denied', isDirectory: true },
  ];

  const message = getScanToastMessage({
    addedCount: 2,
    failures,
    playlists: [],
    interruption: null,
  });

  expect(message).toBe('2 songs added, 1 unreadable, 1 folder couldn’t be opened');
});
