import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { normalize } from 'node:path';
import { promisify } from 'node:util';
import { createTrackReference } from '@linnet/core/context';
import { expect, it } from 'vitest';
import { generateSample } from '../../dev/sampleAudio/generateSample';
import { createTestLibrary, listTracks } from '../harness/testCore';
import { SAMPLE_SECONDS } from './decodedAudio';

const PATHS = [
  'Ana/Tide/02 Flow.flac',
  '#1 Hits/Prelude in C#.flac',
  ' Café/100% a%20b.flac',
  'Vol: 2/北方的春天.flac',
  'Ana/Tide/02 Flow.flac',
];
/** mpv prints the message once a file has started to play, and fails if any file does not. */
const MPV_OPTIONS = [
  '--no-config',
  '--ao=null',
  '--ao-null-untimed',
  '--term-playing-msg=PLAYED ${path}',
];

it('plays each song of an exported playlist in mpv, from the library root', async () => {
  const song = await readFile(await generateSample('flac.flac', SAMPLE_SECONDS));
  const { core, directory } = await createTestLibrary(
    Object.fromEntries(PATHS.map((path) => [path, song])),
  );
  const idsByPath = new Map((await listTracks(core)).map(({ id, path }) => [path, id]));
  const name = '# Mix\nabsent.flac';
  const playlistId = await core.playlists.createPlaylist(
    name,
    PATHS.map((path) => createTrackReference(idsByPath.get(path))),
  );
  await directory.writeFile('Mix.m3u8', await core.playlists.exportPlaylist(playlistId, name));

  const { stdout } = await promisify(execFile)('mpv', [...MPV_OPTIONS, 'Mix.m3u8'], {
    cwd: directory.rootPath,
  });

  expect([...stdout.matchAll(/^PLAYED (.*)$/gm)].map(([, path]) => normalize(path))).toEqual(PATHS);
});
