// Usage: npx tsx dev/demo/generateDemoMusic.ts
// Rewrites dev/demo/music. Requires ffmpeg.
import { execFileSync } from 'node:child_process';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import sharp from 'sharp';
import { getCoverArguments, getMetadataArguments } from '../sampleAudio/audioTools';
import {
  DEMO_ALBUMS,
  DEMO_ARTIST_PICTURES,
  DEMO_LYRICS,
  DEMO_MUSIC_DIRECTORY,
  type DemoAlbum,
} from './demoAlbums';
import { drawCover, type CoverName } from './drawCovers';
import { SAMPLE_RATE, synthesizeTrack } from './synthesizeTrack';
import { writeDemoBook } from './writeDemoBook';
import { writeDuetLyrics } from './writeDuetLyrics';

const FADE_SECONDS = 4;
const SECONDS_PER_LYRIC_LINE = 3;
const DURATION_SPREAD_SECONDS = 9;
const IMAGE_TRACK_SECONDS = 28;

const ENCODINGS = {
  mp3: { options: '-c:a libmp3lame -ar 22050 -q:a 8', minSeconds: 40, embedsCover: true },
  m4a: { options: '-c:a aac -ar 22050 -b:a 28k', minSeconds: 32, embedsCover: true },
  flac: {
    options: '-c:a flac -sample_fmt s16 -compression_level 12',
    minSeconds: 14,
    embedsCover: true,
  },
  opus: { options: '-c:a libopus -b:a 20k -vbr constrained', minSeconds: 34, embedsCover: false },
  ogg: { options: '-c:a libvorbis -ar 22050 -q:a 0', minSeconds: 34, embedsCover: false },
};

async function encodeTrack(
  album: DemoAlbum,
  tags: Record<string, string | number>,
  seed: number,
  coverPath: string,
  outputPath: string,
): Promise<void> {
  const { options, minSeconds, embedsCover } = ENCODINGS[album.extension];
  const durationSeconds = minSeconds + ((seed * 4) % DURATION_SPREAD_SECONDS);
  const ffmpegArguments = [
    `-v error -f f32le -ar ${SAMPLE_RATE} -ac 1 -i -`.split(' '),
    embedsCover ? await getCoverArguments(album.extension, coverPath) : [],
    [
      '-af',
      `aecho=0.9:0.8:190|370:0.25|0.15,afade=t=out:st=${durationSeconds - FADE_SECONDS}:d=${FADE_SECONDS}`,
    ],
    getMetadataArguments(tags),
    [...options.split(' '), '-fflags', '+bitexact', outputPath],
  ];
  execFileSync('ffmpeg', ffmpegArguments.flat(), { input: synthesizeTrack(seed, durationSeconds) });
}

async function writeLyrics(title: string, basePath: string): Promise<void> {
  const lyrics = DEMO_LYRICS[title];
  if (!lyrics) return;
  const addTimestamp = (line: string, index: number): string =>
    line === ''
      ? ''
      : `[00:${String(1 + index * SECONDS_PER_LYRIC_LINE).padStart(2, '0')}.00]${line}`;
  const lines = lyrics.isTimed ? lyrics.lines.map(addTimestamp) : lyrics.lines;
  await writeFile(`${basePath}.${lyrics.isTimed ? 'lrc' : 'txt'}`, `${lines.join('\n')}\n`);
}

async function writePicture(name: CoverName, outputPath: string): Promise<void> {
  await sharp(Buffer.from(drawCover(name)))
    .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
    .toFile(outputPath);
}

async function writeImage(album: DemoAlbum, firstSeed: number, basePath: string): Promise<void> {
  const tracks = album.trackTitles.map((_, index) =>
    Buffer.from(synthesizeTrack(firstSeed + index, IMAGE_TRACK_SECONDS).buffer),
  );
  const options = `-v error -f f32le -ar ${SAMPLE_RATE} -ac 1 -i - ${ENCODINGS[album.extension].options} -fflags +bitexact`;
  execFileSync('ffmpeg', [...options.split(' '), `${basePath}.${album.extension}`], {
    input: Buffer.concat(tracks),
  });
  const lines = [
    `REM GENRE ${album.genre}`,
    `REM DATE ${album.year}`,
    `PERFORMER "${album.artist}"`,
    `TITLE "${album.title}"`,
    `FILE "${basename(basePath)}.wav" WAVE`,
    ...album.trackTitles.flatMap((title, index) => [
      `  TRACK 0${index + 1} AUDIO`,
      `    TITLE "${title}"`,
      `    INDEX 01 00:${String(index * IMAGE_TRACK_SECONDS).padStart(2, '0')}:00`,
    ]),
  ];
  await writeFile(`${basePath}.cue`, `${lines.join('\n')}\n`);
}

async function writeAlbum(album: DemoAlbum, firstSeed: number): Promise<void> {
  const albumDirectory = join(DEMO_MUSIC_DIRECTORY, album.artist, album.title);
  const coverPath = join(albumDirectory, 'cover.jpg');
  await mkdir(albumDirectory, { recursive: true });
  await writePicture(album.cover, coverPath);
  if (album.isImage) return writeImage(album, firstSeed, join(albumDirectory, 'CDImage'));

  for (const [index, title] of album.trackTitles.entries()) {
    const guestArtist = album.guestArtists?.[title];
    const tags = {
      title,
      artist: guestArtist ? `${album.artist} feat. ${guestArtist}` : album.artist,
      album_artist: album.artist,
      album: album.title,
      date: album.year,
      genre: album.genre,
      track: index + 1,
      ...(album.composer && { composer: album.composer }),
    };
    const basePath = join(albumDirectory, `0${tags.track} ${title}`);
    await encodeTrack(album, tags, firstSeed + index, coverPath, `${basePath}.${album.extension}`);
    await writeLyrics(title, basePath);
  }
}

await rm(DEMO_MUSIC_DIRECTORY, { recursive: true, force: true });
let nextSeed = 0;
for (const album of DEMO_ALBUMS) {
  await writeAlbum(album, nextSeed);
  nextSeed += album.trackTitles.length;
}
for (const [artist, picture] of Object.entries(DEMO_ARTIST_PICTURES))
  await writePicture(picture, join(DEMO_MUSIC_DIRECTORY, artist, 'artist.jpg'));
await writeDuetLyrics();
await writeDemoBook();
