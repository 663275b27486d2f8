// Usage: npm run -s inspect -- lyrics FILE [--words]
// FILE is a lyrics file, or an audio file with embedded lyrics or a sidecar.
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import type { Core } from '@linnet/core';
import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import { parseLyrics, type Lyrics } from '@linnet/core/lyrics';
import type { PickedFile } from '@linnet/core/platform';
import { createLyricsLookup } from '@linnet/core/sources';
import { MAX_LYRICS_BYTES } from '@linnet/core/tags';
import { decodeText, isAudioFileName } from '@linnet/core/text';
import { runWithPremiumCore } from '../../node/runWithPremiumCore';

async function pickAudioWithSidecar(audioPath: string): Promise<PickedFile[]> {
  const directoryPath = dirname(audioPath);
  const audioName = basename(audioPath);
  const lyrics = createLyricsLookup(await readdir(directoryPath, { withFileTypes: true }))(
    audioName,
  );
  return (lyrics ? [audioName, lyrics.name] : [audioName]).map((name) => ({
    name,
    uri: pathToFileURL(join(directoryPath, name)).href,
    size: null,
  }));
}

/** Imports the file into an empty library, so that the scanner chooses the source. */
async function readAudioLyrics({ scanner, library }: Core, audioPath: string): Promise<string> {
  const result = await scanner.importFiles(await pickAudioWithSidecar(audioPath));
  const failure = result.failures.find(({ code }) => !code.startsWith('artwork_'));
  if (failure) throw new Error(`reading ${failure.path} failed with ${failure.code}`);
  const [song] = await library.listTracks(DEFAULT_LIST_QUERY, { offset: 0, limit: 1 });
  if (!song) throw new Error(`${audioPath} was skipped: ${result.interruption ?? 'system file'}`);
  return (await library.getTrack(song.id))?.lyricsText ?? '';
}

async function readLyrics(path: string): Promise<Lyrics> {
  const { size } = await stat(path);
  if (isAudioFileName(path))
    return parseLyrics(await runWithPremiumCore((core) => readAudioLyrics(core, path)));
  if (size > MAX_LYRICS_BYTES)
    throw new Error(`${path} has ${size} bytes; the limit for lyrics is ${MAX_LYRICS_BYTES}`);
  return parseLyrics(decodeText(await readFile(path)));
}

export async function runCommand(args: string[]): Promise<Lyrics> {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { words: { type: 'boolean' } },
  });
  const [path] = positionals;
  if (path === undefined || positionals.length > 1)
    throw new Error('usage: inspect lyrics FILE [--words]');
  const { isTimed, lines } = await readLyrics(path);
  return {
    isTimed,
    lines: values.words ? lines : lines.map(({ timeMs, text }) => ({ timeMs, text })),
  };
}
